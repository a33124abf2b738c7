import type { PlayerRef } from '@pickleball/core/scoring/match';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount';
import { usePartners } from './usePartners';

export type PlayerSuggestion = PlayerRef & { label: string };

/** The member, then their partners. A guest has none. */
export function useMemberSuggestions(): PlayerSuggestion[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { partners } = usePartners();
  return useMemo(() => {
    if (!user) return [];
    const self = { ...user, label: t('partners.you', { name: user.displayName }) };
    return [self, ...partners].map(({ id, displayName, label }) => ({
      name: displayName,
      userId: id,
      label,
    }));
  }, [user, partners, t]);
}
