import { plainPicture } from '../../server/testing/client';
import { askToDeleteAccount, chooseAvatar, openProfileSheet, openSignIn } from '../support/account';
import { completeSignIn, expect, expireToken } from '../support/members';
import { play, startMatch } from '../support/scoreboard';
import { openHistoryWithConflict } from '../support/sync';
import { tour } from './tour';

tour('sign-in, Me and history', async ({ page, shoot }) => {
  const press = (testId: string) => page.getByTestId(testId).click();
  async function shootWhenShown(testId: string, screen: string) {
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await shoot(screen);
  }

  await page.goto('/me');
  await shootWhenShown('open-sign-in', 'me-guest');
  await press('open-history');
  await shootWhenShown('history', 'history-empty');
  await page.route('**/api/config', (route) => route.abort());
  await page.goto('/sign-in');
  await shootWhenShown('query-error', 'sign-in-offline');
  await page.unroute('**/api/config');
  await openSignIn(page);
  await shoot('sign-in');

  const member = await completeSignIn(page, 'Maximiliane Wolkenstein-Sato');
  await shootWhenShown('my-name', 'me-member');
  await press('open-language');
  await shootWhenShown('language-ja', 'me-language');
  await page.keyboard.press('Escape');
  await press('sign-out');
  await shootWhenShown('dialog-confirm', 'me-sign-out');
  await press('dialog-cancel');
  await askToDeleteAccount(page);
  await shoot('me-delete');
  await press('dialog-cancel');
  await openProfileSheet(page);
  await chooseAvatar(page, await plainPicture().jpeg().toBuffer());
  await page.route('**/media', (route) => route.abort());
  await press('save-profile');
  await shootWhenShown('profile-error', 'me-profile');
  await page.unroute('**/media');
  await press('save-profile');
  await expect(page.getByTestId('profile-sheet')).toHaveCount(0);

  await openHistoryWithConflict(page, member);
  await expireToken(page);
  await startMatch(page, [], { a1: 'Aki', a2: 'Ben', b1: 'Cho', b2: 'Dao' });
  await play(page, 'AAB');
  await page.goto('/match');
  await shootWhenShown('sync-paused', 'history');
  await page.getByTestId('delete-match').first().click();
  await shootWhenShown('dialog-confirm', 'history-delete');
  await page.goto('/me');
  await shootWhenShown('sign-in-expired', 'me-expired');
});

tour('keeping a guest’s matches', async ({ page, shoot }) => {
  await page.addInitScript('navigator.standalone = false');
  await startMatch(page);
  await page.goto('/');
  await page.getByTestId('safari-advice').click();
  await expect(page.getByTestId('keep-export')).toBeVisible();
  await shoot('keep-matches');
});
