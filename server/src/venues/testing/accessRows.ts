import { randomUUID } from 'node:crypto';
import type { AccessRow } from '../../../testing/access';
import { expectOk } from '../../../testing/client';
import { addTestVenue } from './venues';

const open = { guest: 200, stranger: 200, owner: 200 };
const members = (status: number) => ({ guest: 401, stranger: status, owner: status });

/** A venue that the owner has reviewed and keeps as a favorite. */
function atVenue(
  request: (venueId: string) => { url?: string; body?: unknown; secret?: string },
): AccessRow['prepare'] {
  return async ({ server, owner }) => {
    const { id } = await addTestVenue(server.db);
    expectOk(await owner.put(`/api/venues/${id}/review`, { rating: 4 }));
    expectOk(await owner.put(`/api/favorites/${id}`));
    return request(id);
  };
}

export const venueAccessRows: AccessRow[] = [
  {
    route: 'GET /api/venues',
    ...open,
    prepare: atVenue(() => ({ url: '/api/venues?q=court&lat=35&lng=139' })),
  },
  {
    route: 'GET /api/venues/pins',
    ...open,
    prepare: atVenue(() => ({ url: '/api/venues/pins?zoom=0&south=-90&north=90&west=-180&east=180' })),
  },
  { route: 'GET /api/venues/:id', ...open, prepare: atVenue((id) => ({ url: `/api/venues/${id}` })) },
  {
    route: 'GET /api/venues/:id/reviews',
    ...open,
    prepare: atVenue((id) => ({ url: `/api/venues/${id}/reviews` })),
  },
  {
    route: 'GET /api/venues/:id/review',
    ...members(200),
    prepare: atVenue((id) => ({ url: `/api/venues/${id}/review` })),
  },
  {
    route: 'PUT /api/venues/:id/review',
    ...members(200),
    prepare: atVenue((id) => ({
      url: `/api/venues/${id}/review`,
      body: { rating: 5, text: 'Good lights', photoKeys: [] },
    })),
  },
  {
    route: 'DELETE /api/venues/:id/review',
    ...members(204),
    prepare: atVenue((id) => ({ url: `/api/venues/${id}/review` })),
  },
  { route: 'GET /api/favorites', ...members(200), prepare: atVenue((id) => ({ secret: id })) },
  {
    route: 'PUT /api/favorites/:id',
    ...members(204),
    prepare: atVenue((id) => ({ url: `/api/favorites/${id}` })),
  },
  {
    route: 'DELETE /api/favorites/:id',
    ...members(204),
    prepare: atVenue((id) => ({ url: `/api/favorites/${id}` })),
  },
  { route: 'GET /api/venue-requests', ...members(200) },
  {
    route: 'POST /api/venue-requests',
    ...members(204),
    // The stranger has used the id by then.
    owner: 409,
    prepare: async () => ({
      body: {
        id: randomUUID(),
        name: 'New gym',
        lat: 35,
        lng: 139,
        address: 'Chuo',
        indoor: true,
        note: 'Opened in May',
      },
    }),
  },
];
