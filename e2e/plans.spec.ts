import fs from 'node:fs/promises';
import ICAL from 'ical.js';
import { makePartners } from '../server/src/partners/testing/partners';
import { createPlan } from '../server/src/plans/testing/plans';
import { expectAccessible } from './support/accessibility';
import { chooseVenue, findVenue, importVenues } from './support/map';
import { completeSignIn, expect, signIn, signOut, test } from './support/members';
import { fillPlan, openNewPlan, openPlan, openPlanPicker, openPlans, savePlan } from './support/plans';
import { storedItems } from './support/storage';

test.use({ timezoneId: 'America/New_York' });

/** A plan whose invitees have answered, given as `[name, status]`. */
async function answeredPlan(server, owner, answers, fields = {}) {
  const invitees = [];
  for (const [name] of answers) invitees.push(await server.signIn(name));
  const plan = await createPlan(owner, invitees, fields);
  for (const [index, [, status]] of answers.entries())
    if (status) await invitees[index].put(`/api/plans/${plan.id}/answer`, { status });
  return { ...plan, invitees };
}

const attending = (...names) => names.map((name) => [name, 'attending']);

async function downloadEvent(page) {
  const download = page.waitForEvent('download');
  await page.getByTestId('add-to-calendar').click();
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
  const text = await fs.readFile(await (await download).path(), 'utf8');
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent');
  expect(events).toHaveLength(1);
  const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(events[0]);
  return { uid, sequence, summary, location, description, times: [startDate, endDate].map(String) };
}

test('acceptance 11: a session from a plan holds exactly the five attending', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name);
  const plan = await answeredPlan(
    server,
    await signIn(page, 'Zoe'),
    [...attending('Ana', 'Bo', 'Cy', 'Ken', 'Ken'), ['Di', 'maybe'], ['Ed', 'declined'], ['Flo']],
    { placeText: 'Riverside courts' },
  );
  await id('tab-plans').click();
  await expect(id('plan-card')).toContainText('5 attending');
  await id('plan-card').click();
  await expect(id('plan-person').first()).toContainText(/Zoe.*No answer yet/);
  await expectAccessible(page);

  await id('start-plan-session').click();
  await expect(id('attendee')).toHaveText(['Ana', 'Bo', 'Cy', 'Ken', 'Ken (2)']);
  await expect(id('partner-name')).toHaveText([/Zoe/, /Di/, /Ed/, /Flo/]);
  await id('start-session').click();
  await expect(page).toHaveURL(/\/session\/[\da-f-]{36}/);

  const storedSession = async () =>
    Object.entries(await storedItems(page))
      .filter(([key]) => key.endsWith(new URL(page.url()).pathname))
      .map(([, value]) => JSON.parse(value))
      .find(({ roster }) => roster);
  await expect.poll(storedSession).toMatchObject({
    planId: plan.id,
    roster: plan.invitees.slice(0, 5).map(({ user }) => ({ name: user.displayName, userId: user.id })),
  });
});

test('acceptance 12: the calendar gets the title, time and place', async ({ page, context }) => {
  const title = 'Drills; dinks, \\n & <b>練習</b> 🏓';
  const place = 'Gym 2, 1 Main St; สนามกีฬา';
  const note = `Bring balls\nEND:VEVENT\nBEGIN:VEVENT\n${'สนามน้ำ 👨‍👩‍👧 体育館, \\ '.repeat(12)}end`;
  await signIn(page);
  await openPlans(page);
  await openNewPlan(page);
  // The clocks go forward at 2:00 that night, so this lasts one hour.
  await fillPlan(page, { title, start: '2031-03-09T01:30', end: '2031-03-09T03:30', place, note });
  await savePlan(page);

  const event = await downloadEvent(page);
  expect(event).toMatchObject({
    summary: title,
    times: ['2031-03-09T06:30:00Z', '2031-03-09T07:30:00Z'],
    location: place,
    description: note,
  });

  await page.getByTestId('edit-plan').click();
  await fillPlan(page, { start: '2031-07-01T18:00' });
  await savePlan(page);
  await expect(page.getByTestId('plan-when')).toHaveText('Tue, Jul 1, 2031 6:00 PM – 7:00 PM');
  expect(await downloadEvent(page)).toEqual({
    ...event,
    sequence: event.sequence + 1,
    times: ['2031-07-01T22:00:00Z', '2031-07-01T23:00:00Z'],
  });

  await context.route('https://calendar.google.com/**', (route) => route.fulfill({ body: 'Stand-in' }));
  const opened = context.waitForEvent('request', (request) => request.url().includes('google'));
  await page.getByTestId('google-calendar').click();
  expect(Object.fromEntries(new URL((await opened).url()).searchParams)).toMatchObject({
    text: title,
    dates: '20310701T220000Z/20310701T230000Z',
    location: place,
  });
});

