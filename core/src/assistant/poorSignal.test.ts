import { expect, test } from 'vitest';
import { endOf, endOfTeam, seenFrom } from '../analysis/court';
import { keepResult, mendResult } from '../analysis/lateMarks';
import { answerQuestion } from '../analysis/settle';
import { storablePoint } from '../analysis/taps';
import { unrecordedMatch } from '../analysis/testing/recordings';
import { seededRandom } from '../pairing/random';
import { scoreMatch } from '../scoring/scoreMatch';
import { twoPhones } from './testing/twoPhones';

const SEEDS = Array.from({ length: Number(process.env.SIGNAL_RUNS ?? 12) }, (_, seed) => seed);
const FAR_END = 1;

/** A rally as it was really played. Spots are written as the hitter sees them. */
function knownRally(state, random) {
  const between = (low, high) => low + (random(1000) / 1000) * (high - low);
  const shots = [];
  let team = state.servingTeam;
  const add = (kind, x, y) =>
    shots.push({ kind, ...storablePoint(seenFrom(endOfTeam(state, team), { x, y })) });
  const inBox = state.serveSide === 'R' ? 0.25 : 0.75;

  const strokes = 1 + random(7);
  for (let stroke = 1; stroke < strokes; stroke++) {
    if (random(2))
      add('bounce', stroke === 1 ? inBox : between(0.1, 0.9), between(0.05, stroke === 1 ? 0.3 : 0.45));
    team = 1 - team;
    add('hit', between(0, 1), between(0.68, 0.99));
  }
  const [reason, y] = [
    ['winner', 0.2],
    ['out', -0.05],
    ['net', 0.5],
  ][random(3)];
  add('land', inBox, y);
  const isWon = reason === 'winner';
  const endReason = strokes === 1 && !isWon ? 'serviceFault' : reason;
  return { kind: 'rally', winnerTeam: isWon ? team : 1 - team, endReason, shots };
}

const poorSignal = (seed) => ({ seed, loss: 0.25, repeat: 0.25, maxDelayMs: [40, 200, 700][seed % 3] });
const winners = (log) => log.map(({ winnerTeam }) => winnerTeam);

test.each(SEEDS)(
  'through lost, late and repeated messages the score is right or the recorder is asked, and every shot is kept once (seed %i)',
  async (seed) => {
    const random = seededRandom(seed, 1);
    const match = unrecordedMatch([], { scoring: seed % 3 ? 'rally' : 'sideout' });
    const court = await twoPhones(match, poorSignal(seed));
    const { net, recorder, assistant } = court;
    const played = [];

    async function pass(ms) {
      const phone = random(3) ? assistant : recorder;
      if (random(6) === 0) phone[random(3) ? 'mend' : 'cut']();
      await net.run(ms);
      const scored = winners(court.held.recorded.match.log);
      expect(scored).toEqual(winners(played).slice(0, scored.length));
    }

    async function tap(phone, { kind, ...spot }) {
      if (kind !== 'land') return phone.tap(spot, kind);
      const first = phone.tap(spot);
      await net.run(80 + random(200));
      phone.tap(spot, 'land', first);
    }

    /** Now and then it answers wrongly, and must be offered the mend once the signal is back. */
    async function answer(winner) {
      const team = random(5) ? winner : 1 - winner;
      court.edit((recorded, now) => answerQuestion(recorded, team, now));
      if (team === winner) return;
      await court.play(recorder.mend, assistant.mend, 30_000);
      expect(court.dispute()?.winners).toEqual([winner]);
      court.edit((recorded) => mendResult(recorded, court.dispute()));
    }

    for (
      let state = scoreMatch(match.setup, played);
      !state.ending;
      state = scoreMatch(match.setup, played)
    ) {
      const rally = knownRally(state, random);
      played.push(rally);
      for (const shot of rally.shots) {
        // The recorder has the near half, and now and then taps the far one too.
        const both = random(2) ? [assistant, recorder] : [recorder, assistant];
        const [first, second] = seenFrom(FAR_END, shot).y < 0.5 ? [recorder] : random(3) ? [assistant] : both;
        await tap(first, shot);
        if (second) {
          await pass(random(shot.kind === 'land' && random(2) ? 3200 : 300));
          await tap(second, shot);
        }
        await pass(600 + random(900));
      }
      // The recorder watches the game: it answers what it is asked, and scores a rally whose ending never came.
      await pass(random(5000));
      if (court.question()) await answer(rally.winnerTeam);
      else if (court.rallies().length < played.length) recorder.press('award', { team: rally.winnerTeam });
      expect(court.rallies()).toHaveLength(played.length);
      await pass(8500 + random(5000));
    }

    net.calm();
    await court.play(recorder.mend, assistant.mend, 10_000);
    expect([court.dispute(), court.held.link.outbox]).toEqual([undefined, []]);
    expect(court.held.recorded.match.log).toMatchObject(
      played.map((rally) => ({ ...rally, shots: [{ kind: 'serve' }, ...rally.shots] })),
    );
  },
);

