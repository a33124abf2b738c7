import type { Link } from '@pickleball/core/assistant/schema';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantRally } from './AssistantRally';
import type { Assistant } from './useAssisting';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { keepScreenAwake } from '@/lib/wakeLock';

const PAUSE_ICONS = { waiting: 'hourglass', break: 'cafe', over: 'flag' } as const;

export function AssistantCourt({ assistant, link }: { assistant: Assistant; link: Link }): ReactElement {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  const { board } = link;
  const phase = board?.phase ?? 'waiting';
  const isInPlay = useIsFocused() && phase !== 'over';
  useEffect(() => (isInPlay ? keepScreenAwake() : undefined), [isInPlay]);
  return (
    <Screen
      title={t('assistant.title')}
      scroll={false}
      testID="assistant-court"
      actions={
        <IconButton
          icon="exit-outline"
          label={t('assistant.leave')}
          onPress={() => setLeaving(true)}
          testID="leave"
        />
      }
    >
      {phase === 'play' ? (
        board && <AssistantRally assistant={assistant} link={link} board={board} />
      ) : (
        <EmptyState
          icon={PAUSE_ICONS[phase]}
          title={t(`assistant.phase_${phase}`)}
          detail={t(`assistant.phaseDetail_${phase}`)}
          testID={`assistant-${phase}`}
        />
      )}
      {isLeaving && (
        <ConfirmDialog
          title={t('assistant.leaveTitle')}
          detail={t(link.outbox.length > 0 ? 'assistant.leaveUnsent' : 'assistant.leaveDetail')}
          confirmLabel={t('assistant.leave')}
          destructive
          onConfirm={assistant.leave}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
