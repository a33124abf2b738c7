import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { expectOk } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { block } from '../moderation/blocks';
import { reviews } from './tables';
import { addTestVenue } from './testing/venues';

const server = useTestServer();

async function reviewedVenue() {
  const path = `/api/venues/${(await addTestVenue(server.db)).id}`;
  const [author, other] = [await server.signIn('Aiko'), await server.signIn('Ben')];
  const photo = await author.uploadPhoto();
  const { id } = expectOk(
    await author.put(`${path}/review`, { rating: 5, text: 'Bright', photoKeys: [photo] }),
  );
  expectOk(await other.put(`${path}/review`, { rating: 2 }));
  return { path, author, other, photo, id };
}

test('members see who wrote a review, and guests nothing of the author', async () => {
  const { path, author, other, photo } = await reviewedVenue();
  expect((await other.get(`${path}/reviews`)).body.reviews[1]).toMatchObject({
    text: 'Bright',
    author: { id: author.id, displayName: 'Aiko' },
  });
  const [list, detail] = [await server.guest.get(`${path}/reviews`), await server.guest.get(path)];
  expect(list.body.reviews[1]).toMatchObject({ text: 'Bright', photoKeys: [photo], author: null });
  expect(detail.body).toMatchObject({
    reviewCount: 2,
    averageRating: 3.5,
    photoKeys: [photo],
    ownReview: null,
  });
  expect(list.text + detail.text).not.toMatch(new RegExp(`Aiko|${author.id}`));
});

test('saving again changes the one review, and a photo that leaves it is deleted', async () => {
  const { path, author, photo } = await reviewedVenue();
  const photoKeys = [await author.uploadPhoto()];
  await author.put(`${path}/review`, { rating: 4, text: ' One\0\r\n\n\n\nTwo\ud800 ', photoKeys });
  expect((await author.get(path)).body).toMatchObject({
    reviewCount: 2,
    averageRating: 3,
    ownReview: { rating: 4, text: 'One\n\nTwo', photoKeys },
  });
  expect((await server.guest.get(`/media/${photo}`)).status).toBe(404);
});

test('deleting removes only the own review, with its photos', async () => {
  const { path, author, other, photo } = await reviewedVenue();
  await author.delete(`${path}/review`);
  expect((await author.get(path)).body).toMatchObject({ reviewCount: 1, photoKeys: [], ownReview: null });
  expect((await server.guest.get(`/media/${photo}`)).status).toBe(404);
  await other.delete(`${path}/review`);
  expect((await author.get(path)).body).toMatchObject({ reviewCount: 0, averageRating: null });
});

test('a hidden review leaves lists, counts, averages and photos, and its author cannot bring it back', async () => {
  const { path, author, other, id } = await reviewedVenue();
  await server.db.update(reviews).set({ hidden: true }).where(eq(reviews.id, id));
  expect((await author.get(path)).body.canDeleteReview).toBe(true);
  await author.delete(`${path}/review`);
  expect((await author.put(`${path}/review`, { rating: 5 })).body.code).toBe('review_hidden');
  expect((await author.get(path)).body).toMatchObject({ ownReview: 'hidden', canDeleteReview: false });
  for (const viewer of [server.guest, other, author]) {
    expect((await viewer.get(path)).body).toMatchObject({ reviewCount: 1, averageRating: 2, photoKeys: [] });
    expect((await viewer.get(`${path}/reviews`)).body.reviews).toMatchObject([{ rating: 2 }]);
  }
});

test("a blocked author's review leaves them too, for the one who blocked", async () => {
  const { path, author, other } = await reviewedVenue();
  await block(server.db, other.id, author.id);
  expect((await other.get(path)).body).toMatchObject({ reviewCount: 1, averageRating: 2, photoKeys: [] });
  expect((await other.get(`${path}/reviews`)).body.reviews).toMatchObject([{ rating: 2 }]);
  expect((await server.guest.get(path)).body.reviewCount).toBe(2);
});

test('pages hold every review once, also when they share a time', async () => {
  const { id: venueId } = await addTestVenue(server.db);
  for (let count = 0; count < 12; count++) {
    const { id: userId } = await server.signIn();
    await server.db
      .insert(reviews)
      .values({ venueId, userId, rating: 3, text: '', photoKeys: [], createdAt: new Date(1e12) });
  }
  const first = (await server.guest.get(`/api/venues/${venueId}/reviews`)).body;
  const second = (await server.guest.get(`/api/venues/${venueId}/reviews?after=${first.next}`)).body;
  expect([first.reviews.length, second.reviews.length, second.next]).toEqual([10, 2, null]);
  expect(new Set([...first.reviews, ...second.reviews].map(({ id }) => id)).size).toBe(12);
  expect((await server.guest.get(`/api/venues/${venueId}/reviews?after=9e99_x`)).status).toBe(400);
});

test('a bad review is refused and changes nothing', async () => {
  const { path, other, photo } = await reviewedVenue();
  const five = await Promise.all([1, 2, 3, 4, 5].map(() => other.uploadPhoto()));
  for (const change of [
    { rating: 0 },
    { rating: 4.5 },
    { text: '🏓'.repeat(1001) },
    { photoKeys: five },
    { photoKeys: [five[0], five[0]] },
    { photoKeys: [photo] },
  ])
    expect((await other.put(`${path}/review`, { rating: 1, ...change })).status).toBe(400);
  expect((await other.get(path)).body.ownReview.rating).toBe(2);
  expect((await other.put(`/api/venues/${randomUUID()}/review`, { rating: 1 })).status).toBe(404);
  expectOk(
    await other.put(`${path}/review`, { rating: 1, text: '🏓'.repeat(1000), photoKeys: five.slice(1) }),
  );
});
