import type { Plan } from '@pickleball/core/plans/schema';
import { useInvitePollingInterval, usePartners, type Partners } from '@/hooks/usePartners';

export interface Invitable {
  choices: { id: string; label: string }[];
  query: Partners['query'];
  /** Drops those who cannot be invited, such as a former partner whom a link names. */
  onOffer(ids: string[]): string[];
}

/** The member's partners, and anyone still on the plan who no longer is one. */
export function useInvitable(plan?: Plan): Invitable {
  const { partners, query } = usePartners(useInvitePollingInterval());
  const former = (plan?.people ?? [])
    .filter(({ id }) => id !== plan?.ownerId && !partners.some((partner) => partner.id === id))
    .map(({ id, displayName }) => ({ id, label: displayName }));
  const choices = [...partners, ...former];
  const isOffered = (id: string): boolean => query.data === undefined || choices.some((one) => one.id === id);
  return { choices, query, onOffer: (ids) => ids.filter(isOffered) };
}
