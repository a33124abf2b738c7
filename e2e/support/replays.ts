import { matchKind } from '@pickleball/core/replica/matchKind';
import { expect } from '@playwright/test';

/** Puts a match on a guest's device and opens its summary. */
export async function openStoredMatch(page, match) {
  await page.goto('/manifest.json');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    [
      [`guest/match/${match.id}`, matchKind.pack(match)],
      [`guest/match-summary/${match.id}`, matchKind.summarize(match)],
    ],
  );
  await page.goto(`/match/${match.id}`);
  await expect(page.getByTestId('match-summary')).toBeVisible();
}

/** From Match Summary. */
export async function openReplay(page) {
  await page.getByTestId('open-replay').click();
  await page.getByTestId('replay-ball').waitFor();
}

/** Counted from 1. */
export async function seekRally(page, number) {
  const scrubber = page.getByTestId('scrubber');
  await scrubber.press('Home');
  for (let rally = 1; rally < number; rally++) await scrubber.press('ArrowRight');
  await expect(scrubber).toHaveAttribute('aria-valuenow', String(number));
}

/** From Match Summary, as a member. */
export async function openPublish(page) {
  await page.getByTestId('open-publish').click();
  await expect(page.getByTestId('publish-title')).toBeVisible();
}

/** On the Publish screen. Resolves to the link. */
export async function publishAs(page, title) {
  await page.getByTestId('publish-title').fill(title);
  await page.getByTestId('publish').click();
  return page.getByTestId('replay-link').textContent();
}

export async function openFeed(page) {
  await page.goto('/feed');
  await expect(page.getByTestId(/^feed-(card|empty)$/).first()).toBeVisible();
}