/** Has `record` put each rally of a game on two phones, after which the score must be right. */
async function playGame(seed, record) {
  const random = seededRandom(seed, 2);
  const match = unrecordedMatch([], { scoring: 'rally' });
  const court = await twoPhones(match, poorSignal(seed));
  const played = [];
  for (let state = scoreMatch(match.setup, played); !state.ending; state = scoreMatch(match.setup, played)) {
    played.push(knownRally(state, random));
    await record(court, played.at(-1), random, state);
    await court.net.run(10_000);
    expect([winners(court.held.recorded.match.log), court.dispute()]).toEqual([winners(played), undefined]);
  }
}

const tapOn =
  (phone, { kind, ...spot }) =>
  () =>
    kind === 'land' ? phone.doubleTap(spot) : phone.tap(spot, kind);
const tapsByHalf = ({ recorder, assistant }, shots) =>
  shots.map((shot) => tapOn(endOf(shot) === FAR_END ? assistant : recorder, shot));

test.each(SEEDS)('an assistant removed with taps unsent leaves no rally to a guess (seed %i)', (seed) =>
  playGame(seed, async (court, { shots, winnerTeam }, random) => {
    const steps = [...tapsByHalf(court, shots.slice(0, -1)), tapOn(court.recorder, shots.at(-1))];
    await court.play(...steps.toSpliced(random(steps.length), 0, court.assistant.cut, 0));
    const answer = () => court.edit((recorded, now) => answerQuestion(recorded, winnerTeam, now));
    if (random(3) === 0) answer();
    await court.play(court.removeAssistant, court.assistant.mend);
    await court.seatAssistant();
    await court.net.run(random(5000));
    answer();
  }),
);

test.each(SEEDS)('two endings with different winners are always put to the recorder (seed %i)', (seed) =>
  playGame(seed, async (court, { shots, winnerTeam, endReason }, random, state) => {
    const { recorder, assistant } = court;
    const isWon = endReason === 'winner';
    const hittersEnd = endOfTeam(state, isWon ? winnerTeam : 1 - winnerTeam);
    const landing = shots.at(-1);
    const { x } = seenFrom(hittersEnd, landing);
    const misread = { kind: 'land', ...seenFrom(hittersEnd, { x, y: isWon ? -0.05 : 0.05 }) };
    // The assistant can mark only a ball that comes to its half.
    if (hittersEnd === FAR_END) return court.play(...tapsByHalf(court, shots), 20_000);

    const phones = random(2) ? [recorder, assistant] : [assistant, recorder];
    const [first, second] = (random(2) ? [landing, misread] : [misread, landing]).map((shot, place) =>
      tapOn(phones[place], shot),
    );
    if (random(3) === 0) assistant.cut();
    await court.play(...tapsByHalf(court, shots.slice(0, -1)), first, random(3200), second);
    await court.play(assistant.mend, 30_000);
    expect(court.dispute()?.winners).toEqual([1 - court.held.recorded.match.log.at(-1).winnerTeam]);
    const decide = court.dispute().winners[0] === winnerTeam ? mendResult : keepResult;
    court.edit((recorded) => decide(recorded, court.dispute()));
  }),
);
