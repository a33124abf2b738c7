import { playerLabel, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchType } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { grow, Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import type { PlayerForm } from './usePlayerForm';
import { useTheme } from '@/hooks/useTheme';
import { teamTitle } from '../matchText';

interface PlayerFieldsProps {
  type: MatchType;
  form: PlayerForm;
  /** Shown under the two teams' columns. */
  children?: ReactNode;
}

export function PlayerFields({ type, form, children }: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card>
      <Row style={styles.teams}>
        {TEAMS.map((team) => (
          <View key={team} style={[grow, styles.team, { borderColor: theme.teams[team].color }]}>
            <AppText variant="label">{teamTitle(team)}</AppText>
            {playersOf(type, team).map((player) => {
              const label = playerLabel(type, player);
              const { key, ...field } = form.field(label);
              return (
                <TextField
                  key={key}
                  {...field}
                  hideLabel
                  label={t('scoring.player', { label })}
                  placeholder={t('scoring.nameOf', { label })}
                  autoCapitalize="words"
                  autoCorrect={false}
                  autoComplete="off"
                  testID={`player-${label.toLowerCase()}`}
                />
              );
            })}
          </View>
        ))}
      </Row>
      {children}
      {form.suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {form.suggestions.map((player) => (
            <Chip
              key={player.userId ?? player.name}
              icon={player.userId ? 'person' : 'add'}
              userText
              label={player.label}
              onPress={() => form.pick(player)}
              testID="suggested-name"
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  teams: { alignItems: 'flex-start', gap: SPACE.m },
  team: { gap: SPACE.s, borderTopWidth: 4, paddingTop: SPACE.xs },
  suggestions: { gap: SPACE.s },
});
