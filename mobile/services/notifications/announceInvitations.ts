import type { Invitation } from '@pickleball/core/notifications/notifier';
import { t } from 'i18next';
import { notifier } from '@/lib/notifier';
import { formatMoment } from '@/lib/planText';
import { showSuccess } from '@/lib/toast';
import { readAnnouncedIds, writeAnnouncedIds } from '@/services/announcedStorage';
import { notificationsApi } from '@/slices/notificationsApi';
import { plansApi } from '@/slices/plansApi';
import type { AppThunk } from '@/store';

const { waitingInvitations, dismissInvitation } = notificationsApi.endpoints;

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
  return async (dispatch, getState) => {
    const { owner } = getState();
    const waiting = await dispatch(
      waitingInvitations.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    if (waiting.length === 0) return;
    const announced = await readAnnouncedIds(owner);
    if (getState().owner !== owner) return;
    for (const invitation of waiting)
      if (!announced.includes(invitation.id)) await announce(owner, invitation);
    const ids = waiting.map(({ id }) => id);
    dispatch(plansApi.util.invalidateTags(['Plans']));
    await Promise.all([
      writeAnnouncedIds(owner, ids),
      ...ids.map((id) => dispatch(dismissInvitation.initiate(id, { track: false }))),
    ]);
  };
}
