import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { scoreMatch } from './scoreMatch';
import { anyRally, anySetup, DOUBLES, rallies } from './testing/fixtures';

const play = (winners, setup = {}) => scoreMatch({ ...DOUBLES, ...setup }, rallies(winners));
const GAME_TO_A = 'A'.repeat(11);
const GAME_TO_B = 'B'.repeat(11);

test.each([
  ['', '0-0-2', 0, 'R', 2],
  ['A', '1-0-2', 0, 'L', 3],
  ['AB', '0-1-1', 2, 'R', 1],
  ['ABA', '0-1-2', 3, 'L', 0],
  ['ABAA', '1-0-1', 1, 'R', 2],
])('side-out doubles after "%s" is %s', (winners, call, serverPlayer, serveSide, receiverPlayer) => {
  expect(play(winners)).toMatchObject({ call, serverPlayer, serveSide, receiverPlayer });
});

test('rally doubles adds the point, then the player on the right serves', () => {
  expect(play('B', { scoring: 'rally' })).toMatchObject({
    call: '1-0',
    serverPlayer: 3,
    serveSide: 'R',
    receiverPlayer: 0,
  });
});

test('in rally scoring the receivers can win the last point', () => {
  expect(play('A'.repeat(10) + 'BA', { scoring: 'rally' }).winner).toBe(0);
});

test('a game needs a lead of two and has no cap', () => {
  expect(play('AB'.repeat(40) + 'A', { scoring: 'rally' }).winner).toBeNull();
  expect(play('AB'.repeat(40) + 'AA', { scoring: 'rally' }).games).toEqual([
    { a: 42, b: 40, endsSwitched: true },
  ]);
});

describe('ends and first service', () => {
  test('game 1 of three has no midpoint switch', () => {
    expect(play('AAAAAA', { bestOf: 3 })).toMatchObject({ justSwitchedEnds: false, firstEndTeam: 0 });
  });

  test('first service goes A, B, A whoever won, and the ends change', () => {
    expect(play(GAME_TO_A, { bestOf: 3 })).toMatchObject({
      call: '0-0-2',
      serverPlayer: 2,
      firstEndTeam: 1,
      betweenGames: true,
    });
    expect(play('B' + GAME_TO_B, { bestOf: 3 }).serverPlayer).toBe(2);
    expect(play(GAME_TO_A + GAME_TO_B, { bestOf: 3 })).toMatchObject({
      serverPlayer: 0,
      firstEndTeam: 0,
      gamesWon: [1, 1],
    });
  });

  test('a lineup applies before a game and not during one', () => {
    const lineup = { kind: 'lineup', startingServers: [1, 1], firstServingTeam: 1, firstEndTeam: 1 };
    expect(scoreMatch(DOUBLES, [lineup])).toMatchObject({
      serverPlayer: 3,
      receiverPlayer: 1,
      serveSide: 'R',
      firstEndTeam: 1,
    });
    expect(scoreMatch(DOUBLES, [...rallies('B'), lineup])).toEqual(play('B'));
  });
});

test('only the servers have game point in side-out scoring', () => {
  expect(play('A'.repeat(10))).toMatchObject({ gamePointTeam: 0, isMatchPoint: true });
  expect(play('A'.repeat(10) + 'B').gamePointTeam).toBeNull();
  expect(play('A'.repeat(10) + 'B', { scoring: 'rally', bestOf: 3 })).toMatchObject({
    gamePointTeam: 0,
    isMatchPoint: false,
  });
});

test('time-outs are counted per team and game, and can be cancelled', () => {
  const timeout = () => ({ kind: 'timeout', team: 1 });
  expect(scoreMatch(DOUBLES, [timeout(), timeout(), timeout()]).timeoutsLeft).toEqual([2, 0]);
  expect(scoreMatch({ ...DOUBLES, target: 21 }, [timeout()]).timeoutsLeft).toEqual([3, 2]);
  expect(scoreMatch({ ...DOUBLES, bestOf: 3 }, [timeout(), ...rallies(GAME_TO_A)]).timeoutsLeft).toEqual([
    2, 2,
  ]);
});

test('a retirement gives the match to the other team, and an abandoned match to nobody', () => {
  expect(scoreMatch(DOUBLES, [...rallies('AAA'), { kind: 'earlyEnd', retiringTeam: 0 }])).toMatchObject({
    winner: 1,
    ending: 'retired',
    gamesWon: [0, 0],
  });
  expect(scoreMatch(DOUBLES, [{ kind: 'earlyEnd', retiringTeam: null }])).toMatchObject({
    winner: null,
    ending: 'abandoned',
  });
});

describe('properties', () => {
  const seeded = { seed: 2027, numRuns: 300 };

  test('mirrored teams give mirrored results', () => {
    fc.assert(
      fc.property(anySetup, fc.array(anyRally, { maxLength: 200, size: 'max' }), (setup, log) => {
        const state = scoreMatch(setup, log);
        const size = setup.type === 'doubles' ? 4 : 2;
        const mirrored = scoreMatch(
          { ...setup, firstServingTeam: 1 - setup.firstServingTeam },
          log.map((rally) => ({ ...rally, winnerTeam: 1 - rally.winnerTeam })),
        );
        expect(mirrored).toMatchObject({
          call: state.call,
          serveSide: state.serveSide,
          serverPlayer: (state.serverPlayer + size / 2) % size,
          receiverPlayer: (state.receiverPlayer + size / 2) % size,
          games: state.games.map((game) => ({ ...game, a: game.b, b: game.a })),
          winner: state.winner === null ? null : 1 - state.winner,
        });
      }),
      seeded,
    );
  });
});
