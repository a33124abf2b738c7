import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ACCESS_ROWS, prepareRow } from '../../testing/access';
import { useTestServer } from '../../testing/useTestServer';

const server = useTestServer();

async function tablesThatMention(text: string) {
  const { rows } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const searches = rows.map(
    ({ name }) =>
      sql`select ${name}::text as name from ${sql.identifier(name)} t where strpos(t::text, ${text}) > 0`,
  );
  return (await server.db.execute(sql.join(searches, sql` union `))).rows.map(({ name }) => name);
}

test('name and language are saved to the account and seen from another device', async () => {
  const phone = await server.signIn('Ken');
  await phone.patch('/api/me', { displayName: '  健\u0000 太 ', locale: 'ja', isModerator: true });
  const computer = await server.signIn('Ken', phone.subject);
  expect(computer.user).toMatchObject({
    id: phone.id,
    displayName: '健 太',
    locale: 'ja',
    isModerator: false,
  });
});

test('a name is 1 to 30 characters, however they are encoded', async () => {
  const member = await server.signIn();
  const rename = (displayName) => member.patch('/api/me', { displayName });
  expect((await rename('🏓'.repeat(30))).status).toBe(200);
  expect((await rename('a'.repeat(31))).body.message).toBe('body/displayName: must be at most 30 characters');
  expect((await rename(' ')).status).toBe(400);
});

test('a name or photo changed elsewhere is not overwritten unseen, and does not hold up the other', async () => {
  const member = await server.signIn('Ken');
  const save = async (change) => (await member.patch('/api/me', { ...change, seen: member.user })).body;
  await save({ displayName: 'Kenji' });
  expect(await save({ displayName: 'Kenta' })).toMatchObject({ code: 'profile_changed' });
  expect(await save({ avatarKey: await member.uploadPhoto() })).toMatchObject({ displayName: 'Kenji' });
  expect(await save({ avatarKey: null })).toMatchObject({ code: 'profile_changed' });
  expect(await save({ displayName: 'Kenji' })).toMatchObject({ avatarUrl: expect.any(String) });
});

test('an operator finds a member by name', async () => {
  const member = await server.signIn('Somchai');
  expect(await server.runCommand('members', 'ＳＯＭ')).toMatch(new RegExp(`^${member.id}.*Somchai$`));
  await expect(server.runCommand('members', 'a', 'b')).rejects.toThrow('Usage');
});

test('a deleted account is signed out everywhere, and signing in again starts afresh', async () => {
  const [phone, bystander] = [await server.signIn(), await server.signIn()];
  const computer = await server.signIn('Member', phone.subject);
  expect(await tablesThatMention(phone.id)).toContain('users');
  expect((await phone.delete('/api/me')).status).toBe(204);
  const refusal = { status: 401, body: { code: 'account_deleted' } };
  expect(await computer.get('/api/me')).toMatchObject(refusal);
  expect(await phone.delete('/api/me')).toMatchObject(refusal);
  expect((await bystander.get('/api/me')).status).toBe(200);
  expect((await server.signIn('Member', phone.subject)).id).not.toBe(phone.id);
});

test.each(ACCESS_ROWS.filter(({ route }) => /^(POST|PUT|PATCH) \/(api|media)/.test(route)))(
  'deleting an account leaves nothing of it after $route',
  async (row) => {
    const { callers, method, url, body } = await prepareRow(server, row);
    const members = [callers.stranger, callers.moderator, callers.owner];
    for (const member of members) await member.request(method, url, body);
    for (const member of members) {
      expect((await member.delete('/api/me')).status).toBe(204);
      expect(await tablesThatMention(member.id)).toEqual([]);
    }
  },
);

test('no foreign key can hold up a deletion', async () => {
  const { rows } = await server.db.execute(
    sql`select conname from pg_constraint where contype = 'f' and confdeltype not in ('c', 'n')`,
  );
  expect(rows).toEqual([]);
});
