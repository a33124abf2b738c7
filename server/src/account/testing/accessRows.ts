import type { AccessRow } from '../../../testing/access';

const ownAccountOnly = { guest: 401, stranger: 200, owner: 200 };

export const userAccessRows: AccessRow[] = [
  { route: 'GET /api/me', ...ownAccountOnly, prepare: async ({ owner }) => ({ secret: owner.id }) },
  {
    route: 'PATCH /api/me',
    ...ownAccountOnly,
    stranger: 400,
    prepare: async ({ owner }) => ({
      body: { displayName: 'Renamed', locale: 'ja', avatarKey: await owner.uploadPhoto() },
    }),
  },
  { route: 'DELETE /api/me', guest: 401, stranger: 204, owner: 204 },
];
