import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { DOUBLES } from '@pickleball/core/scoring/testing/fixtures';
import { useTestServer } from '../../../testing/useTestServer';
import { publishMatch } from '../testing/publishMatch';
import { createDrawingQueue, MAX_WAITING_DRAWINGS } from './drawingQueue';
import { drawPreview, earlyEndOf } from './drawPreview';

vi.mock('./drawPreview', { spy: true });

const server = useTestServer({ PUBLIC_URL: 'https://club.example' });

const result = { setup: DOUBLES, games: [{ a: 11, b: 7 }], winner: 0 };
const draw = async (content) =>
  (await drawPreview({ title: '-', ownerName: '-', ownerLanguage: 'en', result, ...content })).toString(
    'base64',
  );

async function tagsOf(slug) {
  const { text } = await server.guest.get(`/replay/${slug}`);
  const tags = [...text.matchAll(/<meta (?:property|name)="([^"]*)" content="([^"<>]*)" \/>/g)];
  const unescaped = (value) => value.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  return { html: text, ...Object.fromEntries(tags.map(([, name, value]) => [name, unescaped(value)])) };
}

test('the page carries the title as text, with absolute addresses', async () => {
  const title = `"><script>alert(1)</script> $& '決勝'`;
  const { slug } = await publishMatch(await server.signIn('<b>Ann</b>'), title);
  const tags = await tagsOf(slug);
  expect(tags).toMatchObject({
    'og:title': title,
    'twitter:title': title,
    'og:description': '11–2 · <b>Ann</b>',
    'og:url': `https://club.example/replay/${slug}`,
    'og:image': expect.stringContaining(`https://club.example/api/replays/${slug}/image.png`),
    'twitter:card': 'summary_large_image',
  });
  expect(tags.html).not.toMatch(/<script>alert|<b>/);
});

test('a mangled link gets the app, which can say that nothing is there', async () => {
  const { status, text } = await server.guest.get('/replay/a%00b)');
  expect([status, text.includes('<div id="root">')]).toEqual([404, true]);
});

test('an image is drawn once however often it is asked for, and again when its owner is renamed', async () => {
  const owner = await server.signIn('Before');
  const { slug } = await publishMatch(owner);
  const image = `/api/replays/${slug}/image.png`;
  const { 'og:image': firstAddress } = await tagsOf(slug);
  vi.mocked(drawPreview).mockClear();

  const [first] = await Promise.all([1, 2, 3, 4].map((version) => server.guest.get(`${image}?v=${version}`)));
  expect(await sharp(first.bytes).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
  expect((await server.guest.get(image)).bytes.equals(first.bytes)).toBe(true);
  const revalidate = () =>
    server.guest.request('GET', image, undefined, { 'if-none-match': first.headers.get('etag') });
  expect((await revalidate()).status).toBe(304);
  expect(drawPreview).toHaveBeenCalledTimes(1);

  await owner.patch('/api/me', { displayName: 'After' });
  const second = await revalidate();
  expect([second.status, second.bytes.equals(first.bytes)]).toEqual([200, false]);
  expect((await tagsOf(slug))['og:image']).not.toBe(firstAddress);
});

test('drawings go one at a time, survive a failure, and are refused past the limit', async () => {
  const queue = createDrawingQueue();
  const running = [];
  let active = 0;
  const work = async () => {
    running.push(++active);
    await new Promise(setImmediate);
    active -= 1;
    if (running.length === 1) throw new Error('No font');
    return Buffer.alloc(0);
  };
  const outcomes = await Promise.allSettled(
    Array.from({ length: MAX_WAITING_DRAWINGS + 1 }, (_, key) => queue(String(key), work)),
  );
  expect(running).toEqual(Array(MAX_WAITING_DRAWINGS).fill(1));
  expect(outcomes.flatMap(({ reason }) => (reason ? (reason.code ?? reason.message) : []))).toEqual([
    'No font',
    'rate_limited',
  ]);
  await expect(queue('0', work)).resolves.toHaveLength(0);
});

// A missing glyph is drawn as a blank, so two characters that give different pictures both have their own.
test('every script is drawn, whatever the owner’s language', async () => {
  const letters = ['', ...'ëễあ𠮷髙张鬱똠ฎ'];
  const titles = await Promise.all(letters.map((title) => draw({ title, ownerLanguage: 'ko' })));
  expect(new Set(titles).size).toBe(letters.length);
  const names = await Promise.all(
    ['', ...'あ张똠ฎ'].map((ownerName) => draw({ ownerName, ownerLanguage: 'ja' })),
  );
  expect(new Set(names).size).toBe(5);
});

test('a retirement is named, in its owner’s language', async () => {
  const retired = { ...result, games: [{ a: 5, b: 7 }] };
  const endOf = (result) => earlyEndOf({ result, ownerLanguage: 'en' });
  expect([result, retired, { ...retired, winner: null }].map(endOf)).toEqual([null, 'Retired', 'Abandoned']);
  const inEach = (result) =>
    Promise.all(['en', 'ja', 'th'].map((ownerLanguage) => draw({ result, ownerLanguage })));
  expect([new Set(await inEach(result)).size, new Set(await inEach(retired)).size]).toEqual([1, 3]);
});

test('a Han character takes its owner’s regional form, and emoji leave no gap', async () => {
  const forms = ['ja', 'zh-Hans', 'zh-Hant'].map((ownerLanguage) => draw({ title: '骨', ownerLanguage }));
  expect(new Set(await Promise.all(forms)).size).toBe(3);
  expect(await draw({ title: '🏓❤️Final' })).toBe(await draw({ title: 'Final' }));
});
