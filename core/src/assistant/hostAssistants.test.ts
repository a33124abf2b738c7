import { beforeEach, describe, expect, test } from 'vitest';
import { canMend, keepResult, mendResult } from '../analysis/lateMarks';
import { recordingSchema } from '../analysis/markSchema';
import { followLog, openPlay } from '../analysis/recording';
import { answerQuestion } from '../analysis/settle';
import { SPOTS, unrecordedMatch } from '../analysis/testing/recordings';
import { undoRally, undoShot } from '../analysis/undo';
import { withEvent } from '../scoring/log';
import { stateOf } from '../scoring/match';
import { rallies } from '../scoring/testing/fixtures';
import { twoPhones } from './testing/twoPhones';

// It is 2-0-2. A serves from the near end, and the assistant has the far end.
let court;
beforeEach(async () => void (court = await twoPhones(unrecordedMatch(rallies('AA')))));

const recorder =
  (action, ...rest) =>
  () =>
    court.recorder[action](...rest);
const assistant =
  (action, ...rest) =>
  () =>
    court.assistant[action](...rest);
const answer = (team) => () => court.edit((recorded, now) => answerQuestion(recorded, team, now));
const decide = (decision) => () => court.edit((recorded) => decision(recorded, court.dispute()));
const CUT = assistant('cut');
const RECONNECT = [assistant('mend'), 3000];
const RETURN = assistant('tap', SPOTS.farBaseline);
const THIRD = recorder('tap', SPOTS.nearRight);
const FOURTH = assistant('tap', SPOTS.farBox);
const TAPE = recorder('doubleTap', SPOTS.tape);
const award = (team) => recorder('press', 'award', { team });
const addEvent = (event) => () =>
  court.edit(({ match: before, recording }, at) => {
    const match = withEvent(before, { ...event, at });
    return { match, recording: followLog(recording, match.log, at) };
  });
const NEXT_GAME = addEvent({ kind: 'nextGame' });
/** 10-0-2 with A at the near end, which in a single game it reaches at the midpoint. */
async function atGamePoint(bestOf) {
  const log = [{ kind: 'lineup', firstEndTeam: bestOf === 1 ? 1 : 0 }, ...rallies('A'.repeat(10))];
  court = await twoPhones(unrecordedMatch(log, { bestOf }));
}
const openShots = () =>
  openPlay(court.held.recorded)
    .shots.map(({ kind }) => kind)
    .join(' ');

