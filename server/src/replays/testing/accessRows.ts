import type { AccessRow } from '../../../testing/access';
import { publishMatch } from './publishMatch';

const open = { guest: 200, stranger: 200, owner: 200 };
const members = { guest: 401, stranger: 200, owner: 200 };

/** The secret is the owner's match id, or for a route that is given that id, the replay's title. */
function row(route: string, statuses: typeof open, body?: unknown): AccessRow {
  return {
    route,
    ...statuses,
    async prepare({ owner }) {
      const title = 'Sunday final';
      const { match, slug } = await publishMatch(owner, title);
      const url = route.split(' ')[1]!.replace(':slug', slug).replace(':id', match.id);
      return { url, body, secret: route.includes(':id') ? title : match.id };
    },
  };
}

export const replayAccessRows: AccessRow[] = [
  // Match ids are per account, so a stranger asks about a match of their own that does not exist.
  row('GET /api/matches/:id/replay', members),
  row('PUT /api/matches/:id/replay', { ...members, stranger: 404 }, { title: 'Renamed' }),
  row('DELETE /api/matches/:id/replay', members),
  row('DELETE /api/replays/:slug', { ...members, stranger: 404 }),
  row('GET /api/feed', open),
  row('GET /api/replays/:slug', open),
  row('GET /api/replays/:slug/image.png', open),
  row('GET /replay/:slug', open),
  row('PUT /api/replays/:slug/like', members),
  row('DELETE /api/replays/:slug/like', members),
];
