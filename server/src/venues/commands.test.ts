import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../../testing/useTestServer';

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
