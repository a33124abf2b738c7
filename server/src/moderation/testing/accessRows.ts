import type { AccessRow } from '../../../testing/access';
import { addTestVenue } from '../../venues/testing/venues';
import { seedReview, seedVenueRequest } from './content';

const moderatorsRead = { guest: 401, stranger: 403, moderator: 200, owner: 403 };
const moderatorsWrite = { ...moderatorsRead, moderator: 204 };

export const moderationAccessRows: AccessRow[] = [
  {
    route: 'POST /api/reports',
    guest: 401,
    stranger: 204,
    owner: 409,
    prepare: async ({ owner }) => ({ body: { target: { kind: 'user', id: owner.id }, reason: 'spam' } }),
  },
  {
    route: 'GET /api/blocks',
    guest: 401,
    stranger: 200,
    owner: 200,
    async prepare({ owner, moderator }) {
      await owner.post('/api/blocks', { kind: 'user', id: moderator.id });
      return { secret: moderator.id };
    },
  },
  {
    route: 'POST /api/blocks',
    guest: 401,
    stranger: 204,
    owner: 409,
    prepare: async ({ owner }) => ({ body: { kind: 'user', id: owner.id } }),
  },
  {
    route: 'DELETE /api/blocks/:id',
    guest: 401,
    stranger: 204,
    owner: 204,
    prepare: async ({ moderator }) => ({ url: `/api/blocks/${moderator.id}` }),
  },
  { route: 'GET /api/moderation/venue-requests', ...moderatorsRead },
  { route: 'GET /api/moderation/reports', ...moderatorsRead },
  { route: 'GET /api/moderation/hidden', ...moderatorsRead },
  {
    route: 'PUT /api/moderation/venue-requests/:id',
    ...moderatorsWrite,
    prepare: async ({ server, owner }) => ({
      url: `/api/moderation/venue-requests/${(await seedVenueRequest(server.db, owner.id)).id}`,
      body: { status: 'approved' },
    }),
  },
  {
    route: 'DELETE /api/moderation/reports/:kind/:id',
    ...moderatorsWrite,
    prepare: async ({ owner }) => ({ url: `/api/moderation/reports/user/${owner.id}` }),
  },
  {
    route: 'PUT /api/moderation/content/:kind/:id',
    ...moderatorsWrite,
    prepare: async ({ server, owner }) => ({
      url: `/api/moderation/content/review/${(await seedReview(server.db, owner.id, true)).id}`,
      body: { hidden: false },
    }),
  },
  {
    route: 'POST /api/moderation/members/:id',
    ...moderatorsWrite,
    prepare: async ({ owner }) => ({
      url: `/api/moderation/members/${owner.id}`,
      body: { action: 'allowPosting' },
    }),
  },
  {
    route: 'GET /api/moderation/venues/:id',
    ...moderatorsRead,
    prepare: async ({ server }) => ({ url: `/api/moderation/venues/${(await addTestVenue(server.db)).id}` }),
  },
  {
    route: 'PUT /api/moderation/venues/:id',
    ...moderatorsWrite,
    async prepare({ server }) {
      const { id, ...body } = await addTestVenue(server.db);
      return { url: `/api/moderation/venues/${id}`, body };
    },
  },
  {
    route: 'POST /api/moderation/venues/:id/merge',
    ...moderatorsWrite,
    prepare: async ({ server }) => ({
      url: `/api/moderation/venues/${(await addTestVenue(server.db)).id}/merge`,
      body: { keptId: (await addTestVenue(server.db)).id },
    }),
  },
  {
    route: 'DELETE /api/moderation/venues/:id',
    ...moderatorsWrite,
    prepare: async ({ server }) => ({ url: `/api/moderation/venues/${(await addTestVenue(server.db)).id}` }),
  },
];
