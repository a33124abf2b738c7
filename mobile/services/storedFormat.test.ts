import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { matches } from '@/slices/scoringSlice';
import { sessions } from '@/slices/sessionsSlice';
import { createApp } from '@/store';
// Never edit this: the storage code of the last version without accounts wrote it.
import items from '@/testing/fixtures/guest-format-1.json';
import { PREFERENCES } from './preferenceStorage';

const storedUnder = (prefix) =>
  Object.entries(items).flatMap(([key, text]) => (key.startsWith(prefix) ? [JSON.parse(text)] : []));

beforeEach(() => AsyncStorage.clear().then(() => AsyncStorage.multiSet(Object.entries(items))));

async function openAll(of) {
  const { store, wiring } = createApp();
  const { summaries, unreadable } = await wiring.services.records.list(of.kind, Infinity);
  const ids = storedUnder(`guest/${of.kind.name}/`).map(({ id }) => id);
  for (const id of ids) await store.dispatch(of.read(id));
  summaries.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { summaries, unreadable, opened: ids.map((id) => store.dispatch(of.held(id))) };
}

test.each([
  ['match', matches],
  ['session', sessions],
])('each %s of format 1 is listed and opens with all it held', async (name, records) => {
  const { summaries, unreadable, opened } = await openAll(records);
  expect(unreadable).toEqual({ damaged: 0, newer: 0 });
  expect(summaries).toMatchObject(storedUnder(`guest/${name}-summary/`));
  expect(opened.map(records.kind.summarize)).toEqual(summaries);
  const contents = storedUnder(`guest/${name}/`).map(({ format, rules, ...content }) => content);
  expect(opened.map(records.kind.pack)).toMatchObject(contents);
});

test('matches of format 1 stand where they stood', async () => {
  const states = (await openAll(matches)).opened.map(({ setup, log }) => scoreMatch(setup, log));
  expect(states.map(({ call, ending }) => `${call} ${ending}`)).toEqual([
    '5-3-1 null',
    '2-1 retired',
    '0-1-1 abandoned',
    '11-0-2 played',
  ]);
});

test('preferences of format 1 are kept, but for the pin, which now holds for one match', async () => {
  const { pinPanels, ...kept } = JSON.parse(items.preferences);
  expect(await createApp().wiring.services.values.read(PREFERENCES)).toMatchObject(kept);
});
