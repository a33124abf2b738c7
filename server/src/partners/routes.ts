import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import { inviteTokenSchema, type InviteLink } from '@pickleball/core/partners/schema';
import { memberOf, requireMember } from '../http/guards';
import { publicUrlOf } from '../http/publicUrl';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import {
  acceptInvite,
  createInvite,
  listOpenInvites,
  readInvite,
  statusOf,
  sweepInvites,
  withdrawInvite,
} from './invites';
import { endPartnership, listPartners } from './queries';

const SWEEP_MS = 3_600_000;

export async function partnerRoutes(app: App): Promise<void> {
  const { db } = app;
  repeatWhileOpen(app, SWEEP_MS, () => sweepInvites(db));

  app.get('/api/partners', { onRequest: requireMember }, (request) => listPartners(db, memberOf(request).id));

  app.delete(
    '/api/partners/:id',
    { onRequest: requireMember, schema: { params: z.object({ id: idSchema.toLowerCase() }) } },
    async (request, reply) => {
      await endPartnership(db, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/api/invites',
    { onRequest: requireMember, schema: { body: inviteTokenSchema } },
    async (request): Promise<InviteLink> => {
      const { token } = request.body;
      const invite = await createInvite(db, memberOf(request).id, token);
      // The parameter takes the link out of LINE's own browser, in which Google refuses to sign anyone in.
      const url = `${publicUrlOf(request)}/invite/${token}?openExternalBrowser=1`;
      return { ...invite, url };
    },
  );

  app.get('/api/invites', { onRequest: requireMember }, (request) =>
    listOpenInvites(db, memberOf(request).id),
  );

  app.delete(
    '/api/invites/:id',
    { onRequest: requireMember, schema: { params: z.object({ id: z.hash('sha256').toLowerCase() }) } },
    async (request, reply) => {
      await withdrawInvite(db, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  // Open to guests, who need not sign in for a dead link. So it does not name the sender.
  app.get('/api/invites/:token', { schema: { params: inviteTokenSchema } }, async (request) => ({
    status: statusOf(await readInvite(db, request.params.token)),
  }));

  app.post(
    '/api/invites/:token/accept',
    { onRequest: requireMember, schema: { params: inviteTokenSchema } },
    (request) => acceptInvite(db, memberOf(request).id, request.params.token),
  );
}
