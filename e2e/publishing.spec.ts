import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { publishMatch } from '../server/src/replays/testing/publishMatch';
import { expectAccessible } from './support/accessibility';
import { completeSignIn, expect, signIn, test } from './support/members';
import { openFeed, openPublish, openStoredMatch, publishAs } from './support/replays';
import { chooseFromMenu, play, startMatch } from './support/scoreboard';
import { screenshot } from './support/screenshots';

test.use({ viewport: { width: 360, height: 740 }, permissions: ['clipboard-read', 'clipboard-write'] });

test('a guest signs in and publishes, a visitor watches and likes, and unpublishing ends it', async ({
  page,
  newDevice,
  server,
}) => {
  await openStoredMatch(page, recordedMatch('BBB' + 'A'.repeat(13)));
  await page.getByTestId('open-publish').click();
  const owner = await completeSignIn(page, 'Aiko');
  await expect(page.getByTestId('publish-title')).toHaveValue('11–2');
  await page.getByTestId('publish-title').fill('x'.repeat(61));
  await page.getByTestId('publish').click();
  await expect(page.getByText('Use at most 60 characters')).toBeVisible();
  await page.getByTestId('publish-screen').getByTestId('back').click();
  await page.getByTestId('dialog-cancel').click();

  const title = '日曜の決勝 <b>&';
  const link = await publishAs(page, title);
  await expectAccessible(page);
  await screenshot(page, 'publish');
  for (const button of ['copy-replay', 'share-replay']) {
    await page.evaluate(() => navigator.clipboard.writeText(''));
    await page.getByTestId(button).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  }

  const visitor = await newDevice({ locale: 'ja-JP' });
  await visitor.goto(link);
  await expect(visitor.getByTestId('replay-title')).toHaveText(title);
  await expect(visitor.getByTestId('replay-owner')).toHaveText('Aiko');
  await expect(visitor.getByTestId('commentary')).toContainText(/[AB][12]のサードショットドロップ/);
  await expect(visitor.getByTestId('report')).toBeVisible();
  expect(await visitor.content()).not.toMatch(/Mika|Kenji|Somchai|Dewi/);
  await expectAccessible(visitor);
  await screenshot(visitor, 'replay-public-ja');
  const image = await visitor.locator('meta[property="og:image"]').getAttribute('content');
  expect((await visitor.request.get(image)).headers()['content-type']).toBe('image/png');

  await visitor.getByTestId('like').click();
  await completeSignIn(visitor, 'Fan');
  await expect(visitor.getByTestId('like')).toBeChecked();
  await expect(visitor.getByTestId('like-count')).toHaveText('1');
  await expect
    .poll(async () => (await owner.get(`/api/replays/${link.split('/').at(-1)}`)).body.likeCount)
    .toBe(1);

  await page.getByTestId('unpublish').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('replay-link')).toHaveCount(0);
  await visitor.reload();
  await expect(visitor.getByTestId('replay-gone')).toBeVisible();
  expect((await visitor.request.get(image)).status()).toBe(404);

  const secondLink = await publishAs(page, 'Again');
  expect(secondLink).not.toBe(link);
  const moderator = await server.signIn('Moderator');
  await server.runCommand('add-moderator', moderator.id);
  await moderator.put(`/api/moderation/content/replay/${secondLink.split('/').at(-1)}`, { hidden: true });
  await page.getByTestId('publish').click();
  await expect(page.getByTestId('publish-error')).toContainText('A moderator has hidden this replay');
  await page.reload();
  await expect(page.getByTestId('replay-hidden')).toBeVisible();
  await page.getByTestId('unpublish').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('unpublish')).toHaveCount(0);
  await moderator.put(`/api/moderation/content/replay/${secondLink.split('/').at(-1)}`, { hidden: false });
  expect((await visitor.request.get(secondLink)).status()).toBe(404);
});

test('a match that is played on after publishing says so, and Update moves its default title too', async ({
  page,
  newDevice,
}) => {
  await signIn(page, 'Aiko');
  await startMatch(page, ['scoring-rally']);
  await play(page, 'A'.repeat(11));
  await openPublish(page);
  const link = await publishAs(page, '11–0');
  await page.goBack();
  await expect(page.getByTestId('open-publish')).toContainText('Published');

  await page.getByTestId('undo').click();
  await chooseFromMenu(page, 'open-publish');
  await expect(page.getByTestId('unpublish')).toBeEnabled();
  await page.goBack();
  await play(page, 'BBA');
  await expect(page.getByTestId('replay-outdated')).toContainText('11–0');
  await openPublish(page);
  await expect(page.getByTestId('publish-screen').getByTestId('replay-outdated')).toBeVisible();
  await page.getByTestId('publish').click();
  await expect(page.getByTestId('replay-outdated')).toHaveCount(0);

  const visitor = await newDevice();
  await visitor.clock.install();
  await openFeed(visitor);
  const card = visitor.getByTestId('feed-card').filter({ hasText: 'Aiko' }).filter({ hasText: '11–2' });
  await expect(card).toHaveCount(1);
  await page.goto(link);
  await expect(page.getByTestId('replay-title')).toHaveText('11–2');
  await page.getByTestId('unpublish').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('replay-gone')).toBeVisible();
  await visitor.clock.fastForward(15_000);
  await expect(card).toHaveCount(0);
});

test('the feed pages, follows a like made on a replay, and says when it is offline', async ({
  page,
  server,
}) => {
  const long = await server.signIn('Somchai Tangjitpakdeewong-Lee');
  const short = await server.signIn('Dewi');
  const match = () => recordedMatch('A'.repeat(11), { mode: 'score' });
  for (let number = 1; number <= 20; number++) await publishMatch(short, `Match ${number}`, match());
  await publishMatch(long, 'นัดชิงชนะเลิศวันอาทิตย์ที่สนามกลางแจ้งของสโมสรพิกเคิลบอล');

  await openFeed(page);
  const cards = page.getByTestId('feed-card');
  await expect(cards.nth(1)).toContainText('Match 20');
  await cards.first().getByTestId('like').click();
  await completeSignIn(page, 'Fan');
  await expect(cards.first().getByTestId('like')).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'feed');

  await cards.nth(1).getByTestId('open-entry').click();
  await page.getByTestId('replay').getByTestId('like').click();
  await page.getByTestId('replay').getByTestId('back').click();
  await expect(cards.nth(1).getByTestId('like-count')).toHaveText('1');
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    await expect(page.getByText('Match 1', { exact: true })).toBeAttached({ timeout: 500 });
  }).toPass();

  await page.context().setOffline(true);
  const heart = cards.filter({ has: page.getByText('Match 1', { exact: true }) }).getByTestId('like');
  await heart.click();
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await expect(heart).not.toBeChecked();
  await expect(page.getByTestId('offline-banner')).toHaveText("You're offline");
  await expect(page.getByTestId('offline-banner')).toBeInViewport();
  await page.emulateMedia({ colorScheme: 'dark' });
  await screenshot(page, 'feed-offline-dark');
});

test('the feed tells Mark from Mary, and gives one member the same letters on every card', async ({
  page,
  server,
}) => {
  const [mark, mary] = [await server.signIn('Mark'), await server.signIn('Mary')];
  for (const member of [mark, mary, mark]) await publishMatch(member, 'Initials');
  await openFeed(page);
  await expect(page.getByTestId('feed-card').filter({ hasText: 'Initials' })).toContainText([
    'Mk',
    'My',
    'Mk',
  ]);
});
