import { plainPicture } from '../server/testing/client';
import { expectAccessible } from './support/accessibility';
import { chooseVenue, findVenue, importVenues, openMap, openVenue } from './support/map';
import { completeSignIn, expect, signIn, test } from './support/members';
import { doubleTap } from './support/taps';

const pin = (page, name) => page.getByTestId('court-map').getByRole('button', { name, exact: true });
const rows = (page) => page.getByTestId('venue-row');

test.beforeAll(({ server }) =>
  importVenues(server, [
    'Fernleaf Gym,-41.29,174.78,Wellington,true,4',
    '<b>Fernleaf</b> 100% Park,-41.295,174.785,Wellington,false,',
    'Fernleaf Reserve,-43.53,172.63,Christchurch,false,2',
    '白樺ピックルボール場,43.77,142.36,旭川市,false,6',
  ]),
);

test('with no tiles, a guest finds venues by search, pins and list', async ({ page }) => {
  await openMap(page);
  await expect(page.getByTestId('no-streets')).toBeVisible();
  await expect(page.locator('.map-outlines')).toBeAttached();
  await expect(rows(page).first()).toBeVisible();

  await page.getByTestId('venue-search').fill('ＦＥＲＮ');
  await expect(rows(page)).toHaveCount(3);
  await expect(pin(page, 'Fernleaf Reserve')).toBeInViewport();
  await expectAccessible(page);
  await page.getByTestId('clear-search').click();
  await pin(page, '2 venues').click();
  await pin(page, '<b>Fernleaf</b> 100% Park').click();
  await expect(page.getByTestId('venue-sheet')).toContainText('<b>Fernleaf</b> 100% Park');
  await expect(page.getByTestId('venue-kind')).toHaveText('Outdoor courts');
  await page.getByTestId('close-sheet').click();

  await page.getByTestId('venue-search').fill('f_rn');
  await expect(page.getByTestId('no-venues')).toContainText('No venue matches');
  await chooseVenue(page, 'Fernleaf Gym');
  await expect(page.getByTestId('venue-kind')).toHaveText('Indoor gym');
  await expect(page.getByTestId('no-reviews')).toBeVisible();
  await expectAccessible(page);
});

test('tiles come from the configured address with a Referer and a credit, and outlines replace them', async ({
  page,
  server,
}) => {
  const config = (await server.guest.get('/api/config')).body;
  const tile = await plainPicture(256, 256).png().toBuffer();
  const referers = new Set();
  await page.route('/api/config', (route) =>
    route.fulfill({ json: { ...config, tileUrl: `${server.url}/tiles/{z}/{x}/{y}.png` } }),
  );
  await page.route('/tiles/**', (route) => {
    referers.add(route.request().headers().referer);
    return route.fulfill({ body: tile, contentType: 'image/png' });
  });
  await openMap(page);
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeAttached();
  await expect(page.locator('.map-outlines')).toHaveCount(0);
  await expect(page.getByTestId('map-credit')).toHaveText('© OpenStreetMap contributors');
  expect([...referers]).toEqual([`${server.url}/`]);

  await page.route('/tiles/**', (route) => route.abort());
  await page.getByTestId('venue-search').fill('ﾋﾟｯｸﾙ 白樺');
  await expect(page.getByTestId('no-streets')).toBeVisible();
  await expect(page.locator('.map-outlines')).toBeAttached();
  await expect(rows(page)).toHaveText([/白樺ピックルボール場/]);
});

test('denied location centres on the last search, and allowed location on the user', async ({
  page,
  context,
}) => {
  await openMap(page);
  await page.getByTestId('venue-search').fill('白樺');
  await expect(rows(page)).toHaveCount(1);
  await openMap(page);
  await expect(pin(page, '白樺ピックルボール場')).toBeInViewport();
  await expect(rows(page).first()).toContainText('白樺');

  await page.getByTestId('court-map').focus();
  await expect(async () => {
    await page.keyboard.press('Shift+ArrowLeft');
    await expect(pin(page, '白樺ピックルボール場')).not.toBeInViewport({ timeout: 1000 });
  }).toPass();
  await page.getByTestId('my-location').click();
  await expect(page.getByTestId('location-notice')).toContainText('your last search');
  await expect(pin(page, '白樺ピックルボール場')).toBeInViewport();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -43.531, longitude: 172.631 });
  await page.getByTestId('my-location').click();
  await expect(pin(page, 'Fernleaf Reserve')).toBeInViewport();
  await expect(rows(page).first()).toContainText('Fernleaf Reserve');
});

