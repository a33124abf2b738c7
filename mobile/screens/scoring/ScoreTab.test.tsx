import { DOUBLES, rallies } from '@pickleball/core/scoring/testing/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { matches } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { ScoreTab } from './ScoreTab';

const HINT_KEY = 'guest/recent-matches';

function addMatch(name, winners) {
  const players = [name, '', '', ''].map((each) => ({ name: each }));
  return createApp().store.dispatch(
    matches.create({ setup: DOUBLES, mode: 'score', players, log: rallies(winners) }),
  );
}

test('the first screen reads a few summaries, however long the history, and a lost hint loses no match', async () => {
  for (let count = 0; count < 150; count++) addMatch('Earlier', 'A'.repeat(11));
  await renderScreen(<ScoreTab />);
  await waitFor(async () => expect(JSON.parse(await AsyncStorage.getItem(HINT_KEY))).toHaveLength(4));
  screen.unmount();

  const id = addMatch('Just started', 'A');
  await waitFor(async () => expect(await AsyncStorage.getItem(HINT_KEY)).toContain(id));
  jest.useFakeTimers();
  jest.clearAllMocks();
  await renderScreen(<ScoreTab />);
  await screen.findByText(/Just started/);
  expect(screen.getAllByTestId('match-card')).toHaveLength(4);
  expect(screen.getByText('Match history')).toBeOnTheScreen();
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
  expect(AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys).length).toBeLessThan(10);
  screen.unmount();

  await AsyncStorage.setItem(HINT_KEY, '[]');
  await renderScreen(<ScoreTab />);
  expect(await screen.findByText(/Just started/)).toBeOnTheScreen();
});
