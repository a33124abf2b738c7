import { describe, expect, test, vi } from 'vitest';
import { useTestServer } from '../../testing/useTestServer';
import { readStoredMatch } from './queries';
import { LOSES_ANSWERS, OFFLINE, ONLINE, simulateDevice, syncAll } from './testing/simulatedDevice';

const HOUR_MS = 3_600_000;
const server = useTestServer();

/** Two devices of one member that both hold a match with these rallies. */
async function twoDevices(winners: string, phoneClockError = 0) {
  const member = await server.signIn();
  const phone = simulateDevice(member, { clockError: phoneClockError });
  const laptop = simulateDevice(member);
  const id = await phone.startMatch();
  await phone.play(id, winners);
  await syncAll(phone, laptop);
  return { member, phone, laptop, id };
}

async function expectEverywhere(devices, scores: string[]) {
  await syncAll(...devices);
  for (const device of devices) {
    expect(await device.scores()).toEqual(scores);
    expect(await device.contents()).toEqual(await devices[0].contents());
    for (const id of device.ids()) expect(await device.stateOf(id)).toBe('synced');
  }
}

const realNow = Date.now;
let skippedMs = 0;
vi.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);

/** Longer than a corrected clock can be wrong by, on a busy machine too. */
function passTime() {
  skippedMs += 60_000;
}

test('matches and sessions are pending until acknowledged, then on the other device', async () => {
  const { phone, laptop, id } = await twoDevices('AA');
  const sessionId = await phone.startSession();
  await phone.play(id, 'B');
  phone.network = OFFLINE;
  expect(await phone.trySync()).toBe(false);
  expect([await phone.stateOf(id), await phone.stateOf(sessionId, 'session')]).toEqual([
    'pending',
    'pending',
  ]);

  phone.restart();
  await expectEverywhere([phone, laptop], ['AAB']);
  expect(await laptop.contents('session')).toEqual(await phone.contents('session'));
  expect(laptop.ids('session')).toEqual([sessionId]);
});

test('undone rallies and deleted matches do not come back', async () => {
  const { member, phone, laptop, id } = await twoDevices('AAB');
  await laptop.undo(id);
  await expectEverywhere([phone, laptop], ['AA']);
  await phone.remove('match', id);
  await expectEverywhere([laptop, phone, simulateDevice(member)], []);
  expect(await readStoredMatch(server.db, member.id, id)).toBeUndefined();
});

describe.each([0, HOUR_MS, -HOUR_MS])('with the phone’s clock off by %i ms', (clockError) => {
  test.each(['phone', 'laptop'])('the later of two offline edits wins when the %s made it', async (later) => {
    const { phone, laptop, id } = await twoDevices('A', clockError);
    const [first, second] = later === 'phone' ? [laptop, phone] : [phone, laptop];
    passTime();
    await first.play(id, 'A');
    passTime();
    await second.play(id, 'B');
    passTime();
    await expectEverywhere([phone, laptop], ['*AA', 'AB']);
  });
});

test('an edit that loses to a deletion is kept as a copy, and a later one undoes the deletion', async () => {
  const early = await twoDevices('A');
  await early.phone.play(early.id, 'B');
  passTime();
  await early.laptop.remove('match', early.id);
  await expectEverywhere([early.phone, early.laptop], ['*AB']);

  const late = await twoDevices('A');
  await late.laptop.remove('match', late.id);
  passTime();
  await late.phone.play(late.id, 'B');
  await expectEverywhere([late.laptop, late.phone], ['AB']);
});

test('the same edit on both devices makes no copy', async () => {
  const { phone, laptop, id } = await twoDevices('A');
  await phone.play(id, 'B');
  await laptop.play(id, 'B');
  await expectEverywhere([phone, laptop], ['AB']);
});

describe('when an acknowledgement is lost', () => {
  async function afterLostAnswer() {
    const scene = await twoDevices('A');
    await scene.phone.play(scene.id, 'A');
    scene.phone.network = LOSES_ANSWERS;
    await scene.phone.trySync();
    return scene;
  }

  test('scoring on makes no copy', async () => {
    const { phone, laptop, id } = await afterLostAnswer();
    await phone.play(id, 'B');
    await expectEverywhere([phone, laptop], ['AAB']);
  });

  test('the retry makes no copy although the other device has built on it', async () => {
    const { phone, laptop, id } = await afterLostAnswer();
    await laptop.sync();
    await laptop.play(id, 'B');
    await expectEverywhere([laptop, phone], ['AAB']);
  });

  test('a conflict is copied once', async () => {
    const { phone, laptop, id } = await twoDevices('A');
    await phone.play(id, 'A');
    passTime();
    await laptop.play(id, 'B');
    await laptop.sync();
    phone.network = LOSES_ANSWERS;
    for (let tries = 0; tries < 3; tries++) await phone.trySync();
    await expectEverywhere([phone, laptop], ['*AA', 'AB']);
  });
});

test('a request that arrives after its successor changes nothing', async () => {
  const { phone, laptop, id } = await twoDevices('A');
  let deliverLate;
  phone.network = (send) => ((deliverLate = send), Promise.reject(new Error('Timed out')));
  await phone.play(id, 'B');
  await phone.trySync();
  await phone.undo(id);
  await syncAll(phone);
  await deliverLate();
  await expectEverywhere([phone, laptop], ['A']);
});

test('so does one that was stamped before a fast clock was corrected', async () => {
  const phone = simulateDevice(await server.signIn(), { clockError: HOUR_MS });
  let deliverLate;
  phone.network = (send) => ((deliverLate = send), Promise.reject(new Error('Timed out')));
  const id = await phone.startMatch();
  await phone.trySync();
  await syncAll(phone);
  await phone.play(id, 'A');
  await phone.sync();
  await deliverLate();
  await expectEverywhere([phone], ['A']);
});

test('a rally scored while a request is in flight is neither lost nor called synced', async () => {
  const { phone, laptop, id } = await twoDevices('A');
  await phone.play(id, 'A');
  phone.network = async (send) => {
    phone.network = OFFLINE;
    const response = await send();
    await phone.play(id, 'B');
    return response;
  };
  await phone.trySync();
  expect(await phone.stateOf(id)).toBe('pending');
  await expectEverywhere([phone, laptop], ['AAB']);
});

test('a rally scored while the other device’s change is arriving is kept', async () => {
  const { phone, laptop, id } = await twoDevices('A');
  await laptop.play(id, 'A');
  await laptop.sync();
  passTime();
  const { read } = phone.storage;
  phone.network = async (send) => {
    const response = await send();
    phone.network = ONLINE;
    // The tap falls between sync's reading of the record and its writing.
    phone.storage.read = async (keys) => {
      const texts = await read(keys);
      if (keys.some((key) => key.includes('match-synced'))) {
        phone.storage.read = read;
        await phone.tap(id, 'B');
      }
      return texts;
    };
    return response;
  };
  await phone.sync();
  await expectEverywhere([phone, laptop], ['*AA', 'AB']);
});

test('two tabs that sync at once make no copy', async () => {
  const { member, phone, laptop, id } = await twoDevices('A');
  const tab = simulateDevice(member, { storage: phone.storage });
  for (const [scorer, winner] of [
    [phone, 'A'],
    [tab, 'B'],
    [phone, 'A'],
  ] as const) {
    await scorer.play(id, winner);
    [phone, tab].forEach((each) => each.reviewAll());
    await Promise.all([phone.sync(), tab.sync()]);
  }
  await expectEverywhere([phone, tab, laptop], ['AABA']);
});
