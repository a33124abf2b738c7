import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchStats } from '../analysis/matchStats';
import { replayRallies } from '../replays/rallies';
import { openSnapshot, resultOf, scoreLine, snapshotOf } from '../replays/snapshot';
import { isFinalScore } from './format';
import { summarizeMatch } from './match';
import { retiredTeam } from './result';
import { scoreMatch } from './scoreMatch';
import { anyAmendedMatch, BEST_OF_THREE, correction, DOUBLES, rallies } from './testing/fixtures';
import { isRallyStep, timeline } from './timeline';

const GAME_11_5 = rallies('B'.repeat(6) + 'A'.repeat(13));
const text = ({ a, b }) => `${a}-${b}`;
const keyPoints = (stats) => stats.keyPoints.map(({ kind, team, score }) => `${kind} ${team} ${text(score)}`);
const inGameTwo = (a, b) => correction(0, 0, 2, 2, { earlierGames: [{ a, b }] });

test.each([
  [11, 7, 19],
  [11, 3, 17],
  [13, 11, 19],
])('game 1 corrected from 11-5 to %i-%i reads so in the chart, key points and log', (a, b, rallyCount) => {
  const log = [...GAME_11_5, inGameTwo(a, b)];
  const stats = matchStats(BEST_OF_THREE, log);
  expect(stats.flow.map(({ points }) => points.at(-1))).toEqual([{ rally: rallyCount, a, b }]);
  expect(keyPoints(stats).at(-1)).toBe(`gamePointWon 0 ${a}-${b}`);
  expect(timeline(BEST_OF_THREE, log).at(-1)).toMatchObject({ gameIndex: 0, score: { a, b } });
});

test('going back into game 1 leaves one game point won, and nothing of game 2', () => {
  const back = correction(9, 10, 2, 1, { earlierGames: [] });
  const stats = matchStats(BEST_OF_THREE, [...GAME_11_5, ...rallies('BBB'), back, ...rallies('B')]);
  expect(keyPoints(stats).filter((point) => point.includes('Won'))).toEqual(['gamePointWon 1 9-11']);
  expect(stats.flow).toHaveLength(1);
});

test('five mistaken points corrected to 0-5 count nowhere', () => {
  const log = [...rallies('AAAAA'), correction(0, 5, 2, 2), ...rallies('B')];
  const { longestRun, serve } = matchStats(DOUBLES, log);
  expect([longestRun, serve[0].played, replayRallies(DOUBLES, log).length]).toEqual([[0, 1], 0, 1]);
});

test('one point taken off keeps the rallies played since, with everyone where they stood', () => {
  const played = rallies('AAABBBBBB');
  const steps = timeline(DOUBLES, [...played, correction(2, 5, 2, 1)]).filter(isRallyStep);
  expect(steps.map(({ score }) => text(score)).join(' ')).toBe('1-0 2-0 2-0 2-1 2-2 2-3 2-4 2-5');
  expect(steps.at(-1).before.rightPlayers).toEqual(timeline(DOUBLES, played).at(-1).before.rightPlayers);
});

test('going back to an earlier serve overrules a side-out too', () => {
  expect(matchStats(DOUBLES, [...rallies('AAB'), correction(2, 0, 0, 2)]).serve[0]).toEqual({
    won: 2,
    played: 2,
  });
});

test('a typed result has no statistics', () => {
  expect(matchStats(DOUBLES, [{ kind: 'result', games: [{ a: 11, b: 7 }], at: 5 }])).toMatchObject({
    flow: [],
    keyPoints: [],
    comebacks: [],
    durationMs: null,
  });
});

test('the chart, key points, runs, log, replay, lists and shared score all agree with the result', () => {
  fc.assert(
    fc.property(anyAmendedMatch, (match) => {
      const { setup, log } = match;
      const { games, winner, ending } = scoreMatch(setup, log);
      const steps = timeline(setup, log);
      const stats = matchStats(setup, log);
      const published = openSnapshot(JSON.parse(JSON.stringify(snapshotOf(match))));
      const told = (list) =>
        list.map(({ gameIndex, before, score }) => [gameIndex, before.call, text(score)].join());

      expect(scoreLine(summarizeMatch(match).games)).toBe(scoreLine(games));
      expect(scoreLine(resultOf(published).games)).toBe(scoreLine(games));
      expect(retiredTeam(resultOf(published))).toBe(ending === 'retired' ? 1 - winner : null);
      expect(told(replayRallies(setup, published.log))).toEqual(told(steps.filter(isRallyStep)));
      expect(replayRallies(setup, log).at(-1)?.next.games ?? games).toEqual(games);
      expect(stats.serve[0].played + stats.serve[1].played).toBe(steps.filter(isRallyStep).length);

      const longestRun = [0, 0];
      games.forEach((game, gameIndex) => {
        const inGame = (list) => list.filter((item) => item.gameIndex === gameIndex);
        let points = [0, 0];
        let run = [0, 0];
        for (const { event, before, score } of inGame(steps)) {
          expect(scoreLine(before.games)).toBe(
            scoreLine([...games.slice(0, gameIndex), { a: points[0], b: points[1] }]),
          );
          const gains = [score.a - points[0], score.b - points[1]];
          expect(Math.min(...gains)).toBeGreaterThanOrEqual(0);
          if (gains[0] + gains[1] > 0)
            run = run.map((length, team) => (team === event.winnerTeam ? length + gains[team] : 0));
          run.forEach((length, team) => (longestRun[team] = Math.max(longestRun[team], length)));
          points = [score.a, score.b];
        }
        expect(points).toEqual([game.a, game.b]);

        const rally = inGame(steps).filter(isRallyStep).length;
        expect(inGame(stats.flow).map((flow) => flow.points.at(-1))).toEqual(
          rally ? [{ rally, a: game.a, b: game.b }] : [],
        );

        const gameWinner = isFinalScore(setup.target, game.a, game.b) ? Number(game.b > game.a) : null;
        const kind = ending === 'played' && gameIndex === games.length - 1 ? 'matchPointWon' : 'gamePointWon';
        const wasTapped = gameWinner !== null && isRallyStep(inGame(steps).at(-1));
        expect(
          keyPoints({ keyPoints: inGame(stats.keyPoints) }).filter((point) => point.includes('Won')),
        ).toEqual(wasTapped ? [`${kind} ${gameWinner} ${text(game)}`] : []);
        for (const { team } of inGame(stats.comebacks)) expect(team).toBe(gameWinner);
      });
      expect(stats.longestRun).toEqual(longestRun);
    }),
    { seed: 12, numRuns: 300 },
  );
});
