import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import {
  addReviewPhotos,
  findVenue,
  importVenues,
  openRequestForm,
  openReviewForm,
  openVenue,
} from './support/map';
import { completeSignIn, expect, expireToken, signIn, test } from './support/members';
import { approveVenueRequest, openModeration, openReportSheet, signInModerator } from './support/moderation';

test('a venue goes from request through approval to a review with photos', async ({
  page,
  server,
  newDevice,
}) => {
  await signIn(page, 'Mina');
  await openRequestForm(page, 14);
  await page.getByTestId('send-request').click();
  await expect(page.getByTestId('request-form')).toContainText('Fill this in');
  await expect(page.getByTestId('zoom-closer')).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  const map = await page.getByTestId('court-map').boundingBox();
  await page.mouse.move(map.x + 200, map.y + 100);
  await page.mouse.down();
  await page.mouse.move(map.x + 100, map.y + 100, { steps: 4 });
  await page.mouse.up();
  await page.getByTestId('request-name').fill('Snowdrop Hall');
  await page.getByTestId('request-indoor').click();
  await expectAccessible(page);
  await page.getByTestId('send-request').click();
  await expect(page).toHaveURL('/map');
  expect(await findVenue(server, 'Snowdrop Hall')).toBeUndefined();

  const otherPage = await newDevice();
  await signInModerator(otherPage, server);
  await approveVenueRequest(otherPage, 'Snowdrop Hall');
  const venue = await findVenue(server, 'Snowdrop Hall');
  expect(venue).toMatchObject({ indoor: true, lat: expect.closeTo(43.06, 3) });
  expect(venue.lng).toBeGreaterThan(141.353);

  await openVenue(page, 'Snowdrop Hall');
  await openReviewForm(page);
  await page.getByTestId('send-review').click();
  await expect(page.getByTestId('review-form')).toContainText('Choose a rating');
  await page.getByTestId('rating-4').click();
  await page.getByTestId('review-text').fill('Warm in winter.');
  await addReviewPhotos(page, 5);
  await expect(page.getByTestId('draft-photo')).toHaveCount(4);
  await expect(page.getByTestId('toast')).toContainText('Left out: 4.jpg');

  let uploads = 0;
  await page.route('/media', (route) => (++uploads === 2 ? route.abort() : route.continue()));
  await page.getByTestId('send-review').click();
  await expect(page.getByTestId('send-failure')).toContainText(/still here.\s*Photo 2: No connection/);
  await expect(page.getByTestId('review-text')).toHaveValue('Warm in winter.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('review')).toContainText(/Mina.*Warm in winter\./);
  await expect(page.getByTestId('review-photo')).toHaveCount(4);
  expect(uploads).toBe(5);

  const guest = await newDevice();
  await guest.goto(page.url());
  await expect(guest.getByTestId('venue-rating')).toHaveText('4.0 · 1 review');
  await expect(guest.getByTestId('review-author')).toHaveText('A player');
  await expect(guest.getByTestId('review-avatar')).toHaveCount(0);
  await guest.getByTestId('venue-photo').first().click();
  await expect(guest.getByTestId('photo-viewer').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('reviews come in pages, and a member changes their own after an expired sign-in, deletes it and blocks an author', async ({
  page,
  server,
}) => {
  await importVenues(server, ['Larkspur Courts,50.1,8.6,,false,3']);
  const review = `/api/venues/${(await findVenue(server, 'Larkspur')).id}/review`;
  for (let count = 0; count < 11; count++) await (await server.signIn()).put(review, { rating: 5 });
  const author = await signIn(page, 'Omar');
  await author.put(review, { rating: 1, text: 'Windy', photoKeys: [await author.uploadPhoto()] });

  await openVenue(page, 'Larkspur Courts');
  await expect(page.getByTestId('review')).toHaveCount(10);
  await page.getByTestId('more-reviews').click();
  await expect(page.getByTestId('review')).toHaveCount(12);
  await expectAccessible(page);

  await expireToken(page);
  await page.getByTestId('write-review').click();
  await completeSignIn(page, author);
  await expect(page.getByTestId('review-text')).toHaveValue('Windy');
  await page.getByTestId('review-text').fill('Calm today');
  await page.getByTestId('remove-photo').click();
  await page.getByTestId('back').click();
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('send-review').click();
  await expect(page.getByTestId('review').first()).toContainText('Calm today');
  await expect(page.getByTestId('venue-photo')).toHaveCount(0);

  await openReviewForm(page);
  await page.getByTestId('delete-review').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('venue-rating')).toHaveText('5.0 · 11 reviews');

  await openReportSheet(page);
  await page.getByTestId('block').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('venue-rating')).toHaveText('5.0 · 10 reviews');
});

test('both sides of a request see venues nearby, and its author learns what became of it', async ({
  page,
  server,
  newDevice,
}) => {
  await importVenues(server, ['Foxglove Gym,12.001,13,,,']);
  const member = await signIn(page);
  await page.goto('/venue/request?lat=12&lng=13&zoom=16');
  await expect(page.getByTestId('nearby-venues')).toContainText('Foxglove Gym · 111 m');
  await expect(page.getByTestId('map-pin')).toBeInViewport();
  for (const name of ['Foxglove Twin', 'Foxglove Annex', 'Foxglove Yard'])
    await member.post('/api/venue-requests', { id: randomUUID(), name, lat: 12, lng: 13 });

  const desk = await newDevice();
  await signInModerator(desk, server);
  await openModeration(desk);
  const card = (name) =>
    desk.getByTestId('venue-request').filter({ has: desk.getByText(name, { exact: true }) });
  await card('Foxglove Annex').getByTestId('approve').click();
  await expect(card('Foxglove Twin')).toContainText(/Foxglove Annex · 0 m\s*Foxglove Gym/);
  await card('Foxglove Twin').getByTestId('reject').click();
  await expect(card('Foxglove Twin')).toHaveCount(0);

  await page.goto('/map');
  await expect(page.getByTestId('toast')).toContainText(
    /Added to the map\s*Foxglove Annex\s*Not added to the map\s*Foxglove Twin/,
  );
  await page.getByTestId('open-requests').click();
  await expect(page.getByTestId('own-request')).toHaveText([
    /Yard.*Waiting/,
    /Annex.*Added/,
    /Twin.*Not added/,
  ]);
  await card('Foxglove Yard').getByTestId('reject').click();
  await expect(card('Foxglove Yard')).toHaveCount(0);
});

test('a review outlasts a reload, holds still while it is sent, and is not published once discarded', async ({
  page,
  server,
}) => {
  await importVenues(server, ['Campion Courts,51,9,,,']);
  const venue = await findVenue(server, 'Campion');
  const member = await signIn(page);
  await page.goto(`/venue/${venue.id}/review`);
  await page.getByTestId('rating-3').click();
  await page.getByTestId('review-text').fill('Good nets');
  await addReviewPhotos(page, 1);
  await expect(page.getByTestId('draft-photo')).toHaveCount(1);
  await page.reload();
  await expect(page.getByTestId('review-text')).toHaveValue('Good nets');
  await expect(page.getByTestId('rating-3')).toBeChecked();
  await expect(page.getByTestId('photos-not-kept')).toBeVisible();

  await addReviewPhotos(page, 1);
  await expect(page.getByTestId('draft-photo')).toHaveCount(1);
  const upload = new Promise((resolve) => page.route('/media', resolve));
  await page.getByTestId('send-review').click();
  await expect(page.getByTestId('rating-5')).toBeDisabled();
  await page.getByTestId('back').click();
  await page.getByTestId('dialog-confirm').click();
  await Promise.all([page.waitForResponse('/media'), (await upload).continue()]);
  await openReviewForm(page);
  await expect(page.getByTestId('review-text')).toHaveValue('');
  expect((await member.get(`/api/venues/${venue.id}`)).body.ownReview).toBeNull();
});

test('a review that has left offers no Discard, until it has failed', async ({ page, server }) => {
  await importVenues(server, ['Yarrow Courts,53,11,,,']);
  const { id } = await findVenue(server, 'Yarrow');
  await signIn(page);
  await page.goto(`/venue/${id}/review`);
  await page.getByTestId('rating-3').click();
  await addReviewPhotos(page, 1);
  await expect(page.getByTestId('draft-photo')).toHaveCount(1);
  const hold = (url) => new Promise((resolve) => page.route(url, resolve, { times: 1 }));
  const [upload, save] = [hold('/media'), hold(`/api/venues/${id}/review`)];
  await page.getByTestId('send-review').click();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
  await (await upload).continue();
  await expect(page.getByTestId('dialog-confirm')).toBeHidden();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('toast')).toContainText('Still sending');
  await expect(page.getByTestId('dialog-confirm')).toBeHidden();

  await (await save).abort();
  await expect(page.getByTestId('send-failure')).toBeVisible();
  await expect(page.getByText('Still sending')).not.toBeInViewport({ timeout: 2000 });
  await page.getByTestId('back').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('no-reviews')).toBeVisible();
});

