import { isLongOver } from '@pickleball/core/scoring/log';
import type { Match } from '@pickleball/core/scoring/match';
import { firstServerOf, type Rotation } from '@pickleball/core/scoring/nextMatch';
import type { MatchState } from '@pickleball/core/scoring/types';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack, replaceWith } from '@/lib/navigation';
import { startNextMatch, undoLast } from '@/slices/scoringSlice';
import { formatText } from '../matchText';
import { RenameSheet } from '../menu/RenameSheet';
import { MatchReport } from './MatchReport';
import { NextMatchSection } from './NextMatchSection';
import { ResultBoard } from './ResultBoard';

interface MatchSummaryScreenProps {
  match: Match;
  state: MatchState;
  /** It ended on this screen, and was not opened as a finished match. */
  justEnded: boolean;
}

export function MatchSummaryScreen({ match, state, justEnded }: MatchSummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'rename' | 'reopen' | null>(null);
  const [firstServer, setFirstServer] = useState(() => firstServerOf(match));
  const session = match.sessionId ? (`/session/${match.sessionId}` as const) : undefined;
  const close = (): void => setOpen(null);
  const reopen = (): void => dispatch(undoLast(match.id));
  const playOn = (rotation: Rotation): void =>
    replaceWith(`/match/${dispatch(startNextMatch(match, rotation, firstServer))}`);

  const footer = (
    <>
      <Button
        variant="outline"
        icon="arrow-undo"
        label={t('scoring.undo')}
        action="undo"
        onPress={() => (justEnded && !isLongOver(match, Date.now()) ? reopen() : setOpen('reopen'))}
        large
        testID="undo"
      />
      {session ? (
        <Button
          label={t('common.done')}
          onPress={() => goBack(session)}
          once
          large
          style={grow}
          testID="back-to-session"
        />
      ) : (
        <Button
          icon="repeat"
          label={t('scoring.rematch')}
          onPress={() => playOn('rematch')}
          once
          large
          style={grow}
          testID="rematch"
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('scoring.summaryTitle')}
      backTo={session}
      actions={
        <IconButton
          icon="create-outline"
          label={t('scoring.rename')}
          onPress={() => setOpen('rename')}
          testID="open-rename"
        />
      }
      footer={footer}
      testID="match-summary"
    >
      <View>
        <ResultBoard match={match} state={state} />
        <Row style={styles.details}>
          <View style={grow}>
            <AppText variant="label" testID="match-date">
              {dayjs(match.createdAt).format('lll')}
            </AppText>
            <AppText variant="caption" muted>
              {formatText(match.setup)}
            </AppText>
          </View>
          {state.winner === null && <Badge label={t('scoring.abandoned')} />}
        </Row>
      </View>
      {!session && (
        <NextMatchSection
          match={match}
          firstServer={firstServer}
          onChooseServer={setFirstServer}
          onNewPartners={() => playOn('newPartners')}
        />
      )}
      <MatchReport match={match} state={state} />
      {open === 'rename' && <RenameSheet match={match} onClose={close} />}
      {open === 'reopen' && (
        <ConfirmDialog
          title={t('scoring.reopenTitle')}
          detail={t('scoring.reopenDetail')}
          confirmLabel={t('scoring.reopen')}
          onConfirm={reopen}
          onCancel={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { marginTop: SPACE.s } });
