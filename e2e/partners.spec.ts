import { expectAccessible } from './support/accessibility';
import { completeSignIn, expect, signIn, signOut, test } from './support/members';
import { openBlocked, openReportSheet } from './support/moderation';
import {
  makePartners,
  openInvite,
  openInviteSheet,
  openPartner,
  openPartners,
  sendInvite,
} from './support/partners';
import { startSession } from './support/sessions';
import { storedItems } from './support/storage';

test.use({ viewport: { width: 360, height: 740 }, permissions: ['clipboard-read', 'clipboard-write'] });

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
const storedText = async (page, kind) =>
  Object.entries(await storedItems(page))
    .filter(([key]) => key.includes(kind))
    .join();

test('opening an invite and signing in makes both partners, once', async ({ page, newDevice }) => {
  await signIn(page, 'Aya');
  const link = await openInviteSheet(page);
  const token = link.match(/\/invite\/([A-Za-z\d]{22})\b/)[1];
  await expectAccessible(page);
  await page.getByTestId('share-invite').click();
  await expect.poll(() => clipboardOf(page)).toBe(`Be my pickleball partner: ${link}`);
  await page.getByTestId('copy-invite-link').click();
  await expect.poll(() => clipboardOf(page)).toBe(link);

  const invitee = await newDevice({ colorScheme: 'dark' });
  await invitee.goto(link);
  await expect(invitee.getByTestId('invite-open')).toBeVisible();
  await invitee.getByTestId('sign-in').click();
  await completeSignIn(invitee, 'Ken');
  await expect(invitee.getByTestId('portrait-name')).toHaveText('Aya');
  await expectAccessible(invitee);
  await invitee.reload();
  await invitee.getByTestId('see-partners').click();
  await expect(invitee.getByTestId('person-name')).toHaveText(['Aya']);

  await expect(page.getByTestId('invite-accepted')).toBeVisible();
  await page.getByTestId('new-invite').click();
  await expect(page.getByTestId('invite-link')).not.toContainText(token);
  await page.getByTestId('close-sheet').click();
  await expect(page.getByTestId('person-name')).toHaveText(['Ken']);

  await openInvite(page, token);
  await expect(page.getByTestId('invite-own')).toBeVisible();
  await signOut(invitee);
  await openInvite(invitee, token);
  await expect(invitee.getByTestId('invite-used')).toBeVisible();
  await openInvite(invitee, token.slice(1));
  await expect(invitee.getByTestId('invite-unknown')).toBeVisible();
});

test('the pickers offer partners, also offline, and never to the next user', async ({ page, server }) => {
  const aya = await signIn(page, 'Aya');
  const kens = [await server.signIn('Ken'), await server.signIn('Ken')];
  for (const ken of kens) await makePartners(aya, ken);
  await openPartners(page);
  await expect(page.getByTestId('person-name')).toHaveText(['Ken', 'Ken (2)']);
  await expectAccessible(page);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/match/new');
  await expect(page.getByTestId('suggested-name')).toContainText(['Aya (you)', 'Ken', 'Ken (2)']);
  await page.getByTestId('suggested-name').last().click();
  await expect(page.getByTestId('player-a1')).toHaveValue('Ken');
  await page.getByTestId('suggested-name').first().click();
  await expect(page.getByTestId('suggested-name')).toContainText(['Ken']);
  await page.getByTestId('start-match').click();
  await expect
    .poll(() => storedText(page, '/match/'))
    .toContain(
      JSON.stringify([
        { name: 'Ken', userId: kens[1].id },
        { name: 'Aya', userId: aya.id },
      ]).slice(0, -1),
    );

  await page.goto('/session/new');
  await expect(page.getByTestId('partner-name')).toContainText(['Aya (you)', 'Ken', 'Ken (2)']);
  for (const place of [2, 1]) await page.getByTestId('partner-name').nth(place).click();
  await expect(page.getByTestId('attendee')).toHaveCount(2);
  await expect(page.getByTestId('partner-name')).toHaveCount(1);
  await page.getByTestId('format-singles').click();
  await page.getByTestId('start-session').click();
  await expect.poll(() => storedText(page, '/session/')).toMatch(new RegExp(`${kens[1].id}.+${kens[0].id}`));

  await page.unroute('**/api/**');
  await signOut(page);
  await signIn(page, 'Mei');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/session/new');
  await expect(page.getByTestId('partner-name')).toHaveCount(1);
  await expect(page.getByTestId('partner-name')).toContainText('Mei (you)');
});

test('a partner who joins a session late is scored live under their account', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name);
  const ken = await server.signIn('Ken');
  await makePartners(await signIn(page, 'Aya'), ken);
  await startSession(page, ['Bo', 'Cy'], ['format-singles']);
  await id('view-players').click();
  await id('partner-name').filter({ hasText: 'Ken' }).click();
  await expect(id('partner-name')).toHaveText([/Aya/]);
  await id('view-rounds').click();
  await id('next-round').click();
  await id('score-live').click();
  await expect
    .poll(() => storedText(page, '/match/'))
    .toContain(JSON.stringify({ name: 'Ken', userId: ken.id }));

  await page.goto('/sessions');
  await id('delete-session').click();
  await expect(page.getByRole('dialog')).toContainText('your other devices too');
});

test('a profile invites to practice, removes and blocks', async ({ page, server }) => {
  const aya = await signIn(page, 'Aya');
  const [ken, rude] = [await server.signIn('Ken'), await server.signIn('W'.repeat(30))];
  for (const partner of [ken, rude]) await makePartners(aya, partner);

  await openPartner(page, 'Ken');
  await page.getByTestId('invite-to-practice').click();
  await expect(page).toHaveURL(`/plan/new?invite=${ken.id}`);
  await openPartner(page, 'Ken');
  await page.getByTestId('remove-partner').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('person-name')).toHaveText([rude.user.displayName]);
  expect((await ken.get('/api/partners')).body).toEqual([]);

  await page.getByTestId('partner').click();
  await expect(page.getByTestId('portrait-name')).toBeVisible();
  await expectAccessible(page);
  await openReportSheet(page);
  await page.getByTestId('block').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('no-partners')).toBeVisible();
  await openInvite(page, await sendInvite(rude));
  await expect(page.getByTestId('invite-blocked')).toBeVisible();

  await openBlocked(page);
  await expectAccessible(page);
  await page.getByTestId('unblock').click();
  await expect(page.getByTestId('no-blocked')).toBeVisible();
});

test('an open list shows an invite being accepted, and an unused one can be withdrawn', async ({
  page,
  server,
}) => {
  const [aya, ken] = [await signIn(page, 'Aya'), await server.signIn('Ken')];
  const [accepted, unused] = [await sendInvite(aya), await sendInvite(aya)];
  await openPartners(page);
  await expect(page.getByTestId('open-invite')).toHaveCount(2);
  await ken.post(`/api/invites/${accepted}/accept`);
  await expect(page.getByTestId('partner')).toContainText('Ken');
  await expect(page.getByTestId('open-invite')).toHaveCount(1);
  await page.getByTestId('withdraw-invite').click();
  await expect(page.getByTestId('open-invite')).toHaveCount(0);
  await openInvite(page, unused);
  await expect(page.getByTestId('invite-unknown')).toBeVisible();
});
