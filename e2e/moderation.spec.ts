import { publishMatch } from '../server/src/replays/testing/publishMatch';
import { expectAccessible } from './support/accessibility';
import { findVenue, importVenues, openReviewForm, openVenue } from './support/map';
import { completeSignIn, expect, signIn, test } from './support/members';
import {
  giveVerdict,
  openModeration,
  openReportSheet,
  requestVenue,
  signInModerator,
} from './support/moderation';
import { makePartners, openPartner } from './support/partners';
import { doubleTap } from './support/taps';

test.use({ viewport: { width: 360, height: 740 } });

test('a member appointed by their id decides requests and reports', async ({ page, server }) => {
  const author = await server.signIn('Spammer');
  for (const name of ['Quay Hall', 'Nowhere Dome']) await requestVenue(author, name);
  const member = await signIn(page, 'Mei');
  await makePartners(member, author);
  await openPartner(page, 'Spammer');
  await openReportSheet(page);
  await expectAccessible(page);
  await page.route('**/api/reports', (route) => route.abort(), { times: 1 });
  await page.getByTestId('report-abuse').click();
  await expect(page.getByTestId('report-error')).toBeVisible();
  await page.getByTestId('report-abuse').click();
  await expect(page.getByTestId('report-sheet')).toHaveCount(0);

  await page.goto('/moderation');
  await server.runCommand('add-moderator', await page.getByTestId('member-id').innerText());
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('approve').first()).toBeVisible();
  await expectAccessible(page);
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

test("a guest's flag opens once they have signed in", async ({ page, server }) => {
  await importVenues(server, ['Pennant Court,-21,-31,,,']);
  const venue = await findVenue(server, 'Pennant Court');
  await (await server.signIn()).put(`/api/venues/${venue.id}/review`, { rating: 1, text: 'Rude words' });
  await openVenue(page, 'Pennant Court');
  await page.getByTestId('report').click();
  await completeSignIn(page);
  await page.getByTestId('block').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('no-reviews')).toBeVisible();
  await expect(page.getByTestId('report-sheet')).toHaveCount(0);
});

test('a moderator reads a long list page by page, and watches a reported replay', async ({
  page,
  server,
}) => {
  const authors = [await server.signIn(), await server.signIn()];
  for (let number = 1; number <= 22; number++) await requestVenue(authors[number % 2], `Queued ${number}.`);
  const { slug } = await publishMatch(authors[0], 'A doubtful replay');
  await authors[1].post('/api/reports', { target: { kind: 'replay', id: slug }, reason: 'other' });
  await signInModerator(page, server);
  const queued = page.getByTestId('venue-request').filter({ hasText: 'Queued' });

  await openModeration(page);
  await expect(page.getByTestId('venue-request')).toHaveCount(20);
  await page.getByTestId('show-more').click();
  await expect(queued).toHaveCount(22);
  await expect(page.getByTestId('show-more')).toHaveCount(0);
  await giveVerdict(page, 'Queued 1.', 'reject');
  await expect(queued).toHaveCount(21);

  await page.getByTestId('list-reports').click();
  await page.getByTestId('watch-replay').click();
  await expect(page).toHaveURL(`/replay/${slug}`);
  await page.goBack();
  await giveVerdict(page, 'A doubtful replay', 'dismiss');
  // Other tests share this server, and look for their requests on the first page.
  for (const author of authors) await author.delete('/api/me');
});

test('a double tap on Approve or Dismiss settles one row', async ({ page, server }) => {
  const moderator = await signInModerator(page, server);
  const members = [await server.signIn('Twice'), await server.signIn('Twice'), await server.signIn('Twice')];
  for (const [number, member] of members.entries()) {
    await member.post('/api/venue-requests', { id: member.id, name: 'Twice', lat: -60 - number, lng: 5 });
    await moderator.post('/api/reports', { target: { kind: 'user', id: member.id }, reason: 'spam' });
  }
  for (const [list, verdict] of [
    ['requests', 'approve'],
    ['reports', 'dismiss'],
  ] as const) {
    const buttons = page
      .getByTestId(/^(venue-request|moderated-user)$/)
      .filter({ hasText: 'Twice' })
      .getByTestId(verdict);
    await openModeration(page, list);
    for (const [gapMs, left] of [
      [400, 2],
      [120, 1],
    ]) {
      await doubleTap(buttons.first(), gapMs);
      await openModeration(page, list);
      await expect(buttons).toHaveCount(left);
    }
  }
  for (const member of members) await member.delete('/api/me');
});

test('a reported member is renamed and stopped from posting, is told so, and is let back', async ({
  page,
  server,
  newDevice,
}) => {
  await importVenues(server, ['Silent Court,-22,-32,,,']);
  const phone = await newDevice();
  const member = await signIn(phone, 'Rude name');
  await member.patch('/api/me', { avatarKey: await member.uploadPhoto() });
  const moderator = await signInModerator(page, server);
  await moderator.post('/api/reports', { target: { kind: 'user', id: member.id }, reason: 'abuse' });

  await openModeration(page, 'reports');
  await page.getByTestId('resetAvatar').click();
  await expect(page.getByTestId('resetAvatar')).toHaveCount(0);
  await page.getByTestId('resetName').click();
  await giveVerdict(page, 'Player', 'stopPosting');

  await openVenue(phone, 'Silent Court');
  await openReviewForm(phone);
  await phone.getByTestId('rating-1').click();
  await phone.getByTestId('send-review').click();
  await expect(phone.getByTestId('send-failure')).toContainText('stopped your account from posting');
  await page.getByTestId('list-hidden').click();
  await giveVerdict(page, 'Player', 'allowPosting');
  await phone.getByTestId('send-review').click();
  await expect(phone.getByTestId('review')).toContainText('Player');
});
