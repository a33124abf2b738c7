import type { AccessRow } from '../../../testing/access';
import { photoForm } from '../../../testing/client';

export const mediaAccessRows: AccessRow[] = [
  {
    route: 'POST /media',
    guest: 401,
    stranger: 201,
    owner: 201,
    prepare: async () => ({ body: await photoForm() }),
  },
  {
    route: 'GET /media/:key',
    guest: 200,
    stranger: 200,
    owner: 200,
    prepare: async ({ owner }) => ({ url: `/media/${await owner.uploadPhoto()}` }),
  },
];
