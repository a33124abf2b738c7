import type { MatchSummary } from '@pickleball/core/scoring/match';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncBadges } from '@/components/replica/SyncBadges';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { goTo } from '@/lib/navigation';
import { formatText } from './matchText';
import { ScoreTable } from './ScoreTable';

export function MatchCard({ match }: { match: MatchSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => goTo(`/match/${match.id}`)} testID="match-card">
      <ScoreTable match={match} games={match.games} winner={match.winner} />
      <AppText variant="caption" muted>
        {formatText(match.setup)}
      </AppText>
      <Row wrap>
        <AppText variant="caption" muted style={{ flexGrow: 1 }}>
          {dayjs(match.createdAt).format('lll')}
        </AppText>
        {match.status === 'live' && <Badge tone="info" icon="play" label={t('scoring.resume')} />}
        {match.status === 'abandoned' && <Badge label={t('scoring.abandoned')} />}
      </Row>
      <SyncBadges kind="match" record={match} />
    </Card>
  );
}
