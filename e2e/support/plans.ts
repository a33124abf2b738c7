import { expect } from '@playwright/test';

/** As a member. */
export async function openPlans(page) {
  await page.goto('/plans');
  await expect(page.getByTestId('new-plan')).toBeVisible();
}

/** From the Plans tab. */
export async function openNewPlan(page) {
  await page.getByTestId('new-plan').click();
  await expect(page.getByTestId('plan-editor')).toBeVisible();
}

/** Fills any of the editor's `title`, `start`, `end`, `place` and `note`. Times are like `2031-05-04T18:00`. */
export async function fillPlan(page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await page.getByTestId(`plan-${name}`).fill(text);
}

/** Resolves to the plan's id once its screen is open. */
export async function savePlan(page) {
  await page.getByTestId('save-plan').click();
  await expect(page).toHaveURL(/\/plan\/[\da-f-]{36}$/);
  await expect(page.getByTestId('plan-screen').last()).toBeVisible();
  return page.url().split('/').at(-1);
}

export async function openPlan(page, id: string) {
  await page.goto(`/plan/${id}`);
  await expect(page.getByTestId('plan-screen')).toBeVisible();
}

/** From Session Setup. */
export async function openPlanPicker(page) {
  await page.getByTestId('from-plan').click();
  await expect(page.getByTestId('plan-picker')).toBeVisible();
}
