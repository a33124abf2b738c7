import { expect, test } from 'vitest';
import { endOfTeam, seenFrom } from '../analysis/court';
import { mendResult } from '../analysis/lateMarks';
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

test.each(SEEDS)(
  'through lost, late and repeated messages the score is right or the recorder is asked, and every shot is kept once (seed %i)',
  async (seed) => {
    const random = seededRandom(seed, 1);
    const match = unrecordedMatch([], { scoring: seed % 3 ? 'rally' : 'sideout' });
    const court = await twoPhones(match, {
      seed,
      loss: 0.25,
      repeat: 0.25,
      maxDelayMs: [40, 200, 700][seed % 3],
    });
    const { net, recorder, assistant } = court;
    const played = [];
    const winners = (log) => log.map(({ winnerTeam }) => winnerTeam);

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
