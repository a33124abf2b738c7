import { expect, test } from 'vitest';
import { seededRandom } from '../pairing/random';
import { undo, withEvent } from '../scoring/log';
import { stateOf } from '../scoring/match';
import { unpackMatch } from '../scoring/schema';
import { hostRoom } from './hostRoom';
import { joinRoom } from './joinRoom';
import { recorderTime } from './link';
import { hearTaps, isJustScoredByRemote, nameOfScore, SAME_RALLY_MS, withWaitingTaps } from './remote';
import { HEARTBEAT_MS, SILENCE_MS } from './schema';
import { shareMatch } from './sharedMatch';
import { lossyRelay } from './testing/lossyRelay';
import { newMatch } from './testing/newMatch';

const MAX_DELAY_MS = 1500;
/** A clock read over an uneven link is off by up to half the difference between the two ways. */
const CLOCK_ERROR_MS = MAX_DELAY_MS / 2;
const SHORTEST_RALLY_MS = 3000;
const storyOf = ({ log }) => log.map((event) => event.winnerTeam ?? '|').join('');

/** A recorder with a remote and a display, each with its own clock. A reload keeps only what the app stores. */
async function setUpCourt(faults) {
  const net = lossyRelay(faults);
  const phone = net.device();
  const keys = { remote: phone.newId(), display: phone.newId() };
  const recorder = {
    phone,
    stored: { match: newMatch(), heard: [] },
    stories: [''],
    rooms: [],
    store,
    reload,
  };

  function store(changes) {
    Object.assign(recorder.stored, changes);
    recorder.stories.push(storyOf(recorder.stored.match));
    for (const room of recorder.rooms) room.show();
  }
  function reload() {
    for (const room of recorder.rooms) room.stop();
    recorder.rooms = Object.entries(keys).map(([role, key]) =>
      hostRoom(
        phone,
        { role, key },
        {
          view: () => ({ match: shareMatch(recorder.stored.match) }),
          async receive(taps) {
            store(hearTaps(recorder.stored, taps, phone.now()));
            return true;
          },
        },
      ),
    );
  }
  reload();

  async function join(role, room, clockSkewMs) {
    const [{ code }] = (await room.invite(0)).seats;
    const credentials = { role, code, key: phone.newId(), device: 'web' };
    const guest = {
      phone: net.device({ clockSkewMs }),
      shown: () => withWaitingTaps(unpackMatch(guest.link.view.match), guest.link.outbox),
      press: (button) => guest.joined.send({ answers: nameOfScore(guest.shown()), button }),
      reload() {
        guest.joined?.stop();
        guest.isHeard = false;
        guest.joined = joinRoom(guest.phone, { ...credentials, code: guest.link?.code ?? code }, guest.link, {
          changed: (link) => (guest.link = link),
          heard: (isHeard) => (guest.isHeard = isHeard),
          ended: (refusal) => (guest.refusal = refusal),
        });
      },
    };
    guest.reload();
    return guest;
  }
  const remote = await join('remote', recorder.rooms[0], -3_600_000);
  const display = await join('display', recorder.rooms[1], 90_000);

  async function until(isDone) {
    for (let waited = 0; !isDone(); waited += 250) {
      if (waited > 300_000) throw new Error(`Never true: ${isDone}`);
      await net.run(250);
    }
  }
  await until(() => remote.isHeard && display.isHeard);
  return { net, recorder, remote, display, until };
}

