import { REPORT_REASONS, type ReportReason, type Target } from '@pickleball/core/moderation/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { errorCode, errorMessage } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';
import { useBlockMutation, useReportMutation, useSetHiddenMutation } from '@/slices/moderationApi';

const ICONS: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  abuse: 'sad-outline',
  explicit: 'warning-outline',
  other: 'ellipsis-horizontal',
};

interface ReportSheetProps {
  target: Target;
  onClose(): void;
  onBlocked?(): void;
}

export function ReportSheet({ target, onClose, onBlocked }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [report, reporting] = useReportMutation();
  const [block, blocking] = useBlockMutation();
  const [setHidden, hiding] = useSetHiddenMutation();
  const [isConfirming, setConfirming] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const isBusy = reporting.isLoading || blocking.isLoading || hiding.isLoading;

  async function finish(request: Promise<{ error?: unknown }>, success: string): Promise<boolean> {
    const { error } = await request;
    setFailure(error);
    // After a 401 sign-in opens, which the sheet would cover.
    if (!error || errorCode(error) === 'unauthorized') onClose();
    if (!error) showSuccess(success);
    return !error;
  }

  async function blockAuthor(): Promise<void> {
    setConfirming(false);
    if (await finish(block(target), t('moderation.blockDone'))) onBlocked?.();
  }

  return (
    <Sheet title={t('moderation.reportOrBlock')} onClose={onClose} testID="report-sheet">
      {Boolean(failure) && (
        <Notice tone="error" text={errorMessage(failure, 'moderation')} testID="report-error" />
      )}
      <Section title={t('moderation.reportAs')}>
        {REPORT_REASONS.map((reason) => (
          <MenuRow
            key={reason}
            icon={ICONS[reason]}
            title={t(`moderation.reason_${reason}`)}
            // A press sends the report, so no chevron promises another step.
            trailing={false}
            disabled={isBusy}
            onPress={() => void finish(report({ target, reason }), t('moderation.reportDone'))}
            testID={`report-${reason}`}
          />
        ))}
      </Section>
      <Button
        variant="danger"
        icon="ban"
        label={t(target.kind === 'user' ? 'moderation.block' : 'moderation.blockAuthor')}
        disabled={isBusy}
        onPress={() => setConfirming(true)}
        testID="block"
      />
      {user?.isModerator && target.kind !== 'user' && (
        <Button
          variant="warning"
          icon="eye-off"
          label={t('moderation.hideForAll')}
          disabled={isBusy}
          onPress={() => void finish(setHidden({ ...target, hidden: true }), t('moderation.hideDone'))}
          testID="hide-now"
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('moderation.blockTitle')}
          detail={t('moderation.blockDetail')}
          confirmLabel={t('moderation.block')}
          onConfirm={() => void blockAuthor()}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}
