import { chooseFromMenu } from './scoreboard';

/** Fills the correction sheet without saving it. Choices are its test ids. */
export async function enterCorrection(page, a, b, choices = []) {
  await chooseFromMenu(page, 'open-correct');
  for (const choice of choices) await page.getByTestId(choice).click();
  await page.getByTestId('correct-a').fill(String(a));
  await page.getByTestId('correct-b').fill(String(b));
}

/** Types final scores such as "11-7 9-11" into New Match, and saves them. */
export async function enterResult(page, choices, names, scores) {
  await page.goto('/match/new');
  for (const choice of choices) await page.getByTestId(choice).click();
  for (const [label, name] of Object.entries(names)) await page.getByTestId(`player-${label}`).fill(name);
  await page.getByTestId('enter-result').click();
  for (const [game, score] of scores.split(' ').entries())
    for (const [team, points] of score.split('-').entries())
      await page.getByTestId(`final-${game + 1}-${'ab'[team]}`).fill(points);
  await page.getByTestId('save-result').click();
}
