import fc from 'fast-check';
import { correctionProblem } from '../core/src/scoring/correction';
import { scoreMatch } from '../core/src/scoring/scoreMatch';
import { enterCorrection } from './support/corrections';
import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

const LABELS = ['A1', 'A2', 'B1', 'B2'];
const anyStep = fc.record({
  action: fc.constantFrom(...Array(12).fill('tap'), 'undo', 'undo', 'correct', 'correct', 'rotate', 'reload'),
  player: fc.nat(3),
  a: fc.integer({ min: 4, max: 11 }),
  b: fc.integer({ min: 4, max: 11 }),
});

for (const scoring of ['sideout', 'rally']) {
  test(`random taps, undos, corrections, rotations and reloads agree with the engine in ${scoring} scoring`, async ({
    page,
  }) => {
    const setup = { type: 'doubles', target: 11, bestOf: 3, scoring, firstServingTeam: 0 };
    const log = [];
    await startMatch(page, ['games-3', `scoring-${scoring}`]);
    for (const { action, player, a, b } of fc.sample(anyStep, {
      seed: scoring.length,
      numRuns: 70,
      unbiased: true,
    })) {
      const correction = { kind: 'correction', a, b, serverPlayer: player, serverNumber: 2 };
      if (action === 'tap') {
        await play(page, LABELS[player][0]);
        log.push({ kind: 'rally', winnerTeam: player >> 1 });
      } else if (action === 'undo' && log.pop()) {
        await page.getByTestId('undo').click();
      } else if (action === 'correct' && !correctionProblem(setup, [0, 0], correction)) {
        await enterCorrection(page, a, b, [
          `correct-server-${LABELS[player].toLowerCase()}`,
          ...(scoring === 'sideout' ? ['correct-number-2'] : []),
        ]);
        await page.getByTestId('correct-apply').click();
        log.push(correction);
      } else if (action === 'rotate') {
        const { width, height } = page.viewportSize();
        await page.setViewportSize({ width: height, height: width });
      } else if (action === 'reload') {
        await page.reload();
      }
      if (scoreMatch(setup, log).ending) {
        await page.getByTestId('match-summary').getByTestId('undo').click();
        log.pop();
      }
      const state = scoreMatch(setup, log);
      if (state.betweenGames) {
        await expect(page.getByTestId('call')).toHaveText(state.call);
        if (await page.getByTestId('game-result').isVisible()) await page.getByTestId('next-game').click();
      }
      await expectServe(page, state.call, LABELS[state.serverPlayer], state.serveSide);
      await expect(page.getByTestId(/^score-[ab]$/)).toHaveText(
        (state.firstEndTeam ? state.points.toReversed() : state.points).map(String),
      );
    }
  });
}
