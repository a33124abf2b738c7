import type { Invitation } from '@pickleball/core/notifications/notifier';
import { t } from 'i18next';
import { z } from 'zod';
import { notifier } from '@/lib/notifier';
import { formatMoment } from '@/lib/planText';
import { showSuccess } from '@/lib/toast';
import type { StoredValue } from '@/services/storedValues';
import { notificationsApi } from './notificationsApi';
import { plansApi } from './plansApi';
import type { AppThunk } from '@/store';

const { waitingInvitations, dismissInvitation } = notificationsApi.endpoints;

/** The invitations last announced, so that a dismissal which never reached the server announces nothing twice. */
const ANNOUNCED_IDS: StoredValue<string[]> = {
  key: 'announced',
  scope: 'owner',
  schema: z.array(z.string()),
  fallback: [],
};

async function announce(userId: string, invitation: Invitation): Promise<void> {
  const { id, planId, fromName, startsAt } = invitation;
  const title = t('plans.invitation', { name: fromName });
  const body = `${invitation.title} · ${formatMoment(startsAt)}`;
  // Chrome on Android grants permission and then throws.
  const isShown = await notifier
    .send(userId, { id, title, body, path: `/plan/${planId}` })
    .catch(() => false);
  if (!isShown) showSuccess(title, body);
}

/** Rejects when the server cannot be reached, and then the invitations keep waiting there. */
export function announceInvitations(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { values }) => {
    const { owner } = getState();
    const waiting = await dispatch(
      waitingInvitations.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    if (waiting.length === 0) return;
    const announced = await values.read(ANNOUNCED_IDS);
    if (getState().owner !== owner) return;
    for (const invitation of waiting)
      if (!announced.includes(invitation.id)) await announce(owner, invitation);
    const ids = waiting.map(({ id }) => id);
    dispatch(plansApi.util.invalidateTags(['Plans']));
    await Promise.all([
      getState().owner === owner && values.write(ANNOUNCED_IDS, ids),
      ...ids.map((id) => dispatch(dismissInvitation.initiate(id, { track: false }))),
    ]);
  };
}
