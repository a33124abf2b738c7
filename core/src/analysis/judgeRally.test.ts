import { describe, expect, test } from 'vitest';
import { scoreMatch } from '../scoring/scoreMatch';
import { DOUBLES, rallies } from '../scoring/testing/fixtures';
import { endOfTeam, fromInches, seenFrom, toInches } from './court';
import { judgeRally, serveOf } from './judgeRally';

/** Each scene: the rallies so far, and who then serves from which end and side. */
const SCENES = [
  { name: 'A serves from the near right', winners: '', team: 0, end: 0, side: 'R' },
  { name: 'A serves from the near left', winners: 'A', team: 0, end: 0, side: 'L' },
  { name: 'B serves from the far right', winners: 'B', team: 1, end: 1, side: 'R' },
  { name: 'B serves from the far left', winners: 'BA', team: 1, end: 1, side: 'L' },
  { name: 'A serves after ends switch', winners: 'AAAAAA', team: 0, end: 1, side: 'R' },
  { name: 'B serves after ends switch', winners: 'AAAAAABB', team: 1, end: 0, side: 'L' },
  { name: 'B opens game 2', winners: 'A'.repeat(11), bestOf: 3, team: 1, end: 0, side: 'R' },
  { name: 'singles after ends switch', winners: 'AAAAAAA', type: 'singles', team: 0, end: 1, side: 'L' },
];

