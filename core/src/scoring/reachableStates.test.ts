import { expect, test } from 'vitest';
import { correctionProblem } from './correction';
import { scoreMatch } from './scoreMatch';
import { FORMATS } from './testing/fixtures';

const PAST_TARGET = 3;

/** Visits each distinct state once, with both rallies that can follow it. */
function walk(setup, visit) {
  const seen = new Set();
  const queue = [{ log: [], state: scoreMatch(setup, []) }];
  for (const { log, state } of queue) {
    for (const winnerTeam of [0, 1]) {
      const nextLog = [...log, { kind: 'rally', winnerTeam }];
      const next = scoreMatch(setup, nextLog);
      visit(state, winnerTeam, next);
      const key = [next.gamesWon, next.call, next.serverPlayer].join();
      if (next.ending || seen.has(key) || Math.max(...next.points) > setup.target + PAST_TARGET) continue;
      seen.add(key);
      queue.push({ log: nextLog, state: next });
    }
  }
  return queue.map(({ state }) => state);
}

/** The rules as players apply them on court, by walking between boxes and with no parity shortcut. */
function expectedAfter(setup, state, winner) {
  const points = [...state.points];
  const right = [...state.rightPlayers];
  const doubles = setup.type === 'doubles';
  let { serverPlayer, serverNumber, servingTeam } = state;
  if (winner === servingTeam || setup.scoring === 'rally') {
    points[winner] += 1;
    if (doubles) right[winner] ^= 1;
  }
  if (winner !== servingTeam && serverNumber === 1) {
    [serverPlayer, serverNumber] = [serverPlayer ^ 1, 2];
  } else if (winner !== servingTeam) {
    [servingTeam, serverPlayer, serverNumber] = [winner, right[winner], serverNumber && 1];
  }
  const onRight = doubles ? right[servingTeam] === serverPlayer : points[servingTeam] % 2 === 0;
  const receiverPlayer = right[1 - servingTeam] ^ (doubles && !onRight ? 1 : 0);
  const call = [points[servingTeam], points[1 - servingTeam], serverNumber]
    .filter((part) => part !== null)
    .join('-');
  return { points, serve: [call, serverPlayer, onRight ? 'R' : 'L', receiverPlayer].join() };
}

test.each(FORMATS)('every state of $type, $scoring, to $target, best of $bestOf', (setup) => {
  const midpoint = { 11: 6, 15: 8, 21: 11 }[setup.target];
  const states = walk(setup, (state, winner, next) => {
    const { points, serve } = expectedAfter(setup, state, winner);
    const gameEnds = points[winner] >= setup.target && points[winner] - points[1 - winner] >= 2;
    const matchEnds = gameEnds && (setup.bestOf === 1 || state.gamesWon[winner] === 1);
    const switches =
      state.games.length === setup.bestOf &&
      Math.max(...state.points) < midpoint &&
      points[winner] === midpoint;
    const nextGame = gameEnds && !matchEnds;
    const opener = state.games.length % 2;
    const opening =
      setup.type === 'doubles'
        ? [setup.scoring === 'sideout' ? '0-0-2' : '0-0', opener * 2, 'R', 2 - opener * 2]
        : ['0-0', opener, 'R', 1 - opener];

    const actual = [
      next.call,
      next.serverPlayer,
      next.serveSide,
      next.receiverPlayer,
      next.winner,
      next.justSwitchedEnds,
      next.firstEndTeam !== state.firstEndTeam,
      state.gamePointTeam === winner,
    ];
    expect(actual.join()).toBe(
      [
        nextGame ? opening : serve,
        matchEnds ? winner : null,
        switches,
        switches || nextGame,
        gameEnds,
      ].join(),
    );
  });
  expect(states.length).toBeGreaterThan(setup.target ** 2);
});

test.each(FORMATS.filter(({ bestOf }) => bestOf === 1))(
  'corrections accept exactly the reachable states of $type, $scoring, to $target',
  (setup) => {
    const reachable = [0, 1]
      .flatMap((firstServingTeam) => walk({ ...setup, firstServingTeam }, () => {}))
      .map((state) => [state.points, state.serverPlayer, state.serverNumber ?? 1].join());
    const accepted = [];
    for (let a = 0; a <= setup.target + PAST_TARGET; a++)
      for (let b = 0; b <= setup.target + PAST_TARGET; b++)
        for (const serverPlayer of [0, 1, 2, 3])
          for (const serverNumber of setup.type === 'doubles' && setup.scoring === 'sideout' ? [1, 2] : [1])
            if (!correctionProblem(setup, [0, 0], { kind: 'correction', a, b, serverPlayer, serverNumber }))
              accepted.push([a, b, serverPlayer, serverNumber].join());
    expect(accepted.sort()).toEqual([...new Set(reachable)].sort());
  },
);
