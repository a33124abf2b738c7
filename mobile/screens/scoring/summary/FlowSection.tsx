import type { GameFlow } from '@pickleball/core/analysis/matchStats';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/hooks/useTheme';
import { teamNames, type Lineup } from '../matchText';
import { FlowChart, TeamLine } from './FlowChart';

interface FlowSectionProps {
  match: Lineup;
  flow: GameFlow[];
  /** For a replay: how many of the game's rallies have been shown. */
  upTo?: number;
}

export function FlowSection({ match, flow, upTo = Infinity }: FlowSectionProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Section title={t('scoring.flow')}>
      <Card>
        {TEAMS.map((team) => (
          <Row key={team}>
            <Svg width={26} height={8}>
              <TeamLine team={team} theme={theme} points="0,4 26,4" />
            </Svg>
            <AppText variant="caption" userText numberOfLines={1} style={grow}>
              {teamNames(match, team)}
            </AppText>
          </Row>
        ))}
        {flow.map(({ gameIndex, points }) => {
          const { a, b, rally } = points.findLast((point) => point.rally <= upTo)!;
          const title = `${t('scoring.game', { number: gameIndex + 1 })} · ${a}–${b} · ${t('scoring.rallies')}: ${rally}`;
          return (
            <View key={gameIndex} accessible role="img" aria-label={title} testID="flow-chart">
              <AppText variant="label">{title}</AppText>
              <FlowChart points={points} upTo={upTo} theme={theme} />
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