describe('in a cut', () => {
  test.each([
    ['beyond the near baseline', recorder('doubleTap', SPOTS.beyondNearBaseline), 'A out', ' land'],
    ['on the tape', recorder('doubleTap', SPOTS.tape), 'A net', ' land'],
    ['by Kitchen fault', recorder('press', 'kitchenFault'), 'A kitchenFault', ''],
  ])('a rally ended %s waits for the missing hit', async (_, ending, result, landing) => {
    await court.play(CUT, 1, RETURN, THIRD, FOURTH, ending);
    expect([court.call(), court.question()]).toEqual(['2-0-2', 'winner']);
    await court.play(...RECONNECT);
    expect([court.call(), court.question()]).toEqual(['3-0-2', undefined]);
    expect(court.rallies()).toEqual([`${result}: serve hit* hit hit*${landing}`]);
  });

  test("the recorder's answer scores at once, and the late marks then explain it", async () => {
    await court.play(CUT, RETURN, THIRD, FOURTH, recorder('doubleTap', SPOTS.tape), answer(0), answer(0));
    expect(court.rallies()).toEqual(['A tap: serve hit land']);
    await court.play(...RECONNECT);
    expect([court.rallies(), court.dispute()]).toEqual([['A net: serve hit* hit hit* land'], undefined]);
  });

  test('an ending that no missing hit could turn is scored without a question, and claims no fault', async () => {
    await court.play(CUT, RETURN, recorder('doubleTap', SPOTS.nearLeft));
    expect(court.rallies()).toEqual(['B tap: serve land']);
    await court.play(...RECONNECT);
    expect(court.rallies()).toEqual(['B winner: serve hit* land']);
  });

  test("the recorder's mark of the return's bounce is a bounce", async () => {
    await court.play(CUT, RETURN, recorder('bounce', SPOTS.nearRight));
    expect([openShots(), court.rallies(), court.question()]).toEqual(['serve bounce', [], undefined]);
    await court.play(...RECONNECT);
    expect(openShots()).toBe('serve hit bounce');
  });

  test("the assistant's mark of the third shot's bounce in its kitchen is queued, and it taps on", async () => {
    await court.play(CUT, RETURN, THIRD, assistant('bounce', SPOTS.farKitchen), FOURTH);
    expect(court.assistantSees()).toMatchObject({
      isWhole: false,
      play: { strokes: 4, shots: { length: 4 } },
    });
    await court.play(...RECONNECT);
    expect(openShots()).toBe('serve hit hit bounce hit');
  });

  test('that outlasts a rally, hits tapped in the next arrive in the next', async () => {
    await court.play(CUT, RETURN, THIRD, recorder('doubleTap', SPOTS.beyondFarBaseline), 8000);
    await court.play(RETURN, THIRD, FOURTH, THIRD, FOURTH, ...RECONNECT);
    expect([court.rallies(), openShots()]).toEqual([
      ['B out: serve hit* hit land'],
      'serve hit hit hit hit hit',
    ]);
  });

  test('late marks that contradict a result change nothing until the recorder mends it', async () => {
    await court.play(CUT, RETURN, THIRD, FOURTH, recorder('doubleTap', SPOTS.tape), answer(1), ...RECONNECT);
    expect([court.call(), court.dispute()]).toEqual(['0-2-1', { index: 2, call: '2-0-2', winners: [0] }]);
    await court.play(RETURN, decide(mendResult));
    expect([court.call(), court.dispute(), openShots()]).toEqual(['3-0-2', undefined, 'serve hit']);
    expect(court.rallies()).toEqual(['A net: serve hit* hit hit* land']);
  });

  test('a result that the recorder keeps is not questioned again', async () => {
    await court.play(
      CUT,
      assistant('doubleTap', SPOTS.farBox),
      12_000,
      recorder('press', 'award', { team: 1 }),
    );
    await court.play(...RECONNECT);
    expect(court.dispute().winners).toEqual([0]);
    await court.play(decide(keepResult), 10_000);
    expect([court.call(), court.dispute()]).toEqual(['0-2-1', undefined]);
  });

  test('a rally that only the assistant saw is offered, and added in its place', async () => {
    await court.play(CUT, assistant('doubleTap', SPOTS.farBox), 10_000, RETURN, THIRD);
    await court.play(recorder('doubleTap', SPOTS.beyondFarBaseline), ...RECONNECT);
    expect([court.call(), court.dispute().winners]).toEqual(['0-2-1', [0, 1]]);
    await court.play(decide(mendResult));
    expect(court.rallies()).toEqual(['A winner: serve land*', 'B out: serve hit* hit land']);
  });

  test('marks for a rally that the recorder threw away are dropped', async () => {
    await court.play(CUT, RETURN, () => court.edit(undoRally), FOURTH, ...RECONNECT);
    expect([openShots(), court.held.link.outbox]).toEqual(['serve hit', []]);
  });

  test('the link shows as down within five seconds', async () => {
    expect(court.held.seats).toMatchObject([{ side: 1, isHeard: true }]);
    await court.play(CUT, 5000);
    expect(court.held.seats).toMatchObject([{ side: 1, isHeard: false }]);
  });
});

