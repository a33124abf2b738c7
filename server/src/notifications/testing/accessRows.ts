import type { AccessRow } from '../../../testing/access';
import { createPlan } from '../../plans/testing/plans';

const secret = 'A private invitation';

export const notificationAccessRows: AccessRow[] = [
  {
    route: 'GET /api/notifications',
    guest: 401,
    stranger: 200,
    owner: 200,
    async prepare({ server, owner }) {
      await createPlan(await server.signIn('Host'), [owner], { title: secret });
      return { secret };
    },
  },
  {
    route: 'DELETE /api/notifications/:id',
    guest: 401,
    stranger: 204,
    owner: 204,
    async prepare({ server, owner }) {
      await createPlan(await server.signIn('Host'), [owner]);
      const [{ id }] = (await owner.get('/api/notifications')).body;
      return { url: `/api/notifications/${id}` };
    },
  },
  {
    route: 'POST /api/notifications/seen',
    guest: 401,
    stranger: 204,
    owner: 204,
    async prepare({ server, owner }) {
      await createPlan(await server.signIn('Host'), [owner]);
      const [{ id }] = (await owner.get('/api/notifications')).body;
      return { body: { ids: [id] } };
    },
  },
];
