import { scriptOf } from '@pickleball/core/replays/script';
import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle, setUpTests } from 'react-native-reanimated';
import { renderScreen } from '@/testing/renderScreen';
import { LazyReplayPlayer } from './LazyReplayPlayer';

setUpTests();

const match = recordedMatch('A'.repeat(11));
const { scenes } = scriptOf(match.setup, match.log);

const pass = (ms) => act(async () => void jest.advanceTimersByTime(ms));
const placeOf = (testId) => Object.assign({}, ...getAnimatedStyle(screen.getByTestId(testId)).transform);
const layOut = (testId, width) =>
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height: 190 } } });

beforeEach(async () => {
  jest.useFakeTimers();
  await renderScreen(<LazyReplayPlayer match={match} header={{ title: 'Replay' }} />);
  await screen.findByTestId('replay-court');
  layOut('replay-court', 328);
});

afterEach(() => jest.useRealTimers());

test('it plays a rally through, moving the players, and holds still when paused', async () => {
  const start = placeOf('replay-player-1');
  await pass(scenes[0].scoredAt + 300);
  expect(screen.getByTestId('commentary')).toHaveTextContent(/0-0-2.*Third-shot drop by Mika3 dinks.*Point/);
  // From the baseline, at the left, up to the kitchen line.
  expect(placeOf('replay-player-1').translateX).toBeGreaterThan(start.translateX + 80);

  fireEvent.press(screen.getByLabelText('Pause'));
  await pass(20_000);
  expect(screen.getByText('Rally 1 of 11')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Play'));
  await pass(scenes[1].start - scenes[0].scoredAt);
  expect(screen.getByTestId('commentary')).toHaveTextContent(/^1-0-2/);
});

test('a finger and a screen reader both move the scrubber', async () => {
  fireEvent.press(screen.getByLabelText('Pause'));
  const scrubber = screen.getByRole('slider');
  const before = placeOf('replay-player-0');
  layOut('scrubber', 222);
  fireEvent(scrubber, 'responderGrant', { nativeEvent: { pageX: 111, locationX: 31 } });
  expect(scrubber).toHaveAccessibilityValue({ now: 2 });
  fireEvent(scrubber, 'responderMove', { nativeEvent: { pageX: 191 } });
  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await pass(100);
  expect(scrubber).toHaveAccessibilityValue({ text: 'Rally 7 of 11' });
  expect(screen.getByTestId('commentary')).toHaveTextContent(/^Ends switched6-0-2/);
  expect(placeOf('replay-player-0').translateX).toBeGreaterThan(before.translateX + 250);
});

test('previous and next step by one rally, and stop at the first', () => {
  fireEvent.press(screen.getByLabelText('Pause'));
  expect(screen.getByLabelText('Previous rally')).toBeDisabled();
  for (const label of ['Next rally', 'Next rally', 'Previous rally'])
    fireEvent.press(screen.getByLabelText(label));
  expect(screen.getByText('Rally 2 of 11')).toBeOnTheScreen();
});
