import type { PlayerRef } from '@pickleball/core/scoring/match';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchEvent, MatchSetup, Team } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { replaceWith } from '@/lib/navigation';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { startMatch } from '@/slices/scoringSlice';
import { teamId, teamTitle } from '../matchText';
import { FormatChoices } from './FormatChoices';
import { PlayerFields } from './PlayerFields';
import { ResultSheet } from './ResultSheet';
import { usePlayerForm } from './usePlayerForm';
import { usePlayerSuggestions } from './usePlayerSuggestions';

export function NewMatchScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { lastSetup, lastMode } = useAppSelector(({ preferences }) => preferences);
  const [mode, setMode] = useState(lastMode);
  const [setup, setSetup] = useState<MatchSetup>({ ...lastSetup, firstServingTeam: 0 });
  const [resultFor, setResultFor] = useState<PlayerRef[] | null>(null);
  const form = usePlayerForm(setup.type, [], usePlayerSuggestions());
  const change = (changes: Partial<MatchSetup>): void => setSetup((current) => ({ ...current, ...changes }));

  function start(log: MatchEvent[]): void {
    const players = form.submit();
    if (!players) return;
    setResultFor(null);
    dispatch(preferencesChanged({ lastSetup: setup, lastMode: mode }));
    replaceWith(`/match/${dispatch(startMatch({ setup, mode, players, log }))}`);
  }

  const footer = (
    <>
      <Button
        variant="outline"
        label={t('scoring.enterResult')}
        onPress={() => setResultFor(form.submit())}
        style={styles.lesser}
        testID="enter-result"
      />
      <Button
        label={t('scoring.start')}
        icon="play"
        onPress={() => start([])}
        once
        large
        style={grow}
        testID="start-match"
      />
    </>
  );
  return (
    <Screen title={t('scoring.newMatch')} footer={footer}>
      <View style={styles.form}>
        <Segmented
          label={t('scoring.type')}
          hideLabel
          value={setup.type}
          onChange={(type) => change({ type })}
          options={(['doubles', 'singles'] as const).map((value) => ({
            value,
            label: t(`scoring.type_${value}`),
            testID: `type-${value}`,
          }))}
        />
        <PlayerFields type={setup.type} form={form}>
          <FirstServe
            value={setup.firstServingTeam}
            onChange={(firstServingTeam) => change({ firstServingTeam })}
          />
        </PlayerFields>
        <FormatChoices format={setup} onChange={change}>
          <Segmented
            label={t('scoring.games')}
            stacked
            style={grow}
            value={setup.bestOf}
            onChange={(bestOf) => change({ bestOf })}
            options={([1, 3] as const).map((value) => ({
              value,
              label: t(`scoring.bestOf${value}`),
              testID: `games-${value}`,
            }))}
          />
          <Segmented
            label={t('analysis.mode')}
            stacked
            style={grow}
            value={mode}
            onChange={setMode}
            options={(['score', 'analysis'] as const).map((value) => ({
              value,
              label: t(`analysis.mode_${value}`),
              testID: `mode-${value}`,
            }))}
          />
        </FormatChoices>
      </View>
      {resultFor && (
        <ResultSheet
          match={{ setup, players: resultFor }}
          onSave={(games) => start([{ kind: 'result', games }])}
          onClose={() => setResultFor(null)}
        />
      )}
      <DiscardGuard hasEntries={form.hasNames} />
    </Screen>
  );
}

/** The ball lies under the team that serves first. */
function FirstServe({ value, onChange }: { value: Team; onChange(team: Team): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const label = t('scoring.firstServe');
  return (
    <Row role="radiogroup" aria-label={label} style={styles.form}>
      {TEAMS.map((team) => {
        const { color, onColor } = theme.teams[team];
        const serves = team === value;
        const ink = serves ? onColor : theme.muted;
        return (
          <Touchable
            key={team}
            role="radio"
            aria-label={`${label}: ${teamTitle(team)}`}
            aria-checked={serves}
            onPress={() => onChange(team)}
            style={[grow, styles.serve, serves && { backgroundColor: color, borderColor: color }]}
            testID={`first-serve-${teamId(team)}`}
          >
            <Icon name={serves ? 'pickleball' : 'ellipse-outline'} size={18} color={ink} />
            <AppText variant="label" color={ink} style={styles.serveLabel}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  form: { gap: SPACE.m },
  lesser: { maxWidth: '45%' },
  serve: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: theme.border,
  },
  serveLabel: { flexShrink: 1 },
}));
