import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigation } from '@/lib/navigation';

/** The id in the address of the screen in front. */
export const currentId = () => navigation.getCurrentRoute().params.id;

export async function tap(...testIds) {
  for (const testId of testIds) {
    const control = screen.queryByTestId(testId) ?? (await screen.findByTestId(testId));
    await act(async () => fireEvent.press(control));
  }
}

/** Taps the panel of each rally's winner, as in 'AAB'. */
export const play = (winners) => tap(...[...winners].map((team) => `panel-${team.toLowerCase()}`));

/** From the Sessions tab to the board of a session on one court. */
export async function startSession() {
  await tap('new-session', 'paste-toggle');
  fireEvent.changeText(await screen.findByTestId('paste-list'), 'Ana\nBo\nCy\nDee');
  await tap('add-pasted', 'start-session');
  await screen.findByTestId('current-round');
}