describe.each([
  ['connected', [], []],
  ['in a cut', [CUT], RECONNECT],
])('%s', (_, before, after) => {
  test('a hit that both phones tap is one shot, and one undo takes it back', async () => {
    await court.play(...before, RETURN, 300, recorder('tap', SPOTS.farBox), ...after);
    expect(openShots()).toBe('serve hit');
    court.edit(undoShot);
    expect(openShots()).toBe('serve');
  });

  test.each([
    ['recorder', recorder, assistant, ''],
    ['assistant', assistant, recorder, '*'],
  ])(
    'a rally that the %s ends, and the other phone 3 s later, is one rally',
    async (_, first, second, star) => {
      const [ending, again] = [first, second].map((phone) => phone('doubleTap', SPOTS.farKitchen));
      await court.play(...before, RETURN, THIRD, ending, 3000, again, ...after);
      expect(court.rallies()).toEqual([`A winner: serve hit* hit land${star}`]);
      expect([openShots(), court.question(), court.dispute()]).toEqual(['serve', undefined, undefined]);
    },
  );

  test("B's hit stands when the recorder double-taps wide on that half 0.6 s later", async () => {
    await court.play(...before, RETURN, THIRD, FOURTH, 600, recorder('doubleTap', SPOTS.farWide), ...after);
    expect(court.rallies()).toEqual(['A out: serve hit* hit hit* land']);
  });
});

test('an ending that may be the last rally again is asked about, and a later one is a rally', async () => {
  const LONG = SPOTS.beyondFarBaseline;
  await court.play(RETURN, THIRD, recorder('doubleTap', LONG), 6000, assistant('doubleTap', LONG));
  expect(court.question()).toBe('repeat');
  await court.play(answer(null), 5000, assistant('doubleTap', SPOTS.tape));
  expect(court.rallies()).toEqual(['B out: serve hit* hit land', 'A serviceFault: serve land*']);
});

test('a last hit tapped just after the ending goes back to its rally, and disputes it', async () => {
  await court.play(RETURN, THIRD, recorder('doubleTap', SPOTS.tape), 500, FOURTH, 7000);
  expect([openShots(), court.call(), court.dispute().winners]).toEqual(['serve', '0-2-1', [0]]);
});

test('an assistant marks only its own half, and takes back only its own marks', async () => {
  const [own, recorders] = [RETURN(), THIRD()];
  await court.play(...[own, recorders].map((takesBack) => assistant('press', 'takeBack', { takesBack })));
  await court.play(assistant('doubleTap', SPOTS.nearLeft));
  expect(openPlay(court.held.recorded).shots).toMatchObject([{ kind: 'serve' }, { source: 'recorder' }]);
});

describe('when a silent assistant is removed', () => {
  const REMOVE = () => court.removeAssistant();
  const RELOAD = () =>
    court.edit(({ match, recording }) => ({
      match,
      recording: recordingSchema.parse(JSON.parse(JSON.stringify(recording))),
    }));

  test.each([
    ['all its hits', [CUT, RETURN, THIRD, FOURTH]],
    ['only its last hit', [RETURN, THIRD, CUT, FOURTH]],
  ])('with %s unsent, the question stays open, also once another phone has its seat', async (_, hits) => {
    await court.play(...hits, TAPE, REMOVE, RELOAD);
    expect([court.call(), court.question()]).toEqual(['2-0-2', 'winner']);
    court.assistant.mend();
    await court.seatAssistant();
    await court.net.run(5000);
    expect([court.call(), court.question()]).toEqual(['2-0-2', 'winner']);
    await court.play(answer(0), 5000);
    expect([court.call(), court.dispute()]).toEqual(['3-0-2', undefined]);
  });

  test("the marks that did come do not dispute the recorder's answer", async () => {
    await court.play(RETURN, THIRD, CUT, FOURTH, TAPE, answer(0), REMOVE);
    expect([court.call(), court.dispute()]).toEqual(['3-0-2', undefined]);
  });

  test('the rally in play is asked about, and one that the recorder then taps alone is not', async () => {
    await court.play(RETURN, THIRD, CUT, FOURTH, REMOVE, TAPE);
    expect(court.question()).toBe('winner');
    await court.play(answer(0), 8000, recorder('tap', SPOTS.farBaseline), THIRD, TAPE);
    expect(court.rallies()).toEqual(['A tap: serve hit* hit land', 'B net: serve hit hit land']);
  });
});