describe.each(SCENES)('$name', ({ winners, bestOf = 1, type = 'doubles', team, end, side }) => {
  const state = scoreMatch({ ...DOUBLES, type, bestOf }, rallies(winners));
  const serve = serveOf(type, state);
  /** Inches as the server sees them, as if serving from the right: the net is at y 264, and the box is x 0 to 120, y 0 to 179. */
  const at = (x, y) => seenFrom(end, fromInches({ x: side === 'R' ? x : 240 - x, y }));
  const play = (...marks) =>
    judgeRally(
      serve,
      marks.map(([kind, x, y, extra], index) => ({
        id: `m${index}`,
        ts: index * 2000,
        source: 'recorder',
        kind,
        ...(x !== undefined && at(x, y)),
        ...extra,
      })),
    );
  const outcome = (...marks) => {
    const { ending } = play(...marks);
    return ending && `${ending.winnerTeam === team ? 'servers' : 'receivers'} ${ending.endReason}`;
  };
  const RETURN = ['hit', 60, -12];
  const THIRD = ['hit', 180, 500];

  test('the serve is placed behind the baseline on the side the engine names', () => {
    expect([state.servingTeam, endOfTeam(state, team), state.serveSide]).toEqual([team, end, side]);
    const [shot] = play().shots;
    expect(shot).toMatchObject({ kind: 'serve', player: state.serverPlayer });
    expect(toInches(shot)).toEqual(toInches(at(180, 542)));
  });

  test.each([
    ['in the box', 60, 90, 'servers winner'],
    ['on the centre line', 120, 90, 'servers winner'],
    ['on the corner', 0, 0, 'servers winner'],
    ['an inch past the kitchen line', 60, 179, 'servers winner'],
    ['on the kitchen line', 60, 180, 'receivers serviceFault'],
    ['in the kitchen', 60, 220, 'receivers serviceFault'],
    ['in the wrong box', 121, 90, 'receivers serviceFault'],
    ['long', 60, -1, 'receivers serviceFault'],
    ['wide', -1, 90, 'receivers serviceFault'],
    ['on the tape', 60, 264, 'receivers serviceFault'],
  ])('a serve landing %s', (_, x, y, expected) => {
    expect(outcome(['land', x, y])).toBe(expected);
    expect(outcome(['bounce', x, y])).toBe(expected.endsWith('winner') ? undefined : expected);
  });

  test("on the hitter's own half a landing is a fault, and a bounce is that of a reply that nobody tapped", () => {
    expect(outcome(['land', 60, 400])).toBe('receivers serviceFault');
    expect(outcome(['bounce', 60, 400])).toBeUndefined();
    expect(play(['bounce', 60, 400])).toMatchObject({
      hitter: state.receiverPlayer,
      strokes: 2,
      hasBounced: true,
    });
    expect(outcome(['bounce', 60, 400], ['doubleBounce'])).toBe('receivers doubleBounce');
    expect(play(['bounce', 60, 400], THIRD, THIRD).strokes).toBe(5);
  });

  test('after the serve a single tap is a fault only in the far kitchen', () => {
    for (const [x, y] of [
      [60, 220],
      [200, 180],
      [0, 250],
    ])
      expect(outcome(['hit', x, y])).toBe('receivers serviceFault');
    for (const [x, y] of [
      [60, 179],
      [200, 90],
      [60, -30],
      [-5, 220],
    ])
      expect(play(['hit', x, y])).toMatchObject({ hitter: state.receiverPlayer, strokes: 2 });
    expect(outcome(['hit', 60, 300])).toBeUndefined();
    expect(outcome(['bounce', 60, 170], ['hit', 60, 200])).toBeUndefined();
    expect(outcome(RETURN, THIRD, ['hit', 60, 220])).toBeUndefined();
  });

  test.each([
    ['in bounds on the far side', 200, 220, 'wins winner'],
    ['on the far corner', 240, 0, 'wins winner'],
    ['on the other far corner', 0, 0, 'wins winner'],
    ['long', 120, -1, 'loses out'],
    ['wide', 241, 100, 'loses out'],
    ['wide the other way', -1, 100, 'loses out'],
    ['on its own side', 120, 300, 'loses net'],
    ['on the far edge of the tape', 120, 254, 'loses net'],
    ['just over the tape', 120, 253, 'wins winner'],
    ['on the post', 250, 264, 'loses net'],
  ])('a later shot landing %s', (_, x, y, expected) => {
    const by = (hitters, others) => expected.replace('wins', hitters).replace('loses', others);
    expect(outcome(RETURN, THIRD, ['land', x, y])).toBe(by('servers', 'receivers'));
    expect(outcome(RETURN, ['land', 240 - x, 528 - y])).toBe(by('receivers', 'servers'));
  });

  test('a ball that bounced in wins wherever it lands, and only that ball', () => {
    expect(outcome(['bounce', 60, 90], ['land', 60, -40])).toBe('servers winner');
    expect(outcome(RETURN, THIRD, ['bounce', 60, 20], ['land', 60, -40])).toBe('servers winner');
    expect(outcome(RETURN, ['bounce', 60, 450], THIRD, ['land', 60, -40])).toBe('receivers out');
    expect(outcome(RETURN, THIRD, ['bounce', 60, -5])).toBe('receivers out');
  });

  test("a double bounce is the last hitter's rally, and a kitchen fault is not", () => {
    expect(outcome(RETURN, ['doubleBounce'])).toBe('receivers doubleBounce');
    expect(outcome(RETURN, THIRD, ['doubleBounce'])).toBe('servers doubleBounce');
    expect(outcome(RETURN, THIRD, ['kitchenFault'])).toBe('receivers kitchenFault');
    expect(outcome(RETURN, THIRD, ['hit', 60, 190], ['kitchenFault'])).toBe('servers kitchenFault');
  });

  test('a double tap takes back the hit that its first tap showed', () => {
    const { shots, ending } = play(RETURN, THIRD, ['hit', 60, -20], ['land', 60, -20, { takesBack: 'm2' }]);
    expect(shots.map(({ kind }) => kind)).toEqual(['serve', 'hit', 'hit', 'land']);
    expect(ending).toMatchObject({ winnerTeam: 1 - team, endReason: 'out' });
  });

  test('a return that nobody tapped does not hand the third shot to the receiver', () => {
    expect(outcome(THIRD, ['land', 60, -20])).toBe('receivers out');
  });

  test.runIf(type === 'doubles')('later hits go to the nearer partner unless overridden', () => {
    const { serverPlayer, receiverPlayer } = state;
    expect(play(['hit', 200, 50]).hitter).toBe(receiverPlayer);
    expect(play(RETURN, ['hit', 130, 400]).hitter).toBe(serverPlayer);
    expect(play(RETURN, ['hit', 110, 400]).hitter).toBe(serverPlayer ^ 1);
    expect(play(RETURN, THIRD, ['hit', 40, 170]).hitter).toBe(receiverPlayer);
    expect(play(RETURN, THIRD, ['hit', 200, 10]).hitter).toBe(receiverPlayer ^ 1);
    expect(play(RETURN, [...THIRD, { player: serverPlayer ^ 1 }]).hitter).toBe(serverPlayer ^ 1);
  });
});
