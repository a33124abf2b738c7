import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { endOf, startingPoints } from '../analysis/court';
import { isStroke } from '../analysis/strokes';
import { scoreMatch } from '../scoring/scoreMatch';
import { anyLog, anySetup, DOUBLES, rallies } from '../scoring/testing/fixtures';
import { choreograph } from './choreography';
import { commentaryOf, remarksBy } from './commentary';
import { pacingOf } from './pacing';
import { replayRallies } from './rallies';
import { scriptOf } from './script';
import { openSnapshot, resultOf, scoreLine, snapshotOf } from './snapshot';
import { recordedMatch } from './testing/recordedMatches';

const SEEDED = { seed: 7, numRuns: 60 };
const replayOf = (log) => replayRallies(DOUBLES, log);
const said = (rally, elapsed = Infinity) =>
  remarksBy(commentaryOf(rally), elapsed).map(({ kind, player, count }) =>
    `${kind} ${player ?? count ?? ''}`.trim(),
  );
const spot = ({ x, y }) => ({ x, y });
const spotAt = (track, at) => spot(track.findLast((keyframe) => keyframe.at <= at));

describe('commentary', () => {
  test('follows the ball through the call, the drop, the dinks and the ending', () => {
    const [won, lost] = replayOf(recordedMatch('AB').log);
    const { shots } = pacingOf(won.event);
    expect(said(won, shots[4])).toEqual(['call']);
    expect(said(won, shots[5])).toEqual(['call', 'dropMade 0']);
    expect(said(won, shots[9])).toEqual(['call', 'dropMade 0', 'dinks 2']);
    expect(said(won)).toEqual(['call', 'dropMade 0', 'dinks 3', 'winner 0', 'outcome']);
    expect(said(lost)).toContain('out 0');
  });

  test.each([
    ['serviceFault', 2, ['serviceFault 0']],
    ['serviceFault', 0, ['serviceFault 0']],
    ['net', 3, ['net 2']],
    ['net', 5, ['dropFailed 0']],
    ['kitchenFault', 7, ['dropMade 0', 'kitchenFault 3']],
    ['doubleBounce', 6, ['dropMade 0', 'doubleBounce 0']],
    ['out', 0, []],
    ['tap', 3, []],
  ])('names a %s after %i shots', (endReason, count, expected) => {
    const [rally] = recordedMatch('B').log;
    expect(said(replayOf([{ ...rally, endReason, shots: rally.shots.slice(0, count) }])[0])).toEqual([
      'call',
      ...expected,
      'outcome',
    ]);
  });

  test('a score-mode match has its calls, one ends switch and its match point', () => {
    const replay = replayOf(rallies('A'.repeat(11)));
    expect(replay.map(({ before }) => before.call).slice(0, 2)).toEqual(['0-0-2', '1-0-2']);
    expect(replay.map((rally) => said(rally)[0]).join()).toBe(
      'call,call,call,call,call,call,endsSwitched,call,call,call,matchPoint',
    );
  });

  test('a correction and a retirement are told', () => {
    const correction = { kind: 'correction', a: 2, b: 7, serverPlayer: 3, serverNumber: 1 };
    const [first, second] = replayOf([
      ...rallies('A'),
      correction,
      ...rallies('B'),
      { kind: 'earlyEnd', retiringTeam: 0 },
    ]);
    expect(said(first)).toEqual(['call', 'outcome']);
    expect(second.before.call).toBe('7-2-1');
    expect(said(second)).toEqual(['corrected', 'call', 'outcome', 'earlyEnd']);
  });
});

