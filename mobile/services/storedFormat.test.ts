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

beforeEach(() => AsyncStorage.multiSet(Object.entries(items)));

async function openAll(records) {
  const store = createApp().store;
  await store.dispatch(records.list());
  const { summaries, damagedIds } = records.select(store.getState()).listing;
  for (const { id } of summaries) await store.dispatch(records.read(id));
  return {
    summaries,
    damagedIds,
    opened: summaries.map(({ id }) => records.selectRecord(store.getState(), id)),
  };
}

test.each([
  ['match', matches],
  ['session', sessions],
])('each %s of format 1 is listed and opens with all it held', async (name, records) => {
  const { summaries, damagedIds, opened } = await openAll(records);
  expect(damagedIds).toEqual([]);
  expect(summaries).toMatchObject(storedUnder(`guest/${name}-summary/`));
  expect(opened.map(records.kind.summarize)).toEqual(summaries);
  expect(opened.map(records.kind.pack)).toMatchObject(storedUnder(`guest/${name}/`));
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

test('preferences of format 1 are kept', async () => {
  expect(await createApp().wiring.services.values.read(PREFERENCES)).toMatchObject(
    JSON.parse(items.preferences),
  );
});
