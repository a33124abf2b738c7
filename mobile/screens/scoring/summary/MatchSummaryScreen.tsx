import type { Match } from '@pickleball/core/scoring/match';
import { other } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreTable } from '../ScoreTable';
import { UndoResultButton } from '../UndoResultButton';
import { MatchReport } from './MatchReport';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/hooks/useStore';
import { formatText, teamNames } from '../matchText';
import { goBack, replaceWith } from '@/lib/navigation';
import { startMatch } from '@/slices/scoringActions';

export function MatchSummaryScreen({ match, state }: { match: Match; state: MatchState }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { setup, mode, players } = match;
  const footer = (
    <>
      <UndoResultButton matchId={match.id} />
      {match.sessionId ? (
        <Button
          label={t('common.done')}
          onPress={() => goBack(`/session/${match.sessionId}`)}
          large
          style={grow}
          testID="back-to-session"
        />
      ) : (
        <Button
          label={t('scoring.rematch')}
          onPress={() => replaceWith(`/match/${dispatch(startMatch({ setup, mode, players }))}`)}
          large
          style={grow}
          testID="rematch"
        />
      )}
    </>
  );
  return (
    <Screen title={t('scoring.summaryTitle')} footer={footer} testID="match-summary">
      <Card>
        <Row wrap>
          {state.winner === null ? (
            <Badge label={t('scoring.abandoned')} />
          ) : (
            <Badge tone="success" icon="trophy" label={t('scoring.winner')} />
          )}
          {state.winner !== null && (
            <AppText variant="title" userText style={grow} testID="winner">
              {teamNames(match, state.winner)}
            </AppText>
          )}
        </Row>
        <ScoreTable match={match} games={state.games} winner={state.winner} large />
        {state.ending === 'retired' && state.winner !== null && (
          <AppText>{t('scoring.retires', { names: teamNames(match, other(state.winner)) })}</AppText>
        )}
        <AppText variant="caption" muted>
          {formatText(setup)}
        </AppText>
      </Card>
      <MatchReport match={match} state={state} />
    </Screen>
  );
}
