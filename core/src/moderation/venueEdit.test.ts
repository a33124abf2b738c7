import { expect, test } from 'vitest';
import { draftOf, movesVenue, parseDraft } from './venueEdit';

const venue = { id: '', name: 'Quay Hall', lat: 35, lng: 139, address: '', indoor: true, courtsCount: 4 };

test.each([
  [' １２ ', 12],
  ['', null],
  ['0', undefined],
  ['1e2', undefined],
  ['four', undefined],
])('a court count typed as %j is read as %j', (courtsCount, read) => {
  expect(parseDraft({ ...draftOf(venue), courtsCount }, venue).data?.courtsCount).toBe(read);
});

test('a pin that is a pixel off moves no venue', () => {
  expect([35.00001, 35.0001].map((lat) => movesVenue(venue, { lat, lng: 139 }))).toEqual([false, true]);
});
