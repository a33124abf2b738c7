import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Notice } from '@/components/ui/Notice';
import { errorMessage } from '@/lib/apiErrors';

/** Why a form was not sent, or that it cannot be for now. */
export function SendFailure({
  failure,
  photoNumber,
}: {
  failure: unknown;
  photoNumber?: number;
}): ReactElement {
  const { t } = useTranslation();
  if (!failure) return <OfflineBanner />;
  const subject = photoNumber ? `${t('account.photoNumber', { number: photoNumber })}: ` : '';
  return (
    <Notice
      tone="error"
      text={`${t('venues.draftKept')}\n${subject}${errorMessage(failure, 'venues')}`}
      testID="send-failure"
    />
  );
}
