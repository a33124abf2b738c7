import type { AccessRow } from '../../../testing/access';
import { expectOk } from '../../../testing/client';
import { newMatch, syncRequest, uploadOf } from './records';

export const syncAccessRows: AccessRow[] = [
  {
    route: 'POST /api/sync',
    guest: 401,
    stranger: 200,
    owner: 200,
    async prepare({ owner }) {
      const secret = 'Private name';
      const match = newMatch({ players: [secret, '', '', ''].map((name) => ({ name })) });
      expectOk(await owner.post('/api/sync', syncRequest([uploadOf(match)])));
      // An older record under the same id would lose to the owner's, and be answered with it.
      return { body: syncRequest([uploadOf(newMatch({ id: match.id, updatedAt: 1 }))]), secret };
    },
  },
  {
    route: 'POST /api/sync/former-account',
    guest: 401,
    stranger: 200,
    owner: 200,
    prepare: async ({ owner }) => ({ body: { userId: owner.id } }),
  },
];
