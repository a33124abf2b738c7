import { holdsNames, namesDraftSchema, NO_NAMES } from '@pickleball/core/sessions/planSession';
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
import { pageContent, Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';
import { useDraft } from '@/hooks/useDraft';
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
  const names = useDraft(`arrivals/${stored.id}`, namesDraftSchema, NO_NAMES);
  const canShare = view === 'rounds' || (view === 'standings' && standings(board.session).length > 0);
  return (
    <Screen
      title={t('sessions.boardTitle')}
      backTo="/sessions"
      scroll={false}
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
      <View
        style={[pageContent, { flexGrow: 0, gap: SPACE.s, paddingTop: SPACE.s, paddingBottom: SPACE.xs }]}
      >
        <Segmented
          label={t('sessions.boardTitle')}
          hideLabel
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`sessions.${value}`), testID: `view-${value}` }))}
        />
        {board.isUnsaved && <Notice tone="error" text={t('common.notSavedDetail')} />}
      </View>
      {view === 'rounds' && <RoundsView board={board} />}
      {view === 'players' && names.isLoaded && (
        <PlayersView
          board={board}
          draft={names.draft}
          onDraftChange={(draft) =>
            draft.typed || draft.pasted || draft.isPasting ? names.setDraft(draft) : names.clearDraft()
          }
        />
      )}
      {view === 'standings' && <StandingsView board={board} />}
      {isSharing && (
        <BoardShare
          board={board}
          subject={view === 'standings' ? 'standings' : 'pairings'}
          onClose={() => setSharing(false)}
        />
      )}
      <DiscardGuard hasEntries={holdsNames(names.draft)} onDiscard={names.clearDraft} />
    </Screen>
  );
}
