import { addSamples } from '../../server/testing/demo/samples';
import { addReviewPhotos, chooseVenue, findVenue, openMap, openReviewForm } from '../support/map';
import { completeSignIn, expect, signIn } from '../support/members';
import { openModeration } from '../support/moderation';
import { tour } from './tour';

let samples: ReturnType<typeof addSamples> | undefined;
/** The demo's own data, added once to each worker's server. */
const samplesOn = (server) => (samples ??= addSamples(server));

tour('map', async ({ page, server, shoot }) => {
  await samplesOn(server);
  const press = (testId) => page.getByTestId(testId).first().click();
  const shootWith = async (testId, screen) => {
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await shoot(screen);
  };

  await openMap(page);
  await shootWith('map-cluster', 'map');
  await page.getByTestId('venue-search').fill('zzz');
  await press('my-location');
  await expect(page.getByTestId('no-venues')).toBeVisible();
  await shootWith('location-notice', 'map-no-results');
  await chooseVenue(page, 'Sample Riverside Courts');
  await shootWith('review', 'venue');
  await press('venue-photo');
  await shootWith('photo-viewer', 'venue-photo');
  await page.getByTestId('photo-viewer').getByTestId('close-sheet').click();

  await press('report');
  await completeSignIn(page, 'Alexandria Montgomery-Fairfax');
  await shootWith('report-sheet', 'report');
  await press('block');
  await shootWith('dialog-cancel', 'report-block');
  await press('dialog-cancel');
  await page.getByTestId('report-sheet').getByTestId('close-sheet').click();

  await openReviewForm(page);
  await press('send-review');
  await shoot('review-empty');
  await press('rating-4');
  await addReviewPhotos(page, 3);
  await expect(page.getByTestId('draft-photo')).toHaveCount(3);
  await page.route('/media', (route) => route.abort());
  await press('send-review');
  await shootWith('send-failure', 'review-failed');
  await press('back');
  await press('dialog-confirm');

  await press('request-venue-from-sheet');
  await shootWith('request-name', 'venue-request');
  await page.getByTestId('request-form').locator('.leaflet-control-zoom-out').click();
  await press('send-request');
  await shootWith('zoom-closer', 'venue-request-errors');
  await press('back');
  await press('close-sheet');

  await press('clear-search');
  await press('favorites-filter');
  await shootWith('no-venues', 'map-no-favorites');
  await press('favorites-filter');
  await expect(page.getByTestId('venue-row').first()).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('venue-row').filter({ hasText: 'Community' }).click();
  await expect(page.getByTestId('reviews').getByTestId('offline-banner')).toBeVisible();
  await shoot('venue-offline');
  await page.context().setOffline(false);

  await page.goto('/venue/requests');
  await shootWith('no-requests', 'venue-requests');

  await page.goto('/moderation');
  await shootWith('member-id', 'moderation-not-appointed');
});

tour('moderation', async ({ page, server, shoot }) => {
  const { organizer } = await samplesOn(server);
  const venue = await findVenue(server, 'Sample Riverside Courts');
  const [{ id }] = (await organizer.get(`/api/venues/${venue.id}/reviews`)).body.reviews;
  const moderator = await signIn(page);
  await server.runCommand('add-moderator', moderator.id);
  await moderator.post('/api/reports', { target: { kind: 'review', id }, reason: 'explicit' });
  const press = (testId) => page.getByTestId(testId).first().click();
  const member = await server.signIn('Alexandria Montgomery-Fairfax');
  await member.patch('/api/me', { avatarKey: await member.uploadPhoto() });
  await moderator.post(`/api/moderation/members/${member.id}`, { action: 'stopPosting' });

  for (const list of ['requests', 'reports', 'hidden'] as const) {
    await openModeration(page, list);
    await shoot(`moderation-${list}`);
  }

  await page.goto(`/map?venue=${venue.id}`);
  await press('report-venue');
  await press('report-duplicate');
  await page.getByTestId('report-note').fill('Also listed under its old name');
  await shoot('venue-report');
  await press('send-report');
  await expect(page.getByTestId('review').first()).toBeVisible();
  await shoot('venue-as-moderator');
  await moderator.delete(`/api/moderation/reports/review/${id}`);
  await openModeration(page, 'reports');
  await shoot('moderation-venue');
  await press('manage-venue');
  await expect(page.getByTestId('court-map')).toBeVisible();
  await shoot('venue-edit');
  await press('merge-venue');
  await press('venue-row');
  await shoot('venue-merge');
  for (const account of [moderator, member]) await account.delete('/api/me');
});