describe('choreography', () => {
  test('each hitter is on their hit and the ball on each bounce, at both ends', () => {
    const replay = replayOf(recordedMatch('AABBABAAAAAAAA').log);
    expect(new Set(replay.map(({ before }) => before.firstEndTeam)).size).toBe(2);
    for (const rally of replay) {
      const { players, ball, bounceMark } = choreograph('doubles', rally);
      rally.event.shots.forEach((shot, index) => {
        const at = pacingOf(rally.event).shots[index];
        for (const track of isStroke(shot) ? [players[shot.player]] : [ball, bounceMark])
          expect(spotAt(track, at)).toEqual(spot(shot));
      });
      for (const track of [...players, ball, bounceMark])
        expect(track).toEqual(track.toSorted((a, b) => a.at - b.at));
    }
  });

  test('the teams cross the net at the midpoint', () => {
    const { players } = choreograph('doubles', replayOf(rallies('A'.repeat(7)))[5]);
    expect(players.map((track) => endOf(track[0]))).toEqual([0, 0, 1, 1]);
    expect(players.map((track) => endOf(track.at(-1)))).toEqual([1, 1, 0, 0]);
  });

  test('whatever happens between rallies, players walk to where the engine has them next', () => {
    fc.assert(
      fc.property(anySetup, anyLog, (setup, log) => {
        const replay = replayRallies(setup, log);
        replay.slice(1).forEach(({ before }, index) => {
          const { players } = choreograph(setup.type, replay[index]);
          expect(players.map((track) => spot(track.at(-1)))).toEqual(startingPoints(setup.type, before));
        });
      }),
      SEEDED,
    );
  });
});

test('a script cues every rally’s start and result, in order', () => {
  const { scenes, cues, end } = scriptOf(DOUBLES, [...recordedMatch('AB').log, ...rallies('BA')]);
  expect(cues).toEqual(cues.toSorted((a, b) => a - b));
  expect(cues).toEqual(
    expect.arrayContaining([end, ...scenes.flatMap(({ start, scoredAt }) => [start, scoredAt])]),
  );
});

describe('a snapshot', () => {
  const throughJson = (match) => openSnapshot(JSON.parse(JSON.stringify(snapshotOf(match))));
  const shown = ({ setup, log }) =>
    replayRallies(setup, log).map((rally) => [
      rally.before.call,
      commentaryOf(rally),
      choreograph(setup.type, rally),
    ]);

  test('replays exactly as its match does', () => {
    const match = recordedMatch('ABBAAAAAAAAAAAA');
    expect(shown(throughJson(match))).toEqual(shown(match));
    fc.assert(
      fc.property(anySetup, anyLog, (setup, log) => {
        const opened = throughJson({ setup, log });
        expect(shown(opened)).toEqual(shown({ setup, log }));
        expect(scoreLine(resultOf(opened).games)).toBe(scoreLine(scoreMatch(setup, log).games));
      }),
      { ...SEEDED, numRuns: 25 },
    );
  });

  test('holds no name, id, time or field that it does not list', () => {
    const extra = { at: 1234567, note: 'private' };
    const shot = { player: 0, kind: 'serve', x: 0.75, y: 1, source: 'assistant' };
    const snapshot = snapshotOf({
      ...recordedMatch(''),
      setup: { ...DOUBLES, ...extra },
      log: [
        { kind: 'lineup', firstEndTeam: 1, ...extra },
        { kind: 'rally', winnerTeam: 1, endReason: 'serviceFault', shots: [shot], ...extra },
        { kind: 'timeout', team: 0, ...extra },
        { kind: 'correction', a: 1, b: 2, serverPlayer: 0, serverNumber: 1, ...extra },
        { kind: 'earlyEnd', retiringTeam: null, ...extra },
      ],
    });
    expect(snapshot).toEqual({
      rules: 2,
      setup: DOUBLES,
      log: [
        { kind: 'lineup', firstEndTeam: 1 },
        [1, 0, 4, [[0, 0, 180, 528, 0]]],
        { kind: 'correction', a: 1, b: 2, serverPlayer: 0, serverNumber: 1 },
        { kind: 'earlyEnd', retiringTeam: null },
      ],
    });
  });
});
