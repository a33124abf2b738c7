import { makePartners } from '../server/src/partners/testing/partners';
import { createPlan, planFields } from '../server/src/plans/testing/plans';
import { expectAccessible } from './support/accessibility';
import { expect, signIn, signOut, test } from './support/members';
import { fillPlan, openNewPlan, openPlan, openPlans, savePlan } from './support/plans';

test.use({ timezoneId: 'America/New_York' });

const evening = (day) => Date.parse(`2031-03-0${day}T18:00:00-05:00`);

/** Holds up the next request to `url`. The function returned lets it go, and resolves when it is answered. */
async function holdRequest(page, url) {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route(url, hold, { times: 1 });
  return async () => {
    const route = await held;
    await route.continue();
    await route.request().response();
  };
}

test('three invitations all show, and a move, a cancellation and a removal mark the tab until seen', async ({
  page,
  server,
}) => {
  const id = (name) => page.getByTestId(name);
  const [owner, ana] = [await server.signIn('Zoe'), await server.signIn('Ana')];
  const plans = [];
  for (const day of [3, 2, 1])
    plans.unshift(await createPlan(owner, [ana], { title: `Day ${day}`, startsAt: evening(day) }));
  await signIn(page, ana);
  await expect(id('toast')).toHaveText(/Day 1[^]*Day 2[^]*Day 3/);
  await id('tab-plans').click();
  await expect(id('plan-card').first()).toContainText('Organized by Zoe');
  const unseen = async () => (await ana.get('/api/notifications?show=unseen')).body;
  await expect.poll(unseen).toEqual([]);

  await owner.put(
    `/api/plans/${plans[0].id}`,
    planFields({ title: 'Day 1', startsAt: evening(4), inviteeIds: [ana.id] }),
  );
  await owner.post(`/api/plans/${plans[1].id}/cancel`);
  await owner.put(`/api/plans/${plans[2].id}`, plans[2]);
  await page.goto('/');
  await expect(id('toast')).toHaveText(
    /cancelled\sDay 2[^]*taken off a plan\sDay 3[^]*changed\sDay 1 · Tue, Mar 4/,
  );
  await page.reload();
  await expect(id('news-mark')).toBeVisible();
  await id('tab-plans').click();
  await expect(id('plan-news')).toHaveText([/cancelled/, /taken off/, /changed/]);
  await expect(id('news-mark').or(id('toast'))).toBeHidden();
  await expectAccessible(page);
  await expect.poll(unseen).toEqual([]);

  await owner.delete('/api/me');
  await openPlan(page, plans[0].id);
  await expect(id('plan-cancelled')).toBeVisible();
  await expect(id('plan-details')).toContainText('The organizer deleted their account');
});

test('an answer counts only for the time on show, and the last of two quick ones stands', async ({
  page,
  server,
}) => {
  const id = (name) => page.getByTestId(name);
  const [owner, ana] = [await server.signIn('Zoe'), await signIn(page, 'Ana')];
  const plan = await createPlan(owner, [ana], { startsAt: evening(1) });
  const url = `/api/plans/${plan.id}`;
  const saved = async () => (await owner.get(url)).body.people[1].status;
  await openPlan(page, plan.id);
  await expect.poll(async () => (await ana.get('/api/notifications?show=unseen')).body).toEqual([]);
  await owner.put(url, planFields({ startsAt: evening(2), inviteeIds: [ana.id] }));
  await id('answer-attending').click();
  await expect(id('toast')).toContainText('your answer was not saved');
  await expect(id('plan-when')).toContainText('Mar 2');
  expect(await saved()).toBe('invited');

  const release = await holdRequest(page, '**/answer');
  await id('answer-attending').click();
  await id('answer-declined').click();
  await expect.poll(saved).toBe('declined');
  await release();
  expect(await saved()).toBe('declined');
  await expect(id('answer-declined')).toBeChecked();

  await ana.put(`${url}/answer`, { status: 'attending' });
  await id('answer-maybe').click();
  await expect.poll(saved).toBe('maybe');
});

test("an open editor keeps another device's edit, and the organiser sees who confirmed", async ({
  page,
  server,
}) => {
  const id = (name) => page.getByTestId(name);
  const [owner, ana, bo] = [await signIn(page, 'Zoe'), await server.signIn('Ana'), await server.signIn('Bo')];
  const plan = await createPlan(owner, [ana]);
  const attend = (member) => member.put(`/api/plans/${plan.id}/answer`, { status: 'attending' });
  await page.goto(`/plan/${plan.id}/edit`);
  await fillPlan(page, { start: '2031-03-04T18:00' });
  await makePartners(owner, bo);
  await expect(id('invitee')).toHaveText([/Ana/, /Bo/]);
  await owner.put(`/api/plans/${plan.id}`, { ...plan, placeText: 'Hall', inviteeIds: [ana.id, bo.id] });
  await attend(ana);

  await id('save-plan').click();
  await expect(id('plan-not-saved')).toContainText('has those edits and yours');
  await expect(id('plan-place')).toHaveValue('Hall');
  await savePlan(page);
  await expect(id('plan-details')).toContainText(/Mar 4.*Hall/);
  await expect(id('plan-unconfirmed')).toBeVisible();

  await page.goto('/');
  await attend(bo);
  const release = await holdRequest(page, `**/api/plans/${plan.id}`);
  await page.goto(`/session/new?planId=${plan.id}`);
  await expect(id('checking-answers')).toBeVisible();
  await release();
  await expect(id('attendee')).toHaveText(['Ana', 'Bo']);
  await expect(id('checking-answers')).toBeHidden();
  await openPlan(page, plan.id);
  await expect(id('plan-person')).toHaveText([
    /Zoe/,
    /Ana.*Answered before the change/,
    /Bo.*Confirmed since/,
  ]);
});

