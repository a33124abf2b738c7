import { expect, test } from 'vitest';
import { seededRandom } from '@pickleball/core/pairing/random';
import { useTestServer } from '../../testing/useTestServer';
import { LOSES_ANSWERS, OFFLINE, ONLINE, simulateDevice, syncAll } from './testing/simulatedDevice';

const STEPS = 150;
const server = useTestServer();

/**
 * Devices with wrong clocks edit shared matches while requests are lost, answered into the void or delivered
 * late. Every edit adds a rally with a time of its own, by which it can be found afterwards.
 */
async function simulate(seed: number, { deletes, takesTurns }: { deletes: boolean; takesTurns: boolean }) {
  const randomBelow = seededRandom(seed, 0);
  const pick = <Item>(items: readonly Item[]) => items[randomBelow(items.length)];
  const member = await server.signIn();
  const devices = [0, 3_600_000, -3_600_000].map((clockError) => simulateDevice(member, { clockError }));
  const stragglers = [];
  const delays = (send) => (stragglers.push(send), Promise.reject(new Error('Timed out')));
  const rallyTimes: number[] = [];
  const scorers = new Map();

  async function score(device, id = pick<string>(device.ids())) {
    if (!id || (takesTurns && scorers.get(id) !== device)) return;
    const rally = { kind: 'rally', winnerTeam: 0, at: 1_000_000 + rallyTimes.length };
    if (await device.edit('match', id, ({ log }) => ({ log: [...log, rally] }))) rallyTimes.push(rally.at);
  }

  const moves = [
    async (device) => device.ids().length < 4 && scorers.set(await device.startMatch(), device),
    ...Array(4).fill((device) => score(device)),
    ...[ONLINE, ONLINE, OFFLINE, LOSES_ANSWERS, delays].map((network) => (device) => {
      device.network = network;
      return device.trySync();
    }),
    (device) => {
      device.network = (send) => ((device.network = ONLINE), send().finally(() => score(device)));
      return device.trySync();
    },
    () => stragglers.splice(randomBelow(stragglers.length), 1)[0]?.(),
    (device) => device.restart(),
    ...(deletes ? [(device) => device.ids().length > 2 && device.remove('match', pick(device.ids()))] : []),
  ];
  for (let step = 0; step < STEPS; step++) await pick(moves)(pick(devices));

  await syncAll(...devices);
  for (const send of stragglers) await send();
  devices.push(simulateDevice(member));
  await syncAll(...devices);
  const matches = await devices[0].contents();
  for (const device of devices) {
    expect(await device.contents()).toEqual(matches);
    for (const { id } of matches) expect(await device.stateOf(id)).toBe('synced');
  }
  const keptTimes = new Set(matches.flatMap(({ log }) => log.map(({ at }) => at)));
  return {
    matches,
    lostRallies: rallyTimes.filter((at) => !keptTimes.has(at)),
    rallyCount: rallyTimes.length,
  };
}

const seeds = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, index) => index + 1);

test.each(seeds)('seed %i: devices that all edit converge, and no rally is lost', async (seed) => {
  const { lostRallies, rallyCount } = await simulate(seed, { deletes: false, takesTurns: false });
  expect(rallyCount).toBeGreaterThan(10);
  expect(lostRallies).toEqual([]);
});

test.each(seeds)('seed %i: with one scorer for each match, no fault makes a copy', async (seed) => {
  const { matches, lostRallies } = await simulate(seed, { deletes: false, takesTurns: true });
  expect([matches.filter(({ copyOf }) => copyOf), lostRallies]).toEqual([[], []]);
});

test.each(seeds)('seed %i: devices that also delete converge', async (seed) => {
  const { matches } = await simulate(seed, { deletes: true, takesTurns: false });
  expect(matches.length).toBeGreaterThan(0);
});
