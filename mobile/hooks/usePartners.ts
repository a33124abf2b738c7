import type { Partner } from '@pickleball/core/partners/schema';
import { displayNames } from '@pickleball/core/sessions/session';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, type ComponentProps } from 'react';
import type { QueryStatus } from '@/components/network/QueryStatus';
import { SEEN_PARTNERS, usePartnersQuery } from '@/slices/partnersApi';
import { useAccount } from './useAccount';
import { useOnline } from './useOnline';
import { useStoredValue } from './useStoredValue';

const INVITE_POLL_MS = 3000;

/** `label` tells namesakes apart: the later of two partners called Ken is "Ken (2)". */
export type LabelledPartner = Partner & { label: string };

export interface Partners {
  /** By name. Empty for a guest. */
  partners: LabelledPartner[];
  /** For `QueryStatus`. */
  query: ComponentProps<typeof QueryStatus>['query'];
}

/** The member's partners from the server, and until it answers, those this device last saw. */
export function usePartners(pollingInterval = 0): Partners {
  const userId = useAccount().user?.id ?? skipToken;
  const fresh = usePartnersQuery(userId, { refetchOnMountOrArgChange: true, pollingInterval });
  const stored = useStoredValue(SEEN_PARTNERS);
  const data = fresh.currentData ?? stored.value;
  const partners = useMemo(() => labelled(data ?? []), [data]);
  return { partners, query: { ...fresh, data } };
}

/** For a screen on which the member may be waiting for an invite to be accepted. 0 while asking is no use. */
export function useInvitePollingInterval(): number {
  const [isFocused, isOnline, { isExpired }] = [useIsFocused(), useOnline(), useAccount()];
  return isFocused && isOnline && !isExpired ? INVITE_POLL_MS : 0;
}

function labelled(oldestFirst: Partner[]): LabelledPartner[] {
  const labels = displayNames(oldestFirst.map(({ id, displayName }) => ({ id, name: displayName })));
  return oldestFirst
    .map((partner) => ({ ...partner, label: labels[partner.id]! }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
