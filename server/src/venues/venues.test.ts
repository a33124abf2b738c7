import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { VENUE_LIMITS, venueFieldsSchema } from '@pickleball/core/venues/schema';
import { areaAround, MAX_ZOOM, WORLD } from '@pickleball/core/venues/geo';
import { pinsOf } from '@pickleball/core/venues/pins';
import { useTestServer } from '../../testing/useTestServer';
import { createVenues } from './changeVenues';
import { favorites, venueColumns, venueRequests, venues } from './tables';
import { addTestVenue } from './testing/venues';

const server = useTestServer();
const get = (path, query) => server.guest.get(`${path}?${new URLSearchParams(query)}`);
const namesFound = async (query) => (await get('/api/venues', query)).body.venues.map(({ name }) => name);

beforeAll(async () => {
  const parks = Array.from({ length: 520 }, (_, index) =>
    venueFieldsSchema.parse({ name: `Park ${index}`, lat: -40 + index / 9, lng: -170 + (index % 7) * 0.013 }),
  );
  // In two goes, so that stored pins are both made and added to.
  await createVenues(
    server.db,
    parks.filter((_, index) => index % 2),
  );
  await createVenues(server.db, parks);
  for (const [name, lat, lng] of [
    ['Harbour Park', 35.6, 139.7],
    ['青葉ピックルボール場', 35.7, 139.7],
    ['东湖公园球场', 30.5, 114.4],
    ['南區運動中心', 23, 120.2],
    ['한빛 시민 체육관', 37.5, 127],
    ['สนามริมน้ำ', 13.7, 100.5],
    ['GOR Melati', -6.2, 106.8],
    ['100% "Pickle_Barn" {a\\b}', 90, 180],
  ] as const)
    await addTestVenue(server.db, { name, lat, lng });
});

test.each([
  ['ＨＡＲＢＯＵＲ', 'Harbour Park'],
  ['ﾋﾟｯｸﾙ', '青葉ピックルボール場'],
  ['公园', '东湖公园球场'],
  ['運動', '南區運動中心'],
  ['시민체육관', '한빛 시민 체육관'],
  ['ริมน้ำ', 'สนามริมน้ำ'],
  ['gor\0 mel', 'GOR Melati'],
  ...['%', '_', '"', '\\', '{a\\b}'].map((q) => [q, '100% "Pickle_Barn" {a\\b}']),
])('a search for %j finds only %s', async (q, name) => {
  expect(await namesFound({ q })).toEqual([name]);
});

test.each(['p_rk', 'pa%k', 'null', 'harbour melati'])('a search for %j finds nothing', async (q) => {
  expect(await namesFound({ q })).toEqual([]);
});

test('a common word puts the nearby matches first and says that there are more', async () => {
  const { body } = await get('/api/venues', { q: 'park', lat: 35.65, lng: 139.7 });
  expect(body.venues[0].name).toBe('Harbour Park');
  expect(body.venues).toHaveLength(VENUE_LIMITS.venuesPerList);
  expect(body.hasMore).toBe(true);
});

test('a venue typed by its whole name comes first, however many nearer ones hold the same words', async () => {
  // Park 1, Park 10 to 19 and Park 100 to 199 all match, among others.
  for (const lat of [-40, -24, 17]) {
    const names = await namesFound({ q: 'ＰＡＲＫ  1', lat, lng: -170 });
    expect(names[0]).toBe('Park 1');
    expect(new Set(names).size).toBe(VENUE_LIMITS.venuesPerList);
  }
  const { body } = await get('/api/venues', { q: 'gor melati' });
  expect(body.venues).toEqual([await addTestVenue(server.db, { name: 'GOR Melati', lat: -6.2, lng: 106.8 })]);
});

test('with no search the list starts at the nearest venue', async () => {
  expect((await namesFound({ lat: 35.69, lng: 139.7 })).slice(0, 3)).toEqual([
    '青葉ピックルボール場',
    'Harbour Park',
    '한빛 시민 체육관',
  ]);
});

