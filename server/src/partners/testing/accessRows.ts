import type { AccessRow } from '../../../testing/access';
import type { Client } from '../../../testing/client';
import { makePartners, newToken, sendInvite } from './partners';

async function newInviteId(sender: Client): Promise<string> {
  return (await sender.post('/api/invites', { token: newToken() })).body.id;
}

export const partnerAccessRows: AccessRow[] = [
  {
    route: 'GET /api/partners',
    guest: 401,
    stranger: 200,
    owner: 200,
    async prepare({ owner, moderator }) {
      await makePartners(owner, moderator);
      return { secret: moderator.id };
    },
  },
  {
    route: 'DELETE /api/partners/:id',
    guest: 401,
    stranger: 204,
    owner: 204,
    async prepare({ owner, moderator }) {
      await makePartners(owner, moderator);
      return { url: `/api/partners/${moderator.id}` };
    },
  },
  {
    route: 'POST /api/invites',
    guest: 401,
    stranger: 409,
    owner: 200,
    async prepare({ owner }) {
      const body = { token: newToken() };
      await owner.post('/api/invites', body);
      return { body };
    },
  },
  {
    route: 'GET /api/invites/:token',
    guest: 200,
    stranger: 200,
    owner: 200,
    prepare: async ({ owner }) => ({
      url: `/api/invites/${await sendInvite(owner)}`,
      secret: owner.user.displayName,
    }),
  },
  {
    route: 'POST /api/invites/:token/accept',
    guest: 401,
    stranger: 200,
    moderator: 410,
    owner: 409,
    prepare: async ({ owner }) => ({ url: `/api/invites/${await sendInvite(owner)}/accept` }),
  },
  {
    route: 'GET /api/invites',
    guest: 401,
    stranger: 200,
    owner: 200,
    prepare: async ({ owner }) => ({ secret: await newInviteId(owner) }),
  },
  {
    route: 'DELETE /api/invites/:id',
    guest: 401,
    stranger: 204,
    owner: 204,
    prepare: async ({ owner }) => ({ url: `/api/invites/${await newInviteId(owner)}` }),
  },
];
