import { expect } from '@playwright/test';
import { newMatch, syncRequest, uploadOf } from '../../server/src/replica/testing/records';
import { expectOk } from '../../server/testing/client';

/** The app syncs when it comes back into sight. Tests use that to skip the wait for its poll. */
export function bringToFront(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** The cards in sight, each as `local`, `pending`, `synced` or `refused`, and `copy` once more for a conflict copy. */
export async function expectSyncStates(page, states: string[]) {
  const shown = page.getByTestId(/^sync-(local|pending|synced|refused|copy)$/).filter({ visible: true });
  await expect
    .poll(() => shown.evaluateAll((all) => all.map(({ dataset }) => dataset.testid.slice(5)).sort()))
    .toEqual(states.toSorted());
}

/** Gives the member a match and its conflict copy, and shows them in Match history. */
export async function openHistoryWithConflict(page, member) {
  const match = newMatch({ updatedAt: Date.now() - 60_000 });
  for (const winnerTeam of [0, 1] as const) {
    const log = Array(3).fill({ kind: 'rally', winnerTeam });
    const upload = uploadOf({ ...match, log, updatedAt: match.updatedAt + winnerTeam });
    expectOk(await member.post('/api/sync', syncRequest([upload])));
  }
  await page.goto('/match');
  await expect(page.getByTestId('sync-copy')).toBeVisible();
}
