import { DOUBLES } from '@pickleball/core/scoring/testing/fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { matches, startMatch } from '@/slices/scoringSlice';
import { renderScreen } from '@/testing/renderScreen';
import { DataSection } from './DataSection';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The picker offers whichever file was written last.
jest.mock('expo-file-system', () => {
  let result;
  class File {
    static pickFileAsync = async () => ({ result, canceled: false });
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create() {}
    write(text) {
      result = { size: text.length, text: async () => text };
    }
  }
  return { File, Paths: { cache: 'cache' } };
});

test('a phone hands its export to the share sheet, and importing it brings back a deleted match', async () => {
  const { dispatch } = await renderScreen(<DataSection />);
  const id = dispatch(startMatch({ setup: DOUBLES, mode: 'score', players: Array(4).fill({ name: 'Aki' }) }));
  const match = dispatch(matches.held(id));
  fireEvent.press(screen.getByTestId('export-records'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^cache\/.+\.json$/), {
      mimeType: 'application/json',
    }),
  );

  await act(() => dispatch(matches.remove(id)));
  fireEvent.press(screen.getByTestId('import-records'));
  expect(await screen.findByText(/Added: 1\./)).toBeOnTheScreen();
  expect(dispatch(matches.held(id))).toEqual(match);
});
