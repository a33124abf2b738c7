import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '@pickleball/core/pairing/random';
import { expect, test } from '@playwright/test';
import { simulateDevice, syncAll } from '../server/src/replica/testing/simulatedDevice';
import { createClient } from '../server/testing/client';
import { postgresBin, startPostgresCluster } from '../server/testing/postgresCluster';
import { startServer } from './support/server';

const KILLS = 20;

async function killDuringSync(server) {
  const randomBelow = seededRandom(1, 0);
  const member = await server.signIn();
  const devices = [1, 2, 3].map(() => simulateDevice(member));
  const acknowledgedRallies = new Map<string, number>();

  async function scoreUntilCutOff(device, onAcknowledged: () => void) {
    const id = await device.startMatch();
    for (;;) {
      const { log } = await device.play(id, 'A');
      if (!(await device.trySync())) return;
      acknowledgedRallies.set(id, log.length);
      onAcknowledged();
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    let scoring;
    await new Promise<void>(
      (resolve) => (scoring = devices.map((device) => scoreUntilCutOff(device, resolve))),
    );
    await sleep(randomBelow(150));
    await server.halt('SIGKILL');
    await Promise.all(scoring);
    await server.resume();

    // A new device looks first, because the others would upload again whatever the server had lost.
    const witness = simulateDevice(member);
    await witness.sync();
    for (const [id, rallies] of acknowledgedRallies)
      expect((await witness.open('match', id))?.log.length).toBeGreaterThanOrEqual(rallies);
  }

  await syncAll(...devices);
  const matches = await devices[0].contents();
  expect(matches).toHaveLength(KILLS * devices.length);
  for (const device of devices) expect(await device.contents()).toEqual(matches);
}

async function withServer(settings, use) {
  const server = await startServer(settings);
  await use(server).finally(() => server.stop());
}

test.describe.configure({ timeout: 600_000 });

test('20 kills during sync lose nothing acknowledged, on the embedded database', () =>
  withServer({}, killDuringSync));

test.describe('on PostgreSQL', () => {
  test.skip(!postgresBin(), 'PostgreSQL is not installed');
  let cluster;
  test.beforeAll(async () => (cluster = await startPostgresCluster()));
  test.afterAll(() => cluster?.remove());

  test('20 kills during sync lose nothing acknowledged', () =>
    withServer({ DATABASE_URL: cluster.url }, killDuringSync));

  test('two instances serve one member’s sync and photos', () =>
    withServer({ DATABASE_URL: cluster.url }, (first) =>
      withServer({ DATABASE_URL: cluster.url }, async (second) => {
        const member = await first.signIn();
        const viaSecond = { ...member, ...createClient(second.url, member.token) };
        const devices = [member, viaSecond, member, viaSecond].map((each) => simulateDevice(each));
        await Promise.all(
          devices.map(async (device) => {
            for (let match = 0; match < 10; match++) await device.startMatch().then(device.sync);
          }),
        );
        await syncAll(...devices);
        expect(devices[0].ids()).toHaveLength(40);
        for (const device of devices) expect(await device.contents()).toEqual(await devices[0].contents());

        const path = `/media/${await member.uploadPhoto()}`;
        const [fromFirst, fromSecond] = [await first.guest.get(path), await second.guest.get(path)];
        expect([fromSecond.status, fromSecond.bytes]).toEqual([200, fromFirst.bytes]);
      }),
    ));
});
