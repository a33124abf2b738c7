import type { ReportTally } from '@pickleball/core/moderation/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';

export function ReportReasons({ tally }: { tally: ReportTally }): ReactElement {
  const { t } = useTranslation();
  const count = t('moderation.reportCount', { number: tally.reportCount });
  const reasons = tally.reasons.map((reason) => t(`moderation.reason_${reason}`));
  return (
    <>
      <Notice icon="flag" text={[count, ...reasons].join(' · ')} testID="report-reasons" />
      {tally.notes.map((note) => (
        <AppText key={note} userText>
          {note}
        </AppText>
      ))}
    </>
  );
}
