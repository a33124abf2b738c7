import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import { answerSchema, planFieldsSchema } from '@pickleball/core/plans/schema';
import { memberOf, requireMember, requirePoster } from '../http/guards';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { answerPlan, cancelPlan, savePlan } from './changePlans';
import { sweepLeftPlans } from './leftPlans';
import { listPlans, readPlan } from './readPlans';

const SWEEP_MS = 3_600_000;
const params = z.object({ id: idSchema });

export async function planRoutes(app: App): Promise<void> {
  const { db } = app;
  app.addHook('onRequest', requireMember);
  repeatWhileOpen(app, SWEEP_MS, () => sweepLeftPlans(db));

  app.get('/api/plans', (request) => listPlans(db, memberOf(request).id));

  app.get('/api/plans/:id', { schema: { params } }, (request) =>
    readPlan(db, memberOf(request).id, request.params.id),
  );

  app.put(
    '/api/plans/:id',
    { onRequest: requirePoster, schema: { params, body: planFieldsSchema } },
    (request) => savePlan(db, memberOf(request).id, request.params.id, request.body),
  );

  app.post('/api/plans/:id/cancel', { schema: { params } }, (request) =>
    cancelPlan(db, memberOf(request).id, request.params.id),
  );

  app.put('/api/plans/:id/answer', { schema: { params, body: answerSchema } }, (request) =>
    answerPlan(db, memberOf(request).id, request.params.id, request.body),
  );
}
