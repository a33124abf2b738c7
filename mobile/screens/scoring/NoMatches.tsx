import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="pickleball"
      title={t('scoring.noMatches')}
      detail={t('scoring.noMatchesDetail')}
      testID="no-matches"
    />
  );
}
