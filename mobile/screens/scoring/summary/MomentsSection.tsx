import type { Points, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { teamNames, type Lineup } from '../matchText';

interface MomentsSectionProps {
  title: string;
  match: Lineup;
  moments: { label: string; team: Team; gameIndex: number; score?: Points }[];
  testID: string;
}

/** A list of comebacks or key points. */
export function MomentsSection({ title, match, moments, testID }: MomentsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (moments.length === 0) return null;
  return (
    <Section title={title} testID={testID}>
      <Card>
        {moments.map(({ label, team, gameIndex, score }, index) => (
          <Row key={index}>
            <View style={grow}>
              <AppText variant="strong">{label}</AppText>
              <AppText variant="caption" muted userText>
                {`${t('scoring.game', { number: gameIndex + 1 })} · ${teamNames(match, team)}`}
              </AppText>
            </View>
            {score && <AppText variant="heading">{`${score.a}–${score.b}`}</AppText>}
          </Row>
        ))}
      </Card>
    </Section>
  );
}
