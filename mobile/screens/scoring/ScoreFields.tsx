import { parseWholeNumber } from '@pickleball/core/common/text';
import { MAX_TYPED_POINTS } from '@pickleball/core/scoring/format';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { Points } from '@pickleball/core/scoring/types';
import { createElement, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { TextInputContext } from '@/components/ui/TextInputContext';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { teamNames, type Lineup } from './matchText';

const SIDES = ['a', 'b'] as const;

interface ScoreFieldsProps {
  match: Lineup;
  /** NaN stands for text that is no number. */
  scores: Points[];
  gamesShown: number;
  onChange(scores: Points[]): void;
  /** A field's test id is its game's plus `-a` or `-b`. */
  testIdOf(game: number): string;
}

/** A row per game and a column per team. */
export function ScoreFields({
  match,
  scores,
  gamesShown,
  onChange,
  testIdOf,
}: ScoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.table}>
      <Row style={styles.columns}>
        {TEAMS.map((team) => (
          <View key={team} style={[grow, styles.team, { borderColor: theme.teams[team].color }]}>
            <AppText variant="label" userText centered numberOfLines={2}>
              {teamNames(match, team)}
            </AppText>
          </View>
        ))}
      </Row>
      {scores.slice(0, gamesShown).map((score, game) => {
        const title = t('scoring.game', { number: game + 1 });
        return (
          <View key={game}>
            {gamesShown > 1 && <FieldLabel>{title}</FieldLabel>}
            <Row style={styles.columns}>
              {TEAMS.map((team) => (
                <PointsField
                  key={team}
                  label={`${title} · ${teamNames(match, team)}`}
                  points={score[SIDES[team]]}
                  onChange={(points) =>
                    onChange(
                      scores.map((each, index) =>
                        index === game ? { ...each, [SIDES[team]]: points } : each,
                      ),
                    )
                  }
                  testID={`${testIdOf(game)}-${SIDES[team]}`}
                />
              ))}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

function Input(props: TextInputProps): ReactElement {
  return createElement(useContext(TextInputContext), props);
}

interface PointsFieldProps {
  label: string;
  points: number;
  onChange(points: number): void;
  testID: string;
}

function PointsField({ label, points, onChange, testID }: PointsFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The input is uncontrolled, as every TextField is, so a button's press replaces it.
  const [shown, setShown] = useState({ presses: 0, points });

  function add(step: number): void {
    const next = Math.min(MAX_TYPED_POINTS, Math.max(0, (points || 0) + step));
    setShown({ presses: shown.presses + 1, points: next });
    onChange(next);
  }

  return (
    <Row style={[grow, styles.stepper]}>
      <IconButton
        icon="remove"
        label={t('scoring.removePoint', { label })}
        onPress={() => add(-1)}
        testID={`${testID}-minus`}
      />
      <Input
        key={shown.presses}
        aria-label={label}
        defaultValue={Number.isNaN(shown.points) ? '' : String(shown.points)}
        onChangeText={(text) => onChange(parseWholeNumber(text) ?? NaN)}
        inputMode="numeric"
        selectTextOnFocus
        style={[grow, styles.input]}
        testID={testID}
      />
      <IconButton
        icon="add"
        label={t('scoring.addPoint', { label })}
        onPress={() => add(1)}
        testID={`${testID}-plus`}
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  table: { gap: SPACE.s },
  columns: { alignItems: 'flex-end' },
  team: { borderBottomWidth: 4, paddingBottom: SPACE.xs },
  stepper: {
    gap: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.border,
    backgroundColor: theme.field,
  },
  input: {
    minHeight: 52,
    fontSize: 24,
    fontWeight: '800',
    textAlign: 'center',
    color: theme.text,
    backgroundColor: theme.card,
  },
}));
