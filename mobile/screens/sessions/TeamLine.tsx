import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';

interface TeamLineProps {
  team: Team;
  name: string;
  /** The team's points. */
  children: ReactNode;
}

export function TeamLine({ team, name, children }: TeamLineProps): ReactElement {
  const { teams } = useTheme();
  return (
    <Row>
      <View style={[styles.stripe, { backgroundColor: teams[team].color }]} />
      <AppText variant="heading" userText style={grow} testID="team">
        {name}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, alignSelf: 'stretch', borderRadius: 2 } });
