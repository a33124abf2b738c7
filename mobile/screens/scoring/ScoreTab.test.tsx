import { DOUBLES, rallies } from '@pickleball/core/scoring/testing/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { matches } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { ScoreTab } from './ScoreTab';

const { store, wiring } = createApp();

function addMatch(name, winners) {
  const players = [name, '', '', ''].map((each) => ({ name: each }));
  return store.dispatch(matches.create({ setup: DOUBLES, mode: 'score', players, log: rallies(winners) }));
}

test('the first screen reads one page of summaries and no log, however long the history', async () => {
  for (let count = 0; count < 300; count++) addMatch('Earlier', 'A'.repeat(11));
  await new Promise((resolve) => setTimeout(resolve, 2));
  await wiring.services.records.whenSaved('match', addMatch('Just started', 'A'));

  jest.clearAllMocks();
  await renderScreen(<ScoreTab />);
  await screen.findByText(/Just started/);
  expect(screen.getAllByTestId('match-card')).toHaveLength(4);
  expect(screen.getByText('Match history')).toBeOnTheScreen();
  const keys = AsyncStorage.multiGet.mock.calls.flatMap(([read]) => read);
  expect(keys.filter((key) => key.startsWith('guest/match'))).toHaveLength(100);
});
