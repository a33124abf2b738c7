import { matchStats } from '@pickleball/core/analysis/matchStats';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RallyLogSheet } from '../menu/RallyLogSheet';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { FlowSection } from './FlowSection';
import { MomentsSection } from './MomentsSection';
import { ReplayActions } from './ReplayActions';
import { ShareResultSheet } from './ShareResultSheet';
import { StatsSection } from './StatsSection';

/** Everything under the result: the replay, sharing, the rally log and the statistics. */
export function MatchReport({ match, state }: { match: Match; state: MatchState }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'share' | 'log' | null>(null);
  const stats = matchStats(match.setup, match.log);
  const hasRallies = stats.flow.length > 0;
  const close = (): void => setSheet(null);
  return (
    <>
      <View style={{ gap: SPACE.s }}>
        <ReplayActions match={match} />
        <Row>
          <Button
            variant="outline"
            icon="share-outline"
            label={t('common.share')}
            onPress={() => setSheet('share')}
            style={grow}
            testID="share-result"
          />
          {hasRallies && (
            <Button
              variant="outline"
              icon="list"
              label={t('scoring.log')}
              onPress={() => setSheet('log')}
              style={grow}
              testID="summary-log"
            />
          )}
        </Row>
      </View>
      {hasRallies && (
        <>
          <FlowSection match={match} flow={stats.flow} />
          <StatsSection match={match} stats={stats} />
          <MomentsSection
            title={t('scoring.comebacks')}
            match={match}
            moments={stats.comebacks.map((comeback) => ({
              ...comeback,
              label: t('scoring.comeback', { deficit: comeback.deficit }),
            }))}
            testID="comebacks"
          />
          <MomentsSection
            title={t('scoring.keyPoints')}
            match={match}
            moments={stats.keyPoints.map((point) => ({ ...point, label: t(`scoring.key_${point.kind}`) }))}
            testID="key-points"
          />
        </>
      )}
      {sheet === 'share' && <ShareResultSheet match={match} state={state} onClose={close} />}
      {sheet === 'log' && <RallyLogSheet match={match} onClose={close} />}
    </>
  );
}
