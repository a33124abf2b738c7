import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import { expect, signIn, test } from './support/members';
import { giveVerdict, openModeration, openReportSheet } from './support/moderation';
import { makePartners, openPartner } from './support/partners';
import { screenshot } from './support/screenshots';

test.use({ viewport: { width: 360, height: 740 } });

test('a member appointed by their id decides requests and reports', async ({ page, server }) => {
  const author = await server.signIn('Spammer');
  for (const name of ['Quay Hall', 'Nowhere Dome'])
    await author.post('/api/venue-requests', {
      id: randomUUID(),
      name,
      lat: 1.5,
      lng: 2.5,
      address: '3 Quay Road',
      note: 'Open on Sundays',
    });
  const member = await signIn(page, 'Mei');
  await makePartners(member, author);
  await openPartner(page, 'Spammer');
  await openReportSheet(page);
  await expectAccessible(page);
  await screenshot(page, 'moderation-report-sheet');
  await page.route('**/api/reports', (route) => route.abort(), { times: 1 });
  await page.getByTestId('report-abuse').click();
  await expect(page.getByTestId('report-error')).toBeVisible();
  await page.getByTestId('report-abuse').click();
  await expect(page.getByTestId('report-sheet')).toHaveCount(0);

  await page.goto('/moderation');
  await server.runCommand('add-moderator', await page.getByTestId('member-id').innerText());
  await screenshot(page, 'moderation-not-appointed');
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('approve').first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'moderation-requests');
  await giveVerdict(page, 'Quay Hall', 'approve');
  await giveVerdict(page, 'Nowhere Dome', 'reject');
  expect((await server.guest.get('/api/venues?q=nowhere')).body.venues).toEqual([]);

  const [venue] = (await server.guest.get('/api/venues?q=quay hall')).body.venues;
  const photoKeys = [await author.uploadPhoto(), await author.uploadPhoto()];
  const review = await author.put(`/api/venues/${venue.id}/review`, {
    rating: 1,
    text: 'Buy paddles from me',
    photoKeys,
  });
  await member.post('/api/reports', { target: { kind: 'review', id: review.body.id }, reason: 'spam' });
  const photoStatus = async () => (await server.guest.get(`/media/${photoKeys[0]}`)).status;

  await page.emulateMedia({ colorScheme: 'dark' });
  await openModeration(page, 'reports');
  await expect(page.getByTestId('moderated-user')).toContainText('Harassment or hate');
  await expectAccessible(page);
  await screenshot(page, 'moderation-reports');
  await giveVerdict(page, 'Buy paddles', 'hide');
  expect(await photoStatus()).toBe(404);
  await giveVerdict(page, 'Spammer', 'dismiss');
  await page.getByTestId('list-hidden').click();
  await giveVerdict(page, 'Buy paddles', 'restore');
  expect(await photoStatus()).toBe(200);
});
