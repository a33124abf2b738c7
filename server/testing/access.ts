import { authAccessRows } from '../src/account/auth/testing/accessRows';
import { mediaAccessRows } from '../src/media/testing/accessRows';
import { moderationAccessRows } from '../src/moderation/testing/accessRows';
import { notificationAccessRows } from '../src/notifications/testing/accessRows';
import { partnerAccessRows } from '../src/partners/testing/accessRows';
import { planAccessRows } from '../src/plans/testing/accessRows';
import { replayAccessRows } from '../src/replays/testing/accessRows';
import { syncAccessRows } from '../src/replica/testing/accessRows';
import { userAccessRows } from '../src/account/testing/accessRows';
import { venueAccessRows } from '../src/venues/testing/accessRows';
import type { TestMember } from './client';
import type { TestServer } from './testServer';

/** The status each caller gets for one valid request about the owner's data. Callers go in this order. */
export type AccessRow = {
  /** As registered, such as `GET /api/plans/:id`. */
  route: string;
  guest: number;
  stranger: number;
  moderator?: number;
  owner: number;
  /** Makes the owner's data. `secret` is text that no answer to the guest or the stranger may hold. */
  prepare?(scene: {
    server: TestServer;
    owner: TestMember;
    stranger: TestMember;
    moderator: TestMember;
  }): Promise<{ url?: string; body?: unknown; secret?: string }>;
};

const open = { guest: 200, stranger: 200, owner: 200 };

export const ACCESS_ROWS: AccessRow[] = [
  { route: 'GET /health', ...open },
  { route: 'GET /api/config', ...open },
  { route: 'GET /.well-known/apple-app-site-association', ...open },
  { route: 'GET /.well-known/assetlinks.json', ...open },
  { route: 'GET /*', ...open, prepare: async () => ({ url: '/index.html' }) },
  ...authAccessRows,
  ...userAccessRows,
  ...mediaAccessRows,
  ...syncAccessRows,
  ...partnerAccessRows,
  ...moderationAccessRows,
  ...planAccessRows,
  ...notificationAccessRows,
  ...venueAccessRows,
  ...replayAccessRows,
];

/** Signs in new members and makes the row's request. */
export async function prepareRow(server: TestServer, row: AccessRow) {
  const members = {
    owner: await server.signIn('Owner'),
    stranger: await server.signIn('Stranger'),
    moderator: await server.signInModerator(),
  };
  const [method, pattern] = row.route.split(' ');
  const { url = pattern, body, secret } = (await row.prepare?.({ server, ...members })) ?? {};
  return { callers: { guest: server.guest, ...members }, method, url, body, secret };
}