test('authors have initials of their own, and one whose review is hidden can delete it', async ({
  page,
  server,
  newDevice,
}) => {
  await importVenues(server, ['Tansy Courts,54,12,,,']);
  const review = `/api/venues/${(await findVenue(server, 'Tansy')).id}/review`;
  await (await server.signIn('Mark')).put(review, { rating: 5 });
  const { id } = (await (await signIn(page, 'Mary')).put(review, { rating: 1, text: 'Rude' })).body;
  await openVenue(page, 'Tansy Courts');
  await expect(page.getByTestId('review-avatar')).toHaveText(['My', 'Mk']);

  const moderator = await signInModerator(await newDevice(), server);
  await moderator.put(`/api/moderation/content/review/${id}`, { hidden: true });
  await page.reload();
  await expect(page.getByTestId('own-review-hidden')).toBeVisible();
  await page.getByTestId('delete-review').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('delete-review')).toBeHidden();
  expect((await moderator.get('/api/moderation/hidden')).body.items).toContainEqual(
    expect.objectContaining({ id, deleted: true, text: '' }),
  );
  await moderator.put(`/api/moderation/content/review/${id}`, { hidden: false });
});

test('stacked marks in a review paint nothing outside it', async ({ page, server }) => {
  await importVenues(server, ['Sorrel Courts,52,10,,,']);
  const { id } = await findVenue(server, 'Sorrel');
  const author = await server.signIn();
  async function buttonsAbove(text) {
    await author.put(`/api/venues/${id}/review`, { rating: 3, text });
    await page.goto(`/map?venue=${id}`);
    await expect(page.getByTestId('review')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    return page.getByTestId('use-as-place').screenshot();
  }
  expect((await buttonsAbove(`ก${'\u0e49'.repeat(900)}`)).equals(await buttonsAbove('ก'))).toBe(true);
});