test.each(Array.from({ length: 12 }, (_, seed) => seed))(
  'through lost, late and repeated messages, cuts and reloads, every screen agrees with the play (seed %i)',
  async (seed) => {
    const { net, recorder, remote, display, until } = await setUpCourt({
      seed,
      loss: 0.25,
      repeat: 0.25,
      maxDelayMs: MAX_DELAY_MS,
    });
    const random = seededRandom(seed, 0);
    const devices = [recorder, remote, display];
    let played = newMatch();

    function tapBoard(winnerTeam) {
      const { match, heard } = recorder.stored;
      const at = recorder.phone.now();
      if (!isJustScoredByRemote(match, heard, at))
        recorder.store({ match: withEvent(match, { kind: 'rally', winnerTeam, at }) });
    }

    while (!stateOf(played).ending) {
      await net.run(SHORTEST_RALLY_MS);
      const cutOff = random(6) === 0 ? devices[random(3)] : undefined;
      cutOff?.phone.cut();

      if (stateOf(played).betweenGames) {
        played = withEvent(played, { kind: 'nextGame' });
        remote.press('nextGame');
      } else if (cutOff && cutOff !== display && played.log.at(-1)?.kind === 'rally' && random(2)) {
        // The remote's Undo does not arrive, so the board takes over, and the replayed rally goes the same way.
        remote.press('undo');
        recorder.store({ match: undo(recorder.stored.match) });
        await net.run(SAME_RALLY_MS);
        tapBoard(played.log.at(-1).winnerTeam);
      } else if (random(10) === 0) {
        played = undo(played);
        remote.press('undo');
      } else {
        const winnerTeam = random(3) === 0 ? 1 : 0;
        played = withEvent(played, { kind: 'rally', winnerTeam });
        const [first, second] = [
          [remote.press],
          [tapBoard],
          [remote.press, tapBoard],
          [tapBoard, remote.press],
        ][random(4)];
        first(winnerTeam);
        await net.run(random(SAME_RALLY_MS - CLOCK_ERROR_MS));
        second?.(winnerTeam);
      }

      await net.run(random(1000));
      if (random(8) === 0) devices[random(3)].reload();
      await net.run(SILENCE_MS + random(4000));
      if (cutOff && cutOff !== recorder) expect(cutOff.isHeard).toBe(false);
      cutOff?.phone.mend();

      const story = storyOf(played);
      await until(() => {
        expect(recorder.stories).toContain(storyOf(display.shown()));
        return remote.link.outbox.length === 0;
      });
      expect(storyOf(recorder.stored.match)).toBe(story);
      await until(() =>
        [remote, display].every((guest) => guest.isHeard && storyOf(guest.shown()) === story),
      );
    }
  },
);

test('both ends notice a silent link, and it comes back by itself', async () => {
  const { net, recorder, remote, display } = await setUpCourt({ seed: 1 });
  recorder.phone.cut();
  await net.run(SILENCE_MS);
  expect([remote.isHeard, display.isHeard]).toEqual([false, false]);
  const catchingUp = recorder.rooms[0].catchUp(1000);
  await net.run(1000);
  expect(await catchingUp).toBe(false);

  recorder.phone.mend();
  await net.run(HEARTBEAT_MS);
  expect([remote.isHeard, display.isHeard]).toEqual([true, true]);
});

test('a backlog longer than one report arrives whole and in order before the recorder has caught up', async () => {
  const { net, recorder, remote } = await setUpCourt({ seed: 1, maxDelayMs: 50 });
  remote.phone.cut();
  for (let tap = 0; tap < 60; tap++) remote.press(tap % 4 < 2 ? 1 : 0);
  const story = storyOf(remote.shown());
  await net.run(SILENCE_MS);
  remote.phone.mend();
  const caughtUp = recorder.rooms[0].catchUp(1000).then((is) => is && storyOf(recorder.stored.match));
  await net.run(1000);
  expect(await caughtUp).toBe(story);
});

test("second devices read the recorder's clock, and stop when their link is ended", async () => {
  const { net, recorder, remote, display } = await setUpCourt({ seed: 1, maxDelayMs: 200 });
  for (const { link, phone } of [remote, display])
    expect(Math.abs(recorderTime(link, phone.now()) - net.now())).toBeLessThanOrEqual(200);
  for (const room of recorder.rooms) await room.remove(0);
  await net.run(0);
  expect([remote.refusal, display.refusal]).toEqual(['removed', 'removed']);
});
