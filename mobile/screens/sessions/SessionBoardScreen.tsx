import type { Session } from '@pickleball/core/sessions/session';
import { standings } from '@pickleball/core/sessions/standings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardShare } from './BoardShare';
import { PlayersView } from './PlayersView';
import { RoundButtons } from './RoundButtons';
import { RoundsView } from './RoundsView';
import { StandingsView } from './StandingsView';
import { useBoard } from './useBoard';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';
import { useRecord } from '@/hooks/useRecord';
import { sessions } from '@/slices/sessionsSlice';

const VIEWS = ['rounds', 'players', 'standings'] as const;

export function SessionBoardScreen({ id }: { id: string }): ReactElement {
  const opened = useRecord(sessions, id);
  return opened?.status === 'ready' ? (
    <OpenSession key={id} stored={opened.record} />
  ) : (
    <UnopenedRecord status={opened?.status} />
  );
}

function OpenSession({ stored }: { stored: Session }): ReactElement {
  const { t } = useTranslation();
  const board = useBoard(stored);
  const [view, setView] = useState<(typeof VIEWS)[number]>('rounds');
  const [isSharing, setSharing] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);
  const canShare = view === 'rounds' || (view === 'standings' && standings(board.session).length > 0);
  return (
    <Screen
      title={t('sessions.boardTitle')}
      backTo="/sessions"
      testID="session-board"
      actions={
        canShare && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => setSharing(true)}
            testID="share-board"
          />
        )
      }
      footer={view === 'rounds' && <RoundButtons board={board} />}
    >
      <Segmented
        label={t('sessions.boardTitle')}
        hideLabel
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`sessions.${value}`), testID: `view-${value}` }))}
      />
      {board.isUnsaved && <Notice tone="error" text={t('common.notSavedDetail')} />}
      {view === 'rounds' && <RoundsView board={board} />}
      {/* Names not yet added wait while another view is open. */}
      {(view === 'players' || hasDraft) && (
        <View style={{ gap: SPACE.l, display: view === 'players' ? 'flex' : 'none' }}>
          <PlayersView board={board} onDraftChange={setHasDraft} />
        </View>
      )}
      {view === 'standings' && <StandingsView board={board} />}
      {isSharing && (
        <BoardShare
          board={board}
          subject={view === 'standings' ? 'standings' : 'pairings'}
          onClose={() => setSharing(false)}
        />
      )}
      <DiscardGuard hasEntries={hasDraft} />
    </Screen>
  );
}
