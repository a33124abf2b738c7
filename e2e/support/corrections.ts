import { chooseFromMenu } from './scoreboard';

/** Fills the correction sheet without saving it. Choices are its test ids. */
export async function enterCorrection(page, a, b, choices = []) {
  await chooseFromMenu(page, 'open-correct');
  for (const choice of choices) await page.getByTestId(choice).click();
  await page.getByTestId('correct-a').fill(String(a));
  await page.getByTestId('correct-b').fill(String(b));
}
