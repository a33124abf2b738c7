import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

test('the app breaks no rule of its security policy, and no other script runs', async ({ page, server }) => {
  await page.addInitScript(() => {
    window.blocked = [];
    addEventListener('securitypolicyviolation', (event) => window.blocked.push(event.blockedURI));
  });
  const blocked = () => page.evaluate(() => window.blocked);
  await startMatch(page);
  await play(page, 'A');
  await expectServe(page, '1-0-2');
  expect(await blocked()).toEqual([]);

  const otherOrigin = `${server.url.replace('127.0.0.1', 'localhost')}/sw.js`;
  await page.evaluate((src) => {
    for (const script of [{ text: 'window.ran = true' }, { src: 'data:,window.ran = true' }, { src }])
      document.body.append(Object.assign(document.createElement('script'), script));
  }, otherOrigin);
  await expect.poll(blocked).toEqual(['inline', 'data', otherOrigin]);
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
});
