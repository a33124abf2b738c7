import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@pickleball/core/common/limits';
import { photoForm, plainPicture } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { attachMedia, releaseMedia, setMediaHidden } from './attachments';
import { media } from './tables';
import { sweepUnattached, UNATTACHED_LIFETIME_MS, UNATTACHED_PER_MEMBER } from './uploads';

const server = useTestServer();
const statusOf = async (key) => (await server.guest.get(`/media/${key}`)).status;

async function stored(photo: Buffer) {
  const member = await server.signIn();
  return (await server.guest.get(`/media/${await member.uploadPhoto(photo)}`)).bytes;
}

async function refusalOf(photo: Buffer) {
  const { status, body } = await (await server.signIn()).post('/media', await photoForm(photo));
  return { status, ...body };
}

describe('an upload', () => {
  test('loses its EXIF and stays upright', async () => {
    const leftHalf = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const sideways = await plainPicture(80, 40)
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withExif({ IFD0: { Make: 'SecretPhone' }, IFD3: { GPSLatitude: '35/1 39/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('SecretPhone')).toBe(true);

    const photo = await stored(sideways);
    const { width, height, exif, orientation } = await sharp(photo).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 80 });
    expect(photo.includes('SecretPhone')).toBe(false);
    const [redAtTop] = await sharp(photo).extract({ left: 20, top: 5, width: 1, height: 1 }).raw().toBuffer();
    expect(redAtTop).toBeGreaterThan(200);
  });

  test.each(['png', 'webp'] as const)('in %s becomes a JPEG of bounded size', async (format) => {
    const photo = await stored(await plainPicture(3200, 400).toFormat(format).toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 200 });
  });

  test('that is not a whole photo is refused', async () => {
    const jpeg = await plainPicture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of ['', 'notes', svg, jpeg.subarray(0, 3), jpeg.subarray(0, jpeg.length / 2)])
      expect(await refusalOf(Buffer.from(file))).toMatchObject({ status: 415, code: 'not_a_photo' });
  });

  test('past a limit is refused with that limit', async () => {
    const heavy = await refusalOf(Buffer.alloc(LIMITS.bytesPerPhoto + 1));
    expect(heavy).toMatchObject({ status: 413, code: 'photo_too_large' });
    expect(heavy.message).toContain(`${LIMITS.bytesPerPhoto} bytes`);

    const claimsToBeVast = await plainPicture().jpeg().toBuffer();
    const frameHeader = claimsToBeVast.indexOf('ffc0', 0, 'hex');
    claimsToBeVast.writeUInt16BE(8000, frameHeader + 5);
    claimsToBeVast.writeUInt16BE(8001, frameHeader + 7);
    const vast = await refusalOf(claimsToBeVast);
    expect(vast).toMatchObject({ status: 413, code: 'photo_too_large' });
    expect(vast.message).toContain(`${LIMITS.pixelsPerPhoto} pixels`);
  });

  test('from a 50-megapixel camera is taken', async () => {
    const photo = await stored(await plainPicture(8192, 6144).jpeg().toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1200 });
  });

  test('past the queue is told that the server is busy, and is taken later', async () => {
    const member = await server.signIn();
    const slow = await plainPicture(5000, 4000).jpeg({ progressive: true }).toBuffer();
    // Bytes after a JPEG's end are ignored.
    const heavy = Buffer.concat([slow], LIMITS.bytesPerPhoto - 1);
    const answers = await Promise.all(
      Array.from({ length: 8 }, async () => member.post('/media', await photoForm(heavy))),
    );
    const outcomes = new Set(answers.map(({ status, body }) => `${status} ${body.code ?? 'stored'}`));
    expect(outcomes).toEqual(new Set(['201 stored', '503 busy']));
    expect((await member.post('/media', await photoForm(heavy))).status).toBe(201);
  });

  test('with no file is refused', async () => {
    const member = await server.signIn();
    const onlyText = new FormData();
    onlyText.set('file', 'text');
    for (const body of [undefined, { file: 'text' }, onlyText])
      expect((await member.post('/media', body)).body.code).toBe('invalid_request');
  });
});

describe('a key', () => {
  test('is attached only by its uploader, and to one thing', async () => {
    const [uploader, other] = [await server.signIn(), await server.signIn()];
    const avatarKey = await uploader.uploadPhoto();
    expect((await other.patch('/api/me', { avatarKey })).body.code).toBe('media_unavailable');
    expect((await other.get('/api/me')).body.avatarUrl).toBeNull();

    for (const attempt of ['first', 'retry'])
      expect((await uploader.patch('/api/me', { avatarKey })).body.avatarUrl, attempt).toBe(
        `/media/${avatarKey}`,
      );
    await expect(attachMedia(server.db, uploader.id, 'review', [avatarKey])).rejects.toThrow(
      'used elsewhere',
    );
  });

  test('dies when it is replaced, removed or released', async () => {
    const member = await server.signIn();
    const keys = [await member.uploadPhoto(), await member.uploadPhoto(), await member.uploadPhoto()];
    await member.patch('/api/me', { avatarKey: keys[0] });
    await member.patch('/api/me', { avatarKey: keys[1] });
    expect(await Promise.all(keys.map(statusOf))).toEqual([404, 200, 200]);
    await member.patch('/api/me', { avatarKey: null });
    await releaseMedia(server.db, [keys[2]]);
    expect(await Promise.all(keys.map(statusOf))).toEqual([404, 404, 404]);
  });

  test('answers 404 while hidden, even to a browser that cached it', async () => {
    const key = await (await server.signIn()).uploadPhoto();
    const { headers } = await server.guest.get(`/media/${key}`);
    expect(headers.get('cache-control')).toBe('private, no-cache');
    const revalidate = async () =>
      (
        await server.guest.request('GET', `/media/${key}`, undefined, {
          'if-none-match': headers.get('etag'),
        })
      ).status;
    expect(await revalidate()).toBe(304);

    await setMediaHidden(server.db, [key], true);
    expect([await revalidate(), await statusOf(key)]).toEqual([404, 404]);
    await setMediaHidden(server.db, [key], false);
    expect(await statusOf(key)).toBe(200);
  });

  test('left unattached is bounded per member, then swept', async () => {
    const member = await server.signIn();
    const avatarKey = await member.uploadPhoto();
    await member.patch('/api/me', { avatarKey });
    const keys = [];
    while (keys.length <= UNATTACHED_PER_MEMBER) keys.push(await member.uploadPhoto());
    await sweepUnattached(server.db);
    expect(await Promise.all([keys[0], keys[1], avatarKey].map(statusOf))).toEqual([404, 200, 200]);

    const createdAt = new Date(Date.now() - UNATTACHED_LIFETIME_MS - 1000);
    const isTheirs = eq(media.uploaderId, member.id);
    await server.db.update(media).set({ createdAt }).where(isTheirs);
    await sweepUnattached(server.db);
    expect(await server.db.select({ key: media.key }).from(media).where(isTheirs)).toEqual([
      { key: avatarKey },
    ]);
  });
});
