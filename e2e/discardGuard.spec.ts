import { expect, test } from './support/fixtures';

test('Back asks before dropping a draft on a form that was opened by its link', async ({ page }) => {
  await page.goto('/session/new');
  await page.getByRole('textbox').first().fill('Aiko');
  await page.getByTestId('back').click();
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Aiko');

  await page.getByTestId('back').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page).toHaveURL('/sessions');
});