test('the editor takes a venue and a partner from its link, refuses bad times and keeps a draft', async ({
  page,
  server,
  context,
}) => {
  const id = (name) => page.getByTestId(name);
  await page.setViewportSize({ width: 360, height: 740 });
  await importVenues(server, ['Plan Test Gym,40.7,-74,1 Main St,true,4', 'Plan Test Park,40.8,-74,,false,2']);
  const [owner, ana, bo] = [
    await server.signIn('Zoe'),
    await server.signIn('Ana'),
    await server.signIn('Bo'),
  ];
  for (const partner of [ana, bo]) await makePartners(owner, partner);
  await page.goto(`/plan/new?venueId=${(await findVenue(server, 'Plan Test Gym')).id}&invite=${bo.id}`);
  await id('sign-in').click();
  await completeSignIn(page, owner);
  await expect(id('plan-venue')).toContainText('Plan Test Gym');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Bo/]);

  await fillPlan(page, { start: '2031-03-09T02:30' });
  await id('save-plan').click();
  await expect(id('plan-editor').getByRole('alert')).toContainText([
    'Fill this in',
    'that time does not exist',
  ]);
  await fillPlan(page, { title: 'Morning drills', start: '2031-03-10T09:00', end: '2031-03-10T08:00' });
  await id('save-plan').click();
  await expect(page.getByText('The end must be after the start')).toBeVisible();
  await expectAccessible(page);
  await fillPlan(page, { end: '2031-03-10T11:00' });
  await id('choose-venue').click();
  await chooseVenue(page, 'Plan Test Park');

  await context.setOffline(true);
  await id('save-plan').click();
  await expect(id('plan-not-saved')).toContainText('No connection');
  await context.setOffline(false);
  await expect(id('plan-not-saved')).toBeHidden();
  const planId = await savePlan(page);
  await expect(id('plan-where')).toHaveText('Plan Test Park');
  await id('answer-attending').click();
  await expect(id('plan-person')).toHaveText([/Zoe.*Attending/, /Bo.*No answer yet/]);
  await id('show-on-map').click();
  await expect(page).toHaveURL(`/map?venue=${(await findVenue(server, 'Plan Test Park')).id}`);
  await expect(id('venue-sheet')).toContainText('Plan Test Park');
  await page.goBack();

  await id('edit-plan').click();
  await id('remove-venue').click();
  await fillPlan(page, { place: 'School hall' });
  await page.getByRole('checkbox', { name: 'Ana' }).click();
  await id('back').last().click();
  await id('dialog-cancel').click();
  await savePlan(page);
  await expect(id('plan-where')).toHaveText('School hall');
  await expect(id('plan-person')).toHaveText([/Zoe.*Attending/, /Ana/, /Bo/]);

  await id('cancel-plan').click();
  await id('dialog-confirm').click();
  await expect(id('plan-cancelled')).toBeVisible();
  expect((await ana.get('/api/plans')).body).toMatchObject([{ id: planId, cancelled: true }]);
  await id('back').last().click();
  await expect(id('plan-card')).toContainText('Cancelled');
});

