import { expect, test } from 'vitest';
import { ACCESS_ROWS, prepareRow } from '../testing/access';
import { useTestServer } from '../testing/useTestServer';

const server = useTestServer();

test('every route has a row, and every row a route', () => {
  expect([...new Set(ACCESS_ROWS.map((row) => row.route))].sort()).toEqual([...server.routes].sort());
});

test.each(ACCESS_ROWS)('$route gives each caller only what they may have', async (row) => {
  const { callers, method, url, body, secret } = await prepareRow(server, row);
  for (const role of ['guest', 'stranger', 'moderator', 'owner'] as const) {
    if (row[role] === undefined) continue;
    const response = await callers[role].request(method, url, body);
    expect(response.status, `${role} got ${response.text.slice(0, 200)}`).toBe(row[role]);
    if (secret && (role === 'guest' || role === 'stranger'))
      expect(response.text, role).not.toContain(secret);
  }
});
