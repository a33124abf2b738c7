import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { useDraft } from '@/hooks/useDraft';
import { signedIn, tokenExpired } from '@/slices/accountSlice';
import { renderScreen } from '@/testing/renderScreen';
import { createStoredValues } from './storedValues';

const AYA = randomUUID();
const COUNT = { key: 'count', scope: 'device', schema: z.number(), fallback: 0 };
const formSchema = z.object({ text: z.string() });

function Form() {
  const { draft, setDraft, isLoaded } = useDraft('note', formSchema, { text: '' });
  return (
    isLoaded && <TextInput testID="text" value={draft.text} onChangeText={(text) => setDraft({ text })} />
  );
}

beforeEach(() => AsyncStorage.clear());

test('a damaged value gives its fallback, and updates build on what is stored', async () => {
  const values = createStoredValues();
  await AsyncStorage.setItem('count', '"many');
  expect(await values.read(COUNT)).toBe(0);
  await AsyncStorage.setItem('count', '5');
  await Promise.all([1, 2].map((more) => values.update(COUNT, (count) => count + more)));
  expect(await createStoredValues().read(COUNT)).toBe(8);
});

test('a draft outlasts a restart, follows a guest into their account, and leaves with them', async () => {
  const shown = async () => (await screen.findByTestId('text')).props.value;
  await AsyncStorage.multiSet([
    [`${AYA}/sync`, '{}'],
    [`${AYA}/match/1`, '{}'],
    ['records-indexed', '1'],
  ]);
  await renderScreen(<Form />);
  fireEvent.changeText(await screen.findByTestId('text'), 'Ken');
  screen.unmount();

  const { dispatch } = await renderScreen(<Form />);
  expect(await shown()).toBe('Ken');
  await act(async () => dispatch(signedIn({ user: { id: AYA }, token: 'token' })));
  await act(async () => dispatch(tokenExpired()));
  expect(await shown()).toBe('Ken');
  await waitFor(async () => expect(await AsyncStorage.getItem(`${AYA}/draft/note`)).toContain('Ken'));

  await act(async () => dispatch(signedIn({ user: { id: randomUUID() }, token: 'token' })));
  expect(await shown()).toBe('');
  expect(await AsyncStorage.getAllKeys()).toEqual([`${AYA}/sync`, `${AYA}/match/1`, 'records-indexed']);
});