describe('a second ending with another winner', () => {
  const IN = recorder('doubleTap', { x: 0.7, y: 0.02 });
  const OUT = assistant('doubleTap', { x: 0.7, y: -0.02 });
  const DISAGREE = [RETURN, THIRD, IN, 500, OUT];

  test('is disputed, and the mend is not disputed in turn', async () => {
    await court.play(...DISAGREE);
    expect([court.call(), court.dispute()]).toEqual(['3-0-2', { index: 2, call: '2-0-2', winners: [1] }]);
    await court.play(decide(mendResult), 10_000);
    expect([court.rallies(), court.dispute()]).toEqual([['B out: serve hit* hit land*'], undefined]);
  });

  test('can be overruled', async () => {
    await court.play(...DISAGREE, decide(keepResult), 10_000);
    expect([court.rallies(), court.dispute()]).toEqual([['A winner: serve hit* hit land'], undefined]);
  });

  test("is disputed at once when it is a tap on a team's score, though the link has dropped", async () => {
    await court.play(RETURN, THIRD, assistant('doubleTap', SPOTS.farBox), 40, CUT, 2000, award(1), 0);
    expect([court.call(), court.dispute()?.winners]).toEqual(['3-0-2', [1]]);
    await court.play(decide(mendResult), ...RECONNECT);
    expect([court.rallies(), court.dispute()]).toEqual([['B tap: serve hit* hit'], undefined]);
  });

  test('is disputed when it came between the two halves of the first', async () => {
    await court.play(RETURN, THIRD);
    const half = court.assistant.tap(SPOTS.farBox);
    await court.net.run(100);
    await court.play(TAPE, 100, assistant('tap', SPOTS.farBox, 'land', half));
    expect([court.call(), court.dispute()?.winners]).toEqual(['3-0-2', [1]]);
  });

  test('is disputed when it arrives rallies later', async () => {
    await court.play(CUT, ...DISAGREE, 10_000, award(0), 10_000, award(0), ...RECONNECT);
    expect(court.dispute()).toEqual({ index: 2, call: '2-0-2', winners: [1] });
  });

  test.each([
    ['the match is over', 1, DISAGREE],
    ['the game is over', 3, DISAGREE],
    ['the next game has begun', 3, [CUT, ...DISAGREE, NEXT_GAME, ...RECONNECT]],
  ])('is disputed when %s', async (_, bestOf, steps) => {
    await atGamePoint(bestOf);
    await court.play(...steps);
    expect(court.dispute()).toMatchObject({ call: '10-0-2', winners: [1] });
  });
});

describe("a mend that moves a game's end", () => {
  const THREE_TO_B = [10_000, award(1), 10_000, award(1), 10_000, award(1)];
  const WRONGLY_WON = [CUT, RETURN, THIRD, TAPE, answer(0)];
  beforeEach(() => atGamePoint(3));

  test.each([
    ['join two games', [...WRONGLY_WON, NEXT_GAME]],
    ['split a game', [CUT, RETURN, THIRD, FOURTH, TAPE, answer(1)]],
  ])('is refused where it would %s, and a correction ends the dispute', async (_, steps) => {
    await court.play(...steps, ...THREE_TO_B, ...RECONNECT);
    const { match } = court.held.recorded;
    expect(canMend(court.held.recorded, court.dispute())).toBe(false);
    await court.play(decide(mendResult));
    expect(court.held.recorded.match).toBe(match);
    await court.play(addEvent({ kind: 'correction', a: 1, b: 3, serverPlayer: 2, serverNumber: 1 }));
    expect(court.dispute()).toBeUndefined();
  });

  test("takes back the next game's start while nothing is played in it", async () => {
    const lineup = addEvent({ kind: 'lineup', startingServers: [1, 1] });
    await court.play(...WRONGLY_WON, lineup, NEXT_GAME, ...RECONNECT, decide(mendResult));
    const played = unrecordedMatch(rallies('A'.repeat(10) + 'B'), { bestOf: 3 });
    expect(stateOf(court.held.recorded.match)).toEqual(stateOf(played));
  });
});
