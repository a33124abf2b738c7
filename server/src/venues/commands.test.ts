import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { WORLD } from '@pickleball/core/venues/geo';
import { pinsOf } from '@pickleball/core/venues/pins';
import { useTestServer } from '../../testing/useTestServer';
import { editVenue, mergeVenue, removeVenue } from '../moderation/venues';
import { readPins } from './pins';
import { venueColumns, venues } from './tables';

const server = useTestServer();
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pickleball-venues-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function importFile(content, ...options) {
  fs.writeFileSync(path.join(folder, 'venues.csv'), content);
  return server.runCommand('import-venues', path.join(folder, 'venues.csv'), ...options);
}
const found = async (q) => (await server.guest.get(`/api/venues?q=${q}`)).body.venues;

test('a second run adds no duplicates, and one name may stand in two places', async () => {
  const file = 'name,lat,lng\nTown Gym,1,2\nTOWN GYM,1.00001,2\nTown Gym,3,4';
  expect(await importFile(file)).toBe('2 added, 1 already there, 0 refused.');
  expect(await importFile(file)).toBe('0 added, 3 already there, 0 refused.');
  expect(await found('town')).toHaveLength(2);
});

test('a refused row fails the command, and the other rows are still added', async () => {
  await expect(importFile('name,lat,lng\nLakeside,5,6\nNowhere,x,6')).rejects.toThrow('refused rows');
  expect(await found('lakeside')).toHaveLength(1);
});

test.each([[['--encoding', 'utf-16le']], [['--encoding=utf-16le']]])(
  '%j names the encoding',
  async (options) => {
    await importFile(Buffer.from('\ufeffname\tlat\tlng\r\nÉcole\t7\t8\r\n', 'utf16le'), ...options);
    expect(await found('ecole')).toMatchObject([{ name: 'École' }]);
  },
);

async function expectTruePins() {
  const all = await server.db.select(venueColumns).from(venues);
  for (let zoom = 0; zoom < 14; zoom++)
    expect(new Set(await readPins(server.db, { zoom, ...WORLD }))).toEqual(new Set(pinsOf(all, zoom)));
}

test('a corrected row updates its venue, and a blank cell erases nothing', async () => {
  await importFile('name,lat,lng,address,courts\nQuay Recration Centre,20,30,Mill Road,4');
  const [{ id }] = await found('quay');
  for (const [file, expected] of [
    ['name,lat,lng,indoor,address\nQuay Recration Centre,20,30,yes,', { indoor: true }],
    ['name,lat,lng\nQuay Recreation Centre,20,30', { name: 'Quay Recreation Centre', indoor: true }],
    ['name,lat,lng\nQuay Recreation Centre,20.003,30', { lat: 20.003 }],
    [`venueId,name,lat,lng\n${id},Quay Hall,-20,30`, { name: 'Quay Hall', lat: -20 }],
  ]) {
    expect(await importFile(file)).toContain('0 added, 1 updated, 0 already there');
    expect(await found('quay')).toMatchObject([{ id, address: 'Mill Road', courtsCount: 4, ...expected }]);
    await expectTruePins();
  }
});

test('another venue on the same spot corrects nothing', async () => {
  for (const name of [
    'Hall A',
    'Hall B',
    'Hall I',
    'Hall II',
    'East Gym',
    'West Gym',
    '第一体育館',
    '第二体育館',
  ])
    expect(await importFile(`name,lat,lng\n${name},40,50`)).toBe('1 added, 0 already there, 0 refused.');
});

test("an old list undoes nothing of a moderator's", async () => {
  const file = 'name,lat,lng\nPier Closed,60,70\nPier Wrong,60.001,70';
  await importFile(file);
  const [[closed], [wrong]] = [await found('pier closed'), await found('pier wrong')];
  await removeVenue(server.db, closed.id);
  const right = { ...wrong, name: 'Pier Right', indoor: true };
  await editVenue(server.db, right);
  expect(await importFile(file)).toContain('0 added, 2 left as a moderator set them');
  for (const row of [
    `${wrong.id},Pier Wrong,60.001,70`,
    `${wrong.id},Pier Older,61,70`,
    ',Pier Right,60.0011,70',
    ',Pier Rigt,60.001,70',
    ',Pier Wrong,60.0011,70',
    ',Pier Closed,60.0001,70',
    ',Pier Clossed,60,70',
    `${closed.id},Pier Closed,60.0001,70`,
  ])
    expect(await importFile(`venueId,name,lat,lng,indoor\n${row},no`), row).toMatch(
      /^Pier .* was changed or removed by a moderator.*\n0 added, 1 left as a moderator set them/,
    );
  await expect(importFile(`venueId,name,lat,lng\n${closed.id},Pier Older,61,70`)).rejects.toThrow(
    'refused rows',
  );
  expect(await found('pier')).toEqual([right]);
  await expectTruePins();
});

test("a merged twin's row neither returns nor moves the venue that was kept, whose own row still updates it", async () => {
  await importFile('name,lat,lng\nDock Gym,62,70\nDock Gym,62.001,70');
  const [kept, twin] = await found('dock');
  await mergeVenue(server.db, twin.id, kept.id);
  await importFile('name,lat,lng\nDock Gym,62.0011,70');
  await importFile('name,lat,lng,courts\nDock Gym,62.0011,70,2\nDock Gym,62,70,6');
  expect(await found('dock')).toEqual([{ ...kept, lat: 62, courtsCount: 6 }]);
});

test('a blank address or city erases nothing of a joined address', async () => {
  for (const [cells, address] of [
    [',', ''],
    [',Honolulu', 'Honolulu'],
    ['12 Mill Road,Honolulu', '12 Mill Road, Honolulu'],
    [',Honolulu', '12 Mill Road, Honolulu'],
    ['12 Mill Road,', '12 Mill Road, Honolulu'],
    ['3 Bay Street,Hilo', '3 Bay Street, Hilo'],
  ]) {
    await importFile(`name,lat,lng,address,city\nReef Hall,21,-157,${cells}`);
    expect(await found('reef'), cells).toMatchObject([{ address }]);
  }
});

test('an oversized or missing file is refused in words', async () => {
  const file = path.join(folder, 'vast.csv');
  await expect(server.runCommand('import-venues', file)).rejects.toThrow(
    `There is no file or folder at ${file}`,
  );
  fs.writeFileSync(file, '');
  fs.truncateSync(file, 280e6);
  await expect(server.runCommand('import-venues', file)).rejects.toThrow('at most 50 MB');
});
