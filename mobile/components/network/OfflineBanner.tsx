import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice icon="cloud-offline" text={t('common.offline')} testID="offline-banner" />
  );
}
