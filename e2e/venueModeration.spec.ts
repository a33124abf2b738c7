import { expectAccessible } from './support/accessibility';
import { findVenue, importVenues, openVenue } from './support/map';
import { expect, test } from './support/members';
import { openModeration, signInModerator } from './support/moderation';

test.use({ viewport: { width: 360, height: 740 } });

test('a venue reported from its sheet is edited from the report, and moves only with its pin', async ({
  page,
  server,
}) => {
  await importVenues(server, ['Misspelt Hal,-23.12345,-33.12345,,,']);
  const venue = await findVenue(server, 'Misspelt Hal');
  await signInModerator(page, server);
  await openVenue(page, venue.name);
  await page.getByTestId('report-venue').click();
  await page.getByTestId('report-wrong').click();
  await page.getByTestId('report-note').fill('It has six courts');
  await expectAccessible(page);
  await page.route('**/api/reports', (route) => route.abort(), { times: 1 });
  await page.getByTestId('send-report').click();
  await expect(page.getByTestId('send-failure')).toBeVisible();
  await page.getByTestId('send-report').click();
  await expect(page.getByTestId('venue-sheet')).toBeVisible();

  await openModeration(page, 'reports');
  await expect(page.getByTestId('moderated-venue')).toContainText('It has six courts');
  await page.getByTestId('manage-venue').click();
  await page.getByTestId('edit-name').fill('Mended Hall');
  await page.getByTestId('edit-courtsCount').fill('six');
  await page.getByTestId('save-venue').click();
  await expect(page.getByTestId('venue-not-saved')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('edit-courtsCount').fill('６');
  await page.getByTestId('save-venue').click();
  await expect(page.getByTestId('moderated-venue')).toHaveCount(0);
  expect(await findVenue(server, 'Mended Hall')).toEqual({ ...venue, name: 'Mended Hall', courtsCount: 6 });

  await page.goto(`/venue/${venue.id}/edit`);
  await expect(page.getByTestId('court-map').getByRole('button', { name: 'Mended Hall' })).toBeVisible();
  const panned = page.waitForRequest('**/api/venues/pins?*');
  await page.locator('.leaflet-container').press('ArrowUp');
  await panned;
  // That request may have been for the map's opening move.
  await expect(page.locator('.leaflet-pan-anim')).toHaveCount(0);
  await page.getByTestId('save-venue').click();
  await expect(page).toHaveURL('/map');
  expect((await findVenue(server, 'Mended Hall')).lat).toBeGreaterThan(venue.lat + 0.0005);
});

test('from its sheet a twin is merged, its link opens the venue kept, and that one is removed', async ({
  page,
  server,
}) => {
  await importVenues(server, ['Twin Gym,-24,-34,,,', 'Lasting Arena,-24.001,-34,,,']);
  const twin = await findVenue(server, 'Twin Gym');
  await (await server.signIn()).put(`/api/venues/${twin.id}/review`, { rating: 5, text: 'Good lights' });
  await signInModerator(page, server);
  const sheet = page.getByTestId('venue-sheet');

  await openVenue(page, 'Twin Gym');
  await page.getByTestId('manage-venue').click();
  await page.getByTestId('merge-venue').click();
  await page.getByTestId('merge-sheet').getByTestId('venue-row').first().click();
  await page.getByTestId('dialog-confirm').click();
  await expect(sheet).toContainText('Lasting Arena');
  await page.goto(`/map?venue=${twin.id}`);
  await expect(sheet).toContainText(/Lasting Arena.*Good lights/s);

  await page.getByTestId('manage-venue').click();
  await page.getByTestId('remove-venue').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(sheet).toContainText('This venue is not on the map');
  await expect(page.getByTestId('use-as-place')).toHaveCount(0);
  await expect(page.getByTestId('venue-row').filter({ hasText: 'Lasting Arena' })).toHaveCount(0);
});
