import { expect, test, vi } from 'vitest';
import { seededRandom } from '@pickleball/core/pairing/random';
import { mapGames } from '@pickleball/core/sessions/session';
import { useTestServer } from '../../testing/useTestServer';
import { LOSES_ANSWERS, OFFLINE, ONLINE, simulateDevice, syncAll } from './testing/simulatedDevice';

const server = useTestServer();
const realNow = Date.now;
let skippedMs = 0;
vi.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);

const roundOf = (number: number) => ({
  number,
  courts: [1, 2, 3].map((court) => ({ court, teamA: [`a${court}`], teamB: [`b${court}`] })),
  resting: [],
});

/** With `begin`, the device whose clock is fast starts the session, and none has synced yet. */
async function sharedSession(begin?) {
  const member = await server.signIn();
  const devices = [0, 3_600_000, -3_600_000].map((clockError) => simulateDevice(member, { clockError }));
  const roster = ['a1', 'a2', 'a3', 'b1', 'b2', 'b3'].map((name) => ({ id: name, name, active: true }));
  const id = await devices[begin ? 1 : 0].startSession({ courts: 3, roster, rounds: [roundOf(1)] });
  const edit = (device, change) => ((skippedMs += 5000), device.edit('session', id, change));
  const score = (device, court: number, scoreB: number) =>
    edit(device, (session) =>
      mapGames(session, (game, round) =>
        round === 1 && game.court === court ? { ...game, scoreA: 11, scoreB } : game,
      ),
    );
  await (begin ? begin(devices, score) : syncAll(...devices));
  return {
    devices,
    edit,
    score,
    /** What every device ends up with, the session before its copies. */
    async settled() {
      await syncAll(...devices);
      const sessions = await devices[0].contents('session');
      for (const device of devices) expect(await device.contents('session')).toEqual(sessions);
      return sessions.sort((a, b) => Number(!b.copyOf) - Number(!a.copyOf));
    },
  };
}

const scoresOf = ({ rounds }) => rounds[0].courts.map(({ scoreB }) => scoreB);

test.each([
  [0, 1],
  [1, 0],
])('courts scored on devices %i and %i both count, with no copy', async (first, second) => {
  const { devices, score, settled } = await sharedSession();
  await score(devices[first], 1, 1);
  await score(devices[second], 2, 2);
  expect((await settled()).map(scoresOf)).toEqual([[1, 2, undefined]]);
});

test('a late score does not undo the round that another device started', async () => {
  const { devices, edit, score, settled } = await sharedSession();
  await edit(devices[0], ({ rounds }) => ({ rounds: [...rounds, roundOf(2)] }));
  await score(devices[1], 3, 9);
  const sessions = await settled();
  expect([sessions.map(scoresOf), sessions[0].rounds.length]).toEqual([[[undefined, undefined, 9]], 2]);
});

test.each([
  ['an arrival', (roster) => [...roster, { id: 'z', name: 'z', active: true }], [2]],
  ['a leaver', (roster) => roster.with(0, { ...roster[0], active: false }), [2, 1]],
])('a late score does not undo a round that was started after %s', async (_who, change, roundCounts) => {
  for (const [organiser, late] of [
    [0, 1],
    [1, 0],
  ]) {
    const { devices, edit, score, settled } = await sharedSession();
    const { roster } = await edit(devices[organiser], (session) => ({
      roster: change(session.roster),
      rounds: [...session.rounds, roundOf(2)],
    }));
    await score(devices[late], 3, 9);
    const sessions = await settled();
    expect(sessions.map(({ rounds }) => rounds.length)).toEqual(roundCounts);
    expect([scoresOf(sessions[0]), sessions[0].roster]).toEqual([[undefined, undefined, 9], roster]);
  }
});

test.each([
  ['arrives', ONLINE],
  ['is lost', LOSES_ANSWERS],
])(
  'a score from a fast clock does not beat its correction when the first answer %s',
  async (_how, network) => {
    const { devices, score, settled } = await sharedSession(async ([, fast], score) => {
      await score(fast, 1, 1);
      fast.network = network;
      await fast.trySync();
    });
    await devices[0].sync();
    await score(devices[0], 1, 9);
    await devices[0].sync();
    await score(devices[1], 2, 2);
    expect((await settled()).map(scoresOf)).toEqual([[9, 2, undefined]]);
  },
);

test('any other change that loses is kept as a copy, and the scores still merge', async () => {
  const { devices, edit, score, settled } = await sharedSession();
  await score(devices[0], 1, 1);
  await edit(devices[0], () => ({ courts: 2 }));
  await score(devices[1], 2, 2);
  const [session, copy] = await settled();
  expect([scoresOf(session), session.courts, copy.courts]).toEqual([[1, 2, undefined], 3, 2]);
});

test.each([1, 2, 3])(
  'seed %i: through lost requests and answers, each game ends on its last score',
  async (seed) => {
    const randomBelow = seededRandom(seed, 0);
    const { devices, score, settled } = await sharedSession();
    const last = [undefined, undefined, undefined];
    for (let step = 0; step < 60; step++) {
      const [device, court] = [devices[randomBelow(3)], randomBelow(3)];
      device.network = [ONLINE, OFFLINE, LOSES_ANSWERS][randomBelow(3)];
      await (randomBelow(2) ? device.trySync() : score(device, court + 1, (last[court] = step)));
    }
    expect((await settled()).map(scoresOf)).toEqual([last]);
  },
);
