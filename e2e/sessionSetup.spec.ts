import { expectAccessible } from './support/accessibility';
import { completeSignIn, expect, expireToken, signIn, test } from './support/members';
import { setUpSession, startSession } from './support/sessions';

test('setup counts who rests, assigns pairs and keeps what was entered', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await setUpSession(page, ['1. Ken', '2. Ken', '3. @Mary Ann']);
  await expect(id('attendee')).toHaveText(['Ken', 'Ken (2)', 'Mary Ann']);
  await expect(id('not-enough-players')).toHaveText('Not enough players');
  await expect(id('start-session')).toBeDisabled();

  await id('player-name').fill('x'.repeat(31));
  await id('add-player').click();
  await expect(page.getByText('Use at most 30 characters')).toBeVisible();
  for (const name of ['Ana', 'Bo']) {
    await id('player-name').fill(name);
    await id('add-player').click();
  }
  await expect(id('resting-count')).toHaveText('Resting each round: 1');
  await expect(id('mix-groups')).toBeHidden();

  await id('format-fixed').click();
  for (const name of ['Bo', 'Ken']) await id('pairs').getByRole('checkbox', { name, exact: true }).click();
  await expect(id('pair')).toHaveText([/Ken.*Bo/, /Ken \(2\).*Needs a partner/, /Mary Ann.*Ana/]);
  await expectAccessible(page);

  await id('format-singles').click();
  await id('courts-1').click();
  await id('remove-attendee').first().click();
  await expect(id('mix-groups')).toBeVisible();

  await id('player-name').fill('Not added');
  await id('start-session').click();
  await id('dialog-cancel').click();
  await id('back').click();
  await id('dialog-cancel').click();
  await expect(id('attendee')).toHaveCount(4);
  await id('back').click();
  await id('dialog-confirm').click();
  await expect(id('no-sessions')).toBeVisible();
});

test('a started session is listed, offers its names again and can be deleted', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await startSession(page, ['Ana', 'Bo', 'Cy', 'Di'], ['courts-1']);
  await page.goto('/sessions');
  await expect(id('session-card')).toContainText('Players: 4 · Courts: 1 · Round 1');
  await expectAccessible(page);

  await id('new-session').click();
  await expect(id('recent-name')).toHaveCount(4);
  await id('back').click();
  await id('delete-session').click();
  await id('dialog-confirm').click();
  await expect(id('no-sessions')).toBeVisible();
  await page.reload();
  await expect(id('no-sessions')).toBeVisible();
});

test('a pasted message shows what it leaves out, and the form survives a reload until it starts', async ({
  page,
}) => {
  const id = (name) => page.getByTestId(name);
  await page.goto('/session/new');
  await id('paste-toggle').click();
  await id('paste-list').fill(
    'Wednesday 7pm, Court 3:\n1. Ana 2. Bo (paid, late)\n3. Cy\n4.\u2060\nWaitlist:\nDi',
  );
  await expect(id('pasted-out')).toHaveText([
    /Wednesday.*not look like a name/,
    /Waitlist/,
    /Di.*waiting or away/,
  ]);
  await expectAccessible(page);
  await id('pasted-out').last().click();
  await id('pasted-in').first().click();
  await id('format-singles').click();
  await page.reload();
  await id('add-pasted').click();
  await id('courts-1').click();
  await page.reload();
  await expect(id('attendee')).toHaveText(['Bo', 'Cy', 'Di']);
  await expect(id('courts-1')).toBeChecked();
  await id('start-session').click();
  await expect(id('current-round')).toBeVisible();
  await page.goto('/session/new');
  await expect(id('recent-name')).toHaveCount(3);
  await expect(id('attendee')).toHaveCount(0);
});

test('a roster picked before a sign-in expires is not left for the next member', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await signIn(page, 'Aya');
  await setUpSession(page, ['Ana', 'Bo']);
  await id('player-name').fill('Cy');
  await expireToken(page);
  await id('from-plan').click();
  await completeSignIn(page, 'Ken');
  await expect(id('player-name')).toHaveValue('');
  await expect(id('attendee')).toHaveCount(0);
});