test('an invitee in another zone is notified once, in their language, and answers', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice({ timezoneId: 'Asia/Tokyo', locale: 'ja-JP', colorScheme: 'dark' });
  const id = (name) => page.getByTestId(name);
  // A headless browser shows no notifications, and so none can be clicked.
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class {
      static permission = localStorage.permission ?? 'default';
      static requestPermission = async () => (this.permission = localStorage.permission = 'granted');
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { text: `${title}: ${body}`, close() {} }));
      }
    };
  });
  const shown = () => page.evaluate(() => window.shown.map(({ text }) => text));
  const [owner, mika] = [await server.signIn('Zoe'), await server.signIn('美香')];
  await mika.patch('/api/me', { locale: 'ja' });
  const waiting = async () => (await mika.get('/api/notifications')).body;
  await createPlan(owner, [mika], { title: 'Before permission' });
  await signIn(page, mika);
  await expect(id('toast')).toContainText('Before permission');
  await expect.poll(waiting).toEqual([]);
  await id('tab-plans').click();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await expect(id('plan-card')).toHaveCount(1);
  await expectAccessible(page);
  await id('allow-notifications').click();
  await expect(id('allow-notifications')).toBeHidden();

  const startsAt = Date.parse('2031-03-09T18:00:00-04:00');
  const plan = await createPlan(owner, [], { title: 'Drills', startsAt, inviteeIds: [mika.id] });
  await page.reload();
  await expect.poll(waiting).toEqual([]);
  expect(await shown()).toEqual(['Zoeさんから練習に招待されました: Drills · 2031年3月10日(月) 07:00']);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(id('plan-when')).toHaveText('2031年3月10日(月) 07:00 – 09:00');
  await expect(id('edit-plan')).toBeHidden();
  await id('answer-maybe').click();
  await expect(id('plan-person').last()).toContainText('未定');
  expect((await owner.get(`/api/plans/${plan.id}`)).body.people[1].status).toBe('maybe');

  await owner.put(`/api/plans/${plan.id}`, { ...plan, placeText: 'Gym 2', inviteeIds: [mika.id] });
  await openPlans(page);
  await id('plan-card').filter({ hasText: '日時・場所に変更あり' }).click();
  await expect(id('plan-changed')).toBeVisible();
  await id('answer-maybe').click();
  await expect(id('plan-changed')).toBeHidden();

  await owner.put(`/api/plans/${plan.id}`, { ...plan, inviteeIds: [] });
  await page.reload();
  await expect(id('query-error')).toBeVisible();
  await expect(id('plan-details')).toBeHidden();
});

test("the editor starts from the server's plan, not the device's older copy", async ({ page }) => {
  const owner = await signIn(page);
  const plan = await createPlan(owner);
  await openPlan(page, plan.id);
  await owner.put(`/api/plans/${plan.id}`, { ...plan, placeText: 'Moved on another phone' });
  await page.route(
    '**/api/plans/*',
    async (route) => {
      await expect(page.getByRole('heading', { name: 'Edit plan' })).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );
  await page.goto(`/plan/${plan.id}/edit`);
  await fillPlan(page, { start: '2031-03-04T18:00' });
  await expect(page.getByTestId('plan-start-reading')).toHaveText('Tue, Mar 4, 2031 6:00 PM');
  await savePlan(page);
  await expect(page.getByTestId('plan-where')).toHaveText('Moved on another phone');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a plan already seen starts a session offline, and leaves with its user', async ({
    page,
    server,
    context,
  }) => {
    const id = (name) => page.getByTestId(name);
    const owner = await signIn(page, 'Zoe');
    const plan = await answeredPlan(server, owner, attending('Ana', 'Bo', 'Cy'), { title: 'Gym night' });
    await owner.put(`/api/plans/${plan.id}/answer`, { status: 'attending' });
    await createPlan(owner, [], { title: 'Last year', startsAt: Date.now() - 365 * 86_400_000 });
    await id('tab-plans').click();
    await expect(id('plans-past')).toContainText('Last year');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);

    await openPlans(page);
    await expect(id('offline-banner')).toHaveText(/You're offline/);
    await expect(id('plans-upcoming')).toContainText('Gym night');
    await openPlan(page, plan.id);
    await expect(id('offline-banner')).toBeVisible();
    await id('answer-declined').click();
    await expect(id('toast')).toContainText('No connection');
    await expect(id('answer-attending')).toBeChecked();

    await page.goto('/session/new');
    await id('player-name').fill('Walk-in');
    await id('add-player').click();
    await openPlanPicker(page);
    await id('plan-card').first().click();
    await id('dialog-confirm').click();
    await expect(id('attendee')).toHaveText(['Zoe', 'Ana', 'Bo', 'Cy']);
    await id('start-session').click();
    await expect(page).toHaveURL(/\/session\/[\da-f-]{36}/);

    await signOut(page);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Gym night');
  });
});
