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
import { approveVenueRequest, openReportSheet, signInModerator } from './support/moderation';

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

  let uploads = 0;
  await page.route('/media', (route) => (++uploads === 2 ? route.abort() : route.continue()));
  await page.getByTestId('send-review').click();
  await expect(page.getByTestId('send-failure')).toContainText('still here');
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
