import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MatchScreen } from '@/screens/scoring/MatchScreen';
import { localRelay } from '@/services/relay/testing/localRelay';
import { matches, startMatch } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { DisplayScreen } from './DisplayScreen';
import { HostedRooms } from './HostedRooms';
import { RelayContext } from './RelayContext';
import { RemoteScreen } from './RemoteScreen';

jest.mock('@/slices/configApi', () => ({ usePublicLink: () => (path) => `https://club.example${path}` }));

const SETUP = { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 };

/** A device that opens its screen once it is given a link. */
function Device({ role, Screen }) {
  const [link, setLink] = useState();
  return (
    <View testID={role}>
      {link ? <Screen code={link.split('=')[1]} /> : <TextInput testID="address" onChangeText={setLink} />}
    </View>
  );
}

const find = (testId, device) => (device ? within(screen.getByTestId(device)) : screen).findByTestId(testId);
async function press(testId, device) {
  const button = await find(testId, device);
  await act(async () => fireEvent.press(button));
}

async function pair(role) {
  await press('match-menu');
  await press(`open-${role}`);
  const link = (await find(`${role}-link`)).props.children;
  fireEvent.changeText(await find('address', role), link);
  await find('call', role);
}

test('a remote scores, a display shows it, and ending the link clears the display', async () => {
  await AsyncStorage.clear();
  const { store } = createApp();
  const id = store.dispatch(
    startMatch({ setup: SETUP, mode: 'score', players: Array(4).fill({ name: '' }) }),
  );
  await renderScreen(
    <RelayContext value={localRelay()}>
      <MatchScreen id={id} />
      <HostedRooms />
      <Device role="remote" Screen={RemoteScreen} />
      <Device role="display" Screen={DisplayScreen} />
    </RelayContext>,
    store,
  );
  await pair('remote');
  await pair('display');

  for (const button of ['panel-a', 'panel-a', 'undo', 'panel-b']) await press(button, 'remote');
  await waitFor(async () => expect(await find('server-name', 'display')).toHaveTextContent('B1'));
  expect(store.dispatch(matches.held(id))).toMatchObject({
    mode: 'score',
    log: [{ winnerTeam: 0 }, { winnerTeam: 1 }],
  });

  await press('end-display');
  expect(await find('assistant-join', 'display')).toHaveTextContent(/This link has ended/);
});
