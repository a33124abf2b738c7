import { randomUUID } from 'node:crypto';
import { publishMatch } from '../server/src/replays/testing/publishMatch';
import { expectAccessible } from './support/accessibility';
import { findVenue, importVenues, openVenue } from './support/map';
import { expect, signIn, test } from './support/members';
import { giveVerdict, openModeration, openReportSheet, signInModerator } from './support/moderation';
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
  expect(await findVenue(server, 'Nowhere Dome')).toBeUndefined();

  const venue = await findVenue(server, 'Quay Hall');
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

test('blocking or hiding from the flag takes the content off the open screen', async ({ page, server }) => {
  await importVenues(server, ['Flag Court,-20,-30,,,']);
  const venue = await findVenue(server, 'Flag Court');
  const [bore, troll] = [await server.signIn('Bore'), await server.signIn('Troll')];
  await bore.put(`/api/venues/${venue.id}/review`, { rating: 2, text: 'A long story' });
  const { slug } = await publishMatch(troll, 'A rude title');
  await signInModerator(page, server);

  await openVenue(page, 'Flag Court');
  await openReportSheet(page);
  await screenshot(page, 'moderation-review-sheet');
  await page.getByTestId('block').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('no-reviews')).toBeVisible();
  expect((await server.guest.get(`/api/venues/${venue.id}`)).body.reviewCount).toBe(1);

  await page.goto(`/replay/${slug}`);
  await openReportSheet(page);
  await page.getByTestId('hide-now').click();
  await expect(page.getByTestId('replay-gone')).toBeVisible();
  await openModeration(page, 'hidden');
  await expect(page.getByTestId('moderated-replay')).toContainText('A rude title');
});
