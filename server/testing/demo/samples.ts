import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { createPlan } from '../../src/plans/testing/plans';
import { publishMatch } from '../../src/replays/testing/publishMatch';
import type { BuiltServer } from '../builtServer';
import { expectOk } from '../client';

const PLAYERS = ['Sample Mika', 'Sample Kenji', 'Sample Somchai', 'Sample Dewi', 'Sample Jiho'];
/** A trails by four, and wins 11–6. */
const RALLY_WINNERS = 'BBBBBAAAAAAABBBBAAAAAAAA';
const COURT_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1040" height="640" viewBox="-4 -6 52 32">
  <rect x="-4" y="-6" width="52" height="32" fill="seagreen"/>
  <path d="M0 0h44v20h-44zM15 0v20M29 0v20M22 -1v22M0 10h15M29 10h15" fill="steelblue" stroke="white" stroke-width=".25"/>
</svg>`;

/** Fills an empty server through its routes and commands, as members and an operator would. */
export async function addSamples(server: Pick<BuiltServer, 'signIn' | 'runCommand'>) {
  const players = [];
  for (const name of PLAYERS) players.push(await server.signIn(name));
  const [organizer, ...partners] = players;
  const moderator = await server.signIn('Sample Moderator');
  await server.runCommand('add-moderator', moderator.id);

  await server.runCommand('import-venues', path.join(import.meta.dirname, 'venues.csv'));
  const [venue] = expectOk(await organizer.get('/api/venues?q=Riverside')).venues;
  const photoKeys = [await organizer.uploadPhoto(await sharp(Buffer.from(COURT_DRAWING)).png().toBuffer())];
  const review = { rating: 5, text: 'A sample review. The picture is a drawing.', photoKeys };
  expectOk(await organizer.put(`/api/venues/${venue.id}/review`, review));
  expectOk(await organizer.put(`/api/favorites/${venue.id}`));

  const startsAt = new Date().setHours(24 + 18, 0, 0, 0);
  const plan = await createPlan(organizer, partners, {
    title: 'Sample practice',
    startsAt,
    venueId: venue.id,
  });
  for (const partner of partners)
    expectOk(await partner.put(`/api/plans/${plan.id}/answer`, { status: 'attending' }));

  const match = recordedMatch(RALLY_WINNERS, {
    players: players.slice(0, 4).map(({ id, user }) => ({ name: user.displayName, userId: id })),
  });
  const { slug } = await publishMatch(organizer, 'Sample replay', match);
  expectOk(await partners[0].put(`/api/replays/${slug}/like`));

  const request = { name: 'Sample School Gym', lat: 35.69, lng: 139.72, note: 'A sample request.' };
  expectOk(
    await partners[1].post('/api/venue-requests', {
      id: randomUUID(),
      address: '',
      indoor: true,
      ...request,
    }),
  );
  expectOk(await partners[2].post('/api/reports', { target: { kind: 'replay', id: slug }, reason: 'spam' }));

  return {
    organizer,
    moderator,
    ids: { venueId: venue.id, planId: plan.id, partnerId: partners[0].id, slug },
  };
}