test('the nearest matches come first at any distance, and punctuation matches nothing', async () => {
  for (const [town, lat, lng] of [
    ['Osaka', 34.69, 135.5],
    ['Sapporo', 43.06, 141.35],
  ])
    await createVenues(
      server.db,
      Array.from({ length: 60 }, (_, index) =>
        venueFieldsSchema.parse({ name: `${town} Dojo ${index}`, lat: lat + index / 1000, lng }),
      ),
    );
  const expected = Array.from({ length: 30 }, (_, index) => `Sapporo Dojo ${59 - index}`);
  for (const lat of [43.39, 60]) expect(await namesFound({ q: 'dojo', lat, lng: 141.35 })).toEqual(expected);
  expect(await namesFound({ q: '-' })).toEqual([]);
});

test('at every zoom the pins are those of the venues themselves', async () => {
  const all = await server.db.select(venueColumns).from(venues);
  const inOrder = (pins) => pins.toSorted((a, b) => a.area.south - b.area.south);
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++)
    expect(inOrder((await get('/api/venues/pins', { ...WORLD, zoom })).body), `zoom ${zoom}`).toEqual(
      inOrder(pinsOf(all, zoom)),
    );
});

test.each([9, 16])('at zoom %i a view holds only its own pins', async (zoom) => {
  const { body } = await get('/api/venues/pins', { ...areaAround({ lat: 13.7, lng: 100.5 }, 0.1), zoom });
  expect(body.map((pin) => pin.venue.name)).toEqual(['สนามริมน้ำ']);
});

test('bad queries are refused', async () => {
  for (const query of [{ lat: '91' }, { lng: '' }, { lat: '1e999' }, { q: 'x'.repeat(121) }])
    expect((await get('/api/venues', query)).status).toBe(400);
  expect((await get('/api/venues/pins', { ...WORLD, zoom: 99 })).status).toBe(400);
  expect((await server.guest.get(`/api/venues/${randomUUID()}`)).status).toBe(404);
});

test('a spot too close to zero for the database to measure is still answered', async () => {
  expect((await get('/api/venues', { lat: '5e-324', lng: '1e-320' })).status).toBe(200);
  expect((await get('/api/venues', { q: 'park', lat: '5e-324', lng: '1e-320' })).status).toBe(200);
});

test('creating a venue again gives the first one', async () => {
  const again = await addTestVenue(server.db, { name: 'HARBOUR  park', lat: 35.60001, lng: 139.7 });
  expect(again.name).toBe('Harbour Park');
});

test('favorites are kept once each, up to the limit', async () => {
  const member = await server.signIn();
  const [first, ...others] = await server.db.select(venueColumns).from(venues);
  await member.put(`/api/favorites/${first.id}`);
  await member.put(`/api/favorites/${first.id}`);
  expect((await member.get('/api/favorites')).body).toEqual([first]);
  await member.delete(`/api/favorites/${first.id}`);
  expect((await member.get('/api/favorites')).body).toEqual([]);
  expect((await member.put(`/api/favorites/${randomUUID()}`)).status).toBe(404);

  const kept = others.slice(0, VENUE_LIMITS.favoritesPerMember);
  await server.db.insert(favorites).values(kept.map(({ id }) => ({ userId: member.id, venueId: id })));
  expect((await member.put(`/api/favorites/${first.id}`)).body.code).toBe('too_many_favorites');
});

test('a request waits off the map, is made once, and cannot be changed under a moderator', async () => {
  const [member, stranger] = [await server.signIn(), await server.signIn()];
  const request = { id: randomUUID(), name: 'Hilltop Hall', lat: 1, lng: 2, note: 'New' };
  await member.post('/api/venue-requests', request);
  for (const sender of [member, stranger])
    expect((await sender.post('/api/venue-requests', { ...request, note: 'Closed' })).body.code).toBe(
      'request_already_sent',
    );
  expect((await stranger.get('/api/venue-requests')).body).toEqual([]);
  expect(
    await server.db.select().from(venueRequests).where(eq(venueRequests.name, request.name)),
  ).toMatchObject([{ userId: member.id, note: 'New', status: 'pending' }]);
  expect(await namesFound({ q: 'hilltop' })).toEqual([]);

  for (let count = 1; count < VENUE_LIMITS.pendingRequestsPerMember; count++)
    await member.post('/api/venue-requests', { ...request, id: randomUUID() });
  expect((await member.post('/api/venue-requests', request)).status).toBe(204);
  expect((await member.post('/api/venue-requests', { ...request, id: randomUUID() })).body.code).toBe(
    'too_many_venue_requests',
  );
});
