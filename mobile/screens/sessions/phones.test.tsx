import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

async function press(control) {
  const target = typeof control === 'string' ? await screen.findByTestId(control) : control;
  await act(async () => fireEvent.press(target));
}

test('a pasted list survives a relaunch, and its session takes a swap and a score', async () => {
  await renderApp('/session/new');
  await press('paste-toggle');
  await act(async () =>
    fireEvent.changeText(screen.getByTestId('paste-list'), '【参加者】\n①田中 ②佐藤 ③ゆき\n欠席：伊藤'),
  );
  await press('format-singles');
  screen.unmount();

  await renderApp('/session/new');
  for (const id of ['add-pasted', 'start-session']) await press(id);
  const current = within(await screen.findByTestId('current-round'));
  const playing = current.getAllByTestId('team')[0].props.children;
  await press(current.getByTestId('swap-players'));
  for (const index of [0, 2]) await press((await screen.findAllByTestId('swap-player'))[index]);
  expect(current.getByTestId('resting')).toHaveTextContent(playing);

  for (const id of ['enter-score', 'pad-9', 'pad-otherTeam', 'pad-4', 'save-score', 'view-standings'])
    await press(id);
  expect(screen.getAllByTestId('difference').map(({ props }) => props.children)).toEqual(['+5', '-5']);
});
