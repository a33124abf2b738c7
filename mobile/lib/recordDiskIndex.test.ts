import { seededRandom } from '@pickleball/core/pairing/random';
import { isRecordKey } from '@pickleball/core/replica/device';
import { createKeyIndex } from './recordDiskIndex';

const FOLDERS = ['guest/match/', 'guest/match-listed/', 'mika/match/', 'mika/drafts/', 'recorder/'];

test('through any writes, a list is the first record keys under its prefix', () => {
  const randomBelow = seededRandom(1, 0);
  const anyKey = () => `${FOLDERS[randomBelow(FOLDERS.length)]}${randomBelow(30)}`;
  const stored = new Set([
    'preferences',
    'mika/partners',
    'mika/sync',
    ...Array.from({ length: 60 }, anyKey),
  ]);
  const index = createKeyIndex([...stored]);
  for (let step = 0; step < 500; step++) {
    const [key, isPresent] = [anyKey(), randomBelow(2) === 0];
    index.set(key, isPresent);
    stored[isPresent ? 'add' : 'delete'](key);
    if (step < 50) continue;
    const [prefix, limit] = [[...FOLDERS, 'guest/', 'mika/'][randomBelow(7)], randomBelow(5) || undefined];
    const expected = [...stored].filter((each) => isRecordKey(each) && each.startsWith(prefix)).sort();
    expect(index.first(prefix, limit)).toEqual(expected.slice(0, limit));
  }
  expect(index.owners().sort()).toEqual(['guest', 'mika']);
});