test('a favorite asks a guest to sign in, and the filter works with no connection', async ({
  page,
  context,
  server,
}) => {
  await openVenue(page, 'Fernleaf Gym');
  await page.getByTestId('favorite').click();
  await completeSignIn(page);
  await expect(page.getByTestId('favorite')).toBeChecked();
  await page.getByTestId('close-sheet').click();
  await chooseVenue(page, 'Fernleaf Reserve');
  await page.getByTestId('favorite').click();
  await expect(page.getByTestId('favorite')).toBeChecked();

  await page.getByTestId('use-as-place').click();
  await expect(page).toHaveURL(`/plan/new?venueId=${(await findVenue(server, 'Fernleaf Reserve')).id}`);
  await expect(page.getByTestId('venue-sheet')).toHaveCount(0);
  await page.goBack();
  await page.getByTestId('close-sheet').click();

  await context.setOffline(true);
  await page.getByTestId('favorites-filter').click();
  await page.getByTestId('clear-search').click();
  await expect(rows(page)).toHaveCount(2);
  await page.getByTestId('venue-search').fill('ＧＹＭ');
  await expect(rows(page)).toHaveText([/Fernleaf Gym/]);
  await pin(page, 'Fernleaf Gym').click();
  await expect(page.getByTestId('reviews')).toContainText("You're offline");
});

test('hearts show at once, outlast a reload with no server, and reach it later', async ({ page, server }) => {
  const member = await signIn(page);
  await member.put(`/api/favorites/${(await findVenue(server, 'Fernleaf Reserve')).id}`);
  await openVenue(page, 'Fernleaf Reserve');
  await expect(page.getByTestId('favorite')).toBeChecked();
  await openVenue(page, 'Fernleaf Gym');
  await page.route('/api/**', (route) => route.abort());
  await page.getByTestId('favorite').click();
  await expect(page.getByTestId('favorite')).toBeChecked();
  await openMap(page);
  await page.getByTestId('favorites-filter').click();
  await expect(rows(page)).toHaveCount(2);

  await page.unroute('/api/**');
  await openMap(page);
  await expect.poll(async () => (await member.get('/api/favorites')).body).toHaveLength(2);
});

test("a slow search shows no other search's answer", async ({ page }) => {
  await openMap(page);
  await page.route(/q=slow/, () => {});
  for (const [text, answer] of [
    ['fernleaf', rows(page)],
    ['zzz', page.getByTestId('no-venues')],
  ]) {
    await page.getByTestId('venue-search').fill(text);
    await expect(answer).toHaveCount(text === 'zzz' ? 1 : 3);
    await page.getByTestId('venue-search').fill(`slow ${text}`);
    await expect(answer).toHaveCount(0);
  }
});

test('a link goes to its venue, whose name is whole, and close or stacked pins each open their own', async ({
  page,
  server,
}) => {
  const long = `Kowhai ${'Community Recreation '.repeat(5)}End`;
  // At the link's zoom, the first two lie 17 pixels apart, on either side of a cell's edge.
  await importVenues(server, [
    `${long},-30,-0.00036,,,`,
    'Rimu Hall,-30,0.00036,,,',
    'Totara Park,-30,0.00036,,,',
  ]);
  await page.goto(`/map?venue=${(await findVenue(server, 'Kowhai')).id}`);
  const title = page.getByTestId('venue-sheet').getByRole('heading').first();
  await expect(title).toHaveText(long);
  expect(await title.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(3);
  await page.getByTestId('close-sheet').click();

  await pin(page, '3 venues').click();
  await doubleTap(pin(page, long));
  await expect(title).toHaveText(long);
  await page.getByTestId('close-sheet').click();
  await pin(page, '2 venues').click();
  await expect(rows(page)).toHaveCount(2);
  await rows(page).filter({ hasText: 'Totara' }).click();
  await expect(title).toHaveText('Totara Park');
});

test('the picker lets go of a pinned venue at a new search', async ({ page }) => {
  await signIn(page);
  await page.goto('/plan/new');
  await page.getByTestId('choose-venue').click();
  await page.getByTestId('venue-search').fill('白樺');
  await expect(rows(page)).toHaveCount(1);
  await pin(page, '白樺ピックルボール場').click();
  await expect(page.getByTestId('pick-venue')).toBeVisible();
  await page.getByTestId('venue-search').fill('fernleaf');
  await expect(page.getByTestId('pick-venue')).toHaveCount(0);
});
