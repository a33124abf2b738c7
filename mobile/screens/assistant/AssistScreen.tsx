import type { Link } from '@pickleball/core/relay/link';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { keepScreenAwake } from '@/lib/wakeLock';
import { JoinScreen } from '@/screens/relay/JoinScreen';
import { LeaveSeatButton } from '@/screens/relay/LeaveSeatButton';
import { useLink, type Linking } from '@/screens/relay/useLink';
import { AssistantRally } from './AssistantRally';

function isOver({ view, outbox }: Link<'assistant'>): boolean {
  return view?.phase === 'over' && outbox.length === 0;
}

export function AssistScreen({ code: linkedCode }: { code?: string }): ReactElement {
  const linking = useLink('assistant', linkedCode, isOver);
  const { stage } = linking;
  return stage.name === 'linked' ? (
    <AssistantCourt linking={linking} link={stage.link} />
  ) : (
    <JoinScreen linkedCode={linkedCode} stage={stage} onJoin={linking.join} />
  );
}

const PAUSE_ICONS = { waiting: 'hourglass', break: 'cafe', over: 'flag' } as const;

function AssistantCourt({
  linking,
  link,
}: {
  linking: Linking<'assistant'>;
  link: Link<'assistant'>;
}): ReactElement {
  const { t } = useTranslation();
  const board = link.view;
  const phase = board?.phase ?? 'waiting';
  const isInPlay = useIsFocused() && phase !== 'over';
  useEffect(() => (isInPlay ? keepScreenAwake() : undefined), [isInPlay]);
  // Cut off in a break, it cannot know when the next game starts, and must take that game's taps.
  const shown = phase === 'break' && !linking.isRecorderHeard ? 'play' : phase;
  return (
    <Screen
      title={t('assistant.title')}
      scroll={false}
      testID="assistant-court"
      actions={<LeaveSeatButton hasUnsent={link.outbox.length > 0} onLeave={linking.leave} />}
    >
      {shown === 'play' ? (
        board && <AssistantRally linking={linking} link={link} board={board} />
      ) : (
        <EmptyState
          icon={PAUSE_ICONS[shown]}
          title={t(`assistant.phase_${shown}`)}
          detail={t(`assistant.phaseDetail_${shown}`)}
          testID={`assistant-${shown}`}
        />
      )}
    </Screen>
  );
}
