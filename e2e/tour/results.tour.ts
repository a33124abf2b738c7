import { enterResult } from '../support/corrections';
import { expect } from '../support/members';
import { tour } from './tour';

tour('typed results', async ({ page, shoot }) => {
  await enterResult(page, ['games-3'], { a1: 'Mika', b1: 'Somchai' }, '11-7 10-12 13-10');
  await expect(page.getByTestId('result-problem')).toBeVisible();
  await shoot('enter-result');
  await page.getByTestId('final-3-a-minus').click();
  await page.getByTestId('save-result').click();
  await expect(page.getByTestId('new-partners')).toBeVisible();
  await shoot('summary-typed');
  await page.reload();
  await page.getByTestId('undo').click();
  await shoot('reopen-match');
});
