import type { MatchStats, Tally } from '@pickleball/core/analysis/matchStats';
import type { Match } from '@pickleball/core/scoring/match';
import { byTeam } from '@pickleball/core/scoring/teams';
import type { ByTeam } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { teamNames } from '../matchText';

const tallyText = ({ won, played }: Tally): string => (played === 0 ? '–' : `${won}/${played}`);

export function StatsSection({ match, stats }: { match: Match; stats: MatchStats }): ReactElement {
  const { t } = useTranslation();
  const seconds = stats.durationMs === null ? null : Math.round(stats.durationMs / 1000);
  return (
    <Section title={t('scoring.statistics')}>
      <Card>
        <Row>
          <AppText variant="label" userText style={grow}>
            {teamNames(match, 0)}
          </AppText>
          <AppText variant="label" userText style={[grow, styles.end]}>
            {teamNames(match, 1)}
          </AppText>
        </Row>
        <StatRow name="longestRun" values={byTeam((team) => String(stats.longestRun[team]))} />
        <StatRow name="serve" values={byTeam((team) => tallyText(stats.serve[team]))} />
        <StatRow name="receive" values={byTeam((team) => tallyText(stats.receive[team]))} />
        {(match.mode === 'analysis' || stats.thirdShotDrops.some(({ played }) => played > 0)) && (
          <StatRow name="thirdShotDrops" values={byTeam((team) => tallyText(stats.thirdShotDrops[team]))} />
        )}
        {seconds !== null && (
          <AppText variant="caption" muted centered testID="duration">
            {t('scoring.duration', { minutes: Math.floor(seconds / 60), seconds: seconds % 60 })}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

function StatRow({
  name,
  values,
}: {
  name: 'longestRun' | 'serve' | 'receive' | 'thirdShotDrops';
  values: ByTeam<string>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText variant="heading" style={styles.value} testID={`${name}-a`}>
        {values[0]}
      </AppText>
      <AppText variant="caption" muted centered style={grow}>
        {t(`scoring.${name}`)}
      </AppText>
      <AppText variant="heading" style={[styles.value, styles.end]} testID={`${name}-b`}>
        {values[1]}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56 }, end: { textAlign: 'right' } });
