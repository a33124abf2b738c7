import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';

interface TeamLineProps {
  team: Team;
  name: string;
  muted?: boolean;
  /** The team's points. */
  children?: ReactNode;
}

export function TeamLine({ team, name, muted, children }: TeamLineProps): ReactElement {
  const { teams } = useTheme();
  return (
    <Row>
      <View style={[styles.stripe, { backgroundColor: teams[team].color }]} />
      <AppText variant="strong" userText muted={muted} style={grow} testID="team">
        {name}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  stripe: { width: 4, marginVertical: 2, alignSelf: 'stretch', borderRadius: 2 },
});
