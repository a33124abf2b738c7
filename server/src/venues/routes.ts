import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import {
  pinsQuerySchema,
  reviewFieldsSchema,
  venueListQuerySchema,
  venueRequestSchema,
} from '@pickleball/core/venues/schema';
import { memberOf, requireMember, requirePoster } from '../http/guards';
import type { App } from '../http/types';
import { addFavorite, listFavorites, removeFavorite } from './favorites';
import { listVenues } from './listVenues';
import { readPins } from './pins';
import { listOwnRequests, requestVenue } from './requests';
import { deleteReview, listReviews, readVenueDetail, reviewCursorSchema, saveReview } from './reviews';

const params = z.object({ id: idSchema.toLowerCase() });
const forMembers = { onRequest: requireMember };

export async function venueRoutes(app: App): Promise<void> {
  const { db } = app;

  app.get('/api/venues', { schema: { querystring: venueListQuerySchema } }, (request) =>
    listVenues(db, request.query),
  );

  app.get('/api/venues/pins', { schema: { querystring: pinsQuerySchema } }, (request) =>
    readPins(db, request.query),
  );

  app.get('/api/venues/:id', { schema: { params } }, (request) =>
    readVenueDetail(db, request.params.id, request.member?.id),
  );

  app.get(
    '/api/venues/:id/reviews',
    { schema: { params, querystring: z.object({ after: reviewCursorSchema.optional() }) } },
    (request) => listReviews(db, request.params.id, request.member?.id, request.query.after),
  );

  // The review form starts from this. The open route would take an expired token for a guest with no review.
  app.get('/api/venues/:id/review', { ...forMembers, schema: { params } }, (request) =>
    readVenueDetail(db, request.params.id, memberOf(request).id),
  );

  app.put(
    '/api/venues/:id/review',
    { onRequest: requirePoster, schema: { params, body: reviewFieldsSchema } },
    (request) => saveReview(db, memberOf(request).id, request.params.id, request.body),
  );

  app.delete('/api/venues/:id/review', { ...forMembers, schema: { params } }, async (request, reply) => {
    await deleteReview(db, memberOf(request).id, request.params.id);
    return reply.code(204).send();
  });

  app.get('/api/favorites', forMembers, (request) => listFavorites(db, memberOf(request).id));

  app.put('/api/favorites/:id', { ...forMembers, schema: { params } }, async (request, reply) => {
    await addFavorite(db, memberOf(request).id, request.params.id);
    return reply.code(204).send();
  });

  app.delete('/api/favorites/:id', { ...forMembers, schema: { params } }, async (request, reply) => {
    await removeFavorite(db, memberOf(request).id, request.params.id);
    return reply.code(204).send();
  });

  app.get('/api/venue-requests', forMembers, (request) => listOwnRequests(db, memberOf(request).id));

  app.post(
    '/api/venue-requests',
    { onRequest: requirePoster, schema: { body: venueRequestSchema } },
    async (request, reply) => {
      await requestVenue(db, memberOf(request).id, request.body);
      return reply.code(204).send();
    },
  );
}
