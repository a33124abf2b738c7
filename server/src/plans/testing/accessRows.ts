import type { AccessRow } from '../../../testing/access';
import { addTestVenue } from '../../venues/testing/venues';
import { createPlan, planFields } from './plans';

const secret = 'A private practice';
const ownerOnly = { guest: 401, stranger: 404, moderator: 404, owner: 200 };

function onPlan(path: string, body?: unknown): AccessRow['prepare'] {
  return async ({ owner }) => {
    const { id } = await createPlan(owner, [], { title: secret });
    return { url: path.replace(':id', id), body, secret };
  };
}

export const planAccessRows: AccessRow[] = [
  { route: 'GET /api/plans', guest: 401, stranger: 200, owner: 200, prepare: onPlan('/api/plans') },
  { route: 'GET /api/plans/:id', ...ownerOnly, prepare: onPlan('/api/plans/:id') },
  {
    route: 'PUT /api/plans/:id',
    ...ownerOnly,
    async prepare({ server, owner }) {
      const [partner, venue] = [await server.signIn('Partner'), await addTestVenue(server.db)];
      const { id } = await createPlan(owner, [partner], { title: secret });
      const body = planFields({ venueId: venue.id, placeText: '', note: 'Balls', inviteeIds: [partner.id] });
      return { url: `/api/plans/${id}`, body, secret };
    },
  },
  { route: 'POST /api/plans/:id/cancel', ...ownerOnly, prepare: onPlan('/api/plans/:id/cancel') },
  {
    route: 'PUT /api/plans/:id/answer',
    ...ownerOnly,
    prepare: onPlan('/api/plans/:id/answer', { status: 'maybe' }),
  },
];
