import { expect, test } from 'vitest';
import { LIMITS } from '@pickleball/core/common/limits';
import { useTestServer } from '../../testing/useTestServer';

const PER_MINUTE = 5;
const server = useTestServer({
  REQUESTS_PER_MINUTE: String(PER_MINUTE),
  TRUSTED_PROXIES: '10.0.0.1',
  PUBLIC_URL: 'https://club.example',
});

async function statuses(count: number, request: (index: number) => object) {
  const answers = [];
  while (answers.length < count)
    answers.push((await server.app.inject({ url: '/api/config', ...request(answers.length) })).statusCode);
  return answers;
}
const allowedOnly = (count: number) => [...Array(count).fill(200), 429];

test('members at one address have an allowance each', async () => {
  const [busy, calm] = [await server.signIn(), await server.signIn()];
  const headers = { authorization: `Bearer ${busy.token}` };
  expect(await statuses(PER_MINUTE + 1, () => ({ headers }))).toEqual(allowedOnly(PER_MINUTE));

  const refusal = await busy.get('/api/me');
  expect(refusal.body.code).toBe('rate_limited');
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await calm.get('/api/me')).status).toBe(200);
  for (const path of ['/health', '/index.html']) expect((await busy.get(path)).status).toBe(200);
});

test('guests at one address share ten allowances, whatever token or address they claim', async () => {
  const claiming = (index) => ({
    remoteAddress: '192.0.2.1',
    headers: { authorization: `Bearer made-up-${index}`, 'x-forwarded-for': `198.51.100.${index}` },
  });
  expect(await statuses(10 * PER_MINUTE + 1, claiming)).toEqual(allowedOnly(10 * PER_MINUTE));
});

test('guests behind the trusted proxy are told apart', async () => {
  const proxied = (index) => ({
    remoteAddress: '10.0.0.1',
    headers: { 'x-forwarded-for': `198.51.100.${index}` },
  });
  expect(await statuses(10 * PER_MINUTE + 1, proxied)).not.toContain(429);
});

test.each([
  ['broken JSON', 'application/json', '{"idToken":', 400, /not valid JSON/],
  ['a missing field', 'application/json', '{}', 400, /body\/idToken/],
  ['another type', 'application/xml', '<a/>', 415, /Media Type/],
  ['too many bytes', 'application/json', ' '.repeat(LIMITS.bytesPerJsonRequest + 1), 413, /2000000 bytes/],
])('a body with %s is refused with its cause', async (_fault, type, payload, status, cause) => {
  const headers = { 'content-type': type };
  const response = await server.app.inject({ method: 'POST', url: '/auth/google', headers, payload });
  expect(response.statusCode).toBe(status);
  expect(response.json()).toEqual({ code: expect.any(String), message: expect.stringMatching(cause) });
});

test("the app's addresses get its page, and the API's never do", async () => {
  const open = (path) => server.guest.request('GET', path, undefined, { accept: 'text/html' });
  expect((await open('/match/new')).text).toContain('<div id="root">');
  expect((await open('/api/nothing')).body.code).toBe('not_found');
  expect((await open('/media/%E0')).body.code).toBe('invalid_request');
});

test.each(['/match/%E0%A4%A', '/100%', '/match/%00', `/replay/${'a'.repeat(200)}`, `/${'a'.repeat(300)}`])(
  'malformed address %# leads a browser to the app, and gives a program the error',
  async (path) => {
    const page = await fetch(server.url + path, { headers: { accept: 'text/html' } });
    expect(await page.text()).toContain('<div id="root">');
    const { status, body } = await server.guest.get(path);
    expect([status < 500, body.code]).toEqual([true, expect.any(String)]);
  },
);

test('answers carry the security headers, and only files may be cached', async () => {
  const [config, page] = [await server.guest.get('/api/config'), await server.guest.get('/')];
  for (const { headers } of [config, page]) {
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect(headers.get('referrer-policy')).toBe('strict-origin');
    expect(headers.get('strict-transport-security')).toContain('max-age');
  }
  expect([config, page].map(({ headers }) => headers.get('cache-control'))).toEqual(['no-store', 'no-cache']);
  expect(config.body).toMatchObject({ publicUrl: 'https://club.example', tileUrl: null });
});