test('a roster changed by hand takes in the answers that arrive later', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name);
  const [owner, ana, bo] = [await signIn(page, 'Zoe'), await server.signIn('Ana'), await server.signIn('Bo')];
  const plan = await createPlan(owner, [ana, bo]);
  const answer = (member, status) => member.put(`/api/plans/${plan.id}/answer`, { status });
  await answer(ana, 'attending');
  await openPlan(page, plan.id);
  await page.goto('/');
  await answer(ana, 'declined');
  await answer(bo, 'attending');

  const release = await holdRequest(page, `**/api/plans/${plan.id}`);
  await page.goto(`/session/new?planId=${plan.id}`);
  await id('player-name').fill('Walk-in');
  await id('add-player').click();
  await expect(id('attendee')).toHaveText(['Ana', 'Walk-in']);
  await release();
  await expect(id('attendee')).toHaveText(['Walk-in', 'Bo']);

  await id('remove-attendee').last().click();
  await answer(owner, 'attending');
  await page.reload();
  await expect(id('attendee')).toHaveText(['Walk-in', 'Zoe']);
});

test('long lists open with their first rows, and Invite all reaches the rest', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name).filter({ visible: true });
  const owner = await signIn(page, 'Zoe');
  for (let count = 0; count < 41; count++) await makePartners(owner, await server.signIn(`Player ${count}`));
  for (let count = 0; count < 13; count++) await createPlan(owner, []);
  await page.goto('/plans');
  await expect(id('plan-card')).toHaveCount(12);
  await id('show-more').click();
  await expect(id('plan-card')).toHaveCount(13);

  await page.goto('/plan/new');
  await expect(id('invitee')).toHaveCount(40);
  await fillPlan(page, { title: 'Club night', start: '2031-03-04T18:00' });
  await id('invite-all').click();
  await savePlan(page);
  await expect(id('plan-person')).toHaveCount(42);
});

test('a past date is questioned, and all partners are invited again a week on', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name).filter({ visible: true });
  const owner = await signIn(page, 'Zoe');
  for (const name of ['Ana', 'Bo']) await makePartners(owner, await server.signIn(name));
  await page.goto('/plan/new');
  await fillPlan(page, { title: 'Club night', start: '2021-03-04T18:00' });
  await id('invite-all').click();
  await id('save-plan').click();
  await expect(page.getByRole('dialog')).toContainText('has passed');
  await id('dialog-cancel').click();
  await fillPlan(page, { start: '2031-03-04T18:00' });
  await savePlan(page);
  for (const day of [11, 18]) {
    await id('plan-again').click();
    await savePlan(page);
    await expect(id('plan-when')).toContainText(`Mar ${day}, 2031 6:00 PM`);
  }
  expect((await owner.get('/api/plans')).body.map(({ people }) => people.length)).toEqual([3, 3, 3]);
});

test('a draft survives a reload, for its owner alone, until it is saved or discarded', async ({ page }) => {
  const id = (name) => page.getByTestId(name).filter({ visible: true });
  page.on('dialog', (dialog) => dialog.accept());
  await signIn(page, 'Zoe');
  await page.goto('/plan/new');
  await fillPlan(page, { title: 'Half done', start: '2031-03-04T18:00' });
  await page.reload();
  await expect(id('plan-title')).toHaveValue('Half done');
  await expect(id('plan-end')).toHaveValue('2031-03-04T20:00');

  await page.route('**/api/plans/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await id('save-plan').click();
  await expect(id('plan-not-saved')).toBeVisible();
  await openPlans(page);
  await expect(id('plan-card')).toContainText('Half done');
  await openNewPlan(page);
  await expect(id('plan-title')).toHaveValue('');

  await id('plan-title').pressSequentially('Second thoughts');
  await expect(id('plan-title')).toHaveValue('Second thoughts');
  await id('back').click();
  await id('dialog-confirm').click();
  await openNewPlan(page);
  await expect(id('plan-title')).toHaveValue('');

  await fillPlan(page, { title: 'Private' });
  await signOut(page);
  await signIn(page, 'Next');
  await page.goto('/plan/new');
  await expect(id('plan-title')).toHaveValue('');
});

test('a plan or a profile that is on its way offers no Discard', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  async function expectStillSending() {
    await expect(page.getByText('Still sending')).toBeInViewport();
    await expect(id('dialog-confirm')).toBeHidden();
  }
  const plan = await createPlan(await signIn(page), [], { startsAt: evening(1) });
  await openPlan(page, plan.id);
  await id('edit-plan').click();
  await id('plan-title').fill('Drills');
  const sendPlan = await holdRequest(page, `/api/plans/${plan.id}`);
  await id('save-plan').click();
  await id('plan-editor').getByTestId('back').click();
  await expectStillSending();
  await sendPlan();
  await expect(id('plan-editor')).toBeHidden();
  await expect(page.getByText('Still sending')).not.toBeInViewport();

  await page.goto('/me');
  await id('edit-profile').click();
  await id('profile-name').fill('Aya');
  const sendProfile = await holdRequest(page, '/api/me');
  await id('save-profile').click();
  await id('close-sheet').click();
  await expectStillSending();
  await sendProfile();
  await expect(id('my-name')).toHaveText('Aya');
  await expect(id('dialog-confirm')).toBeHidden();
});
