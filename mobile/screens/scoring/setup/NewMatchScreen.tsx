import { TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchSetup } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatChoices } from './FormatChoices';
import { PlayerFields } from './PlayerFields';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { usePlayerForm } from './usePlayerForm';
import { usePlayerSuggestions } from './usePlayerSuggestions';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { teamId, teamTitle } from '../matchText';
import { replaceWith } from '@/lib/navigation';
import { startMatch } from '@/slices/scoringActions';
import { preferencesChanged } from '@/slices/preferencesSlice';

export function NewMatchScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lastSetup, lastMode } = useAppSelector(({ preferences }) => preferences);
  const [mode, setMode] = useState(lastMode);
  const [setup, setSetup] = useState<MatchSetup>({ ...lastSetup, firstServingTeam: 0 });
  const form = usePlayerForm(setup.type, [], usePlayerSuggestions());
  const change = (changes: Partial<MatchSetup>): void => setSetup((current) => ({ ...current, ...changes }));

  function start(): void {
    const players = form.submit();
    if (!players) return;
    dispatch(preferencesChanged({ lastSetup: setup, lastMode: mode }));
    replaceWith(`/match/${dispatch(startMatch({ setup, mode, players }))}`);
  }

  return (
    <Screen
      title={t('scoring.newMatch')}
      footer={
        <Button
          label={t('scoring.start')}
          icon="play"
          onPress={start}
          large
          style={grow}
          testID="start-match"
        />
      }
    >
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
      <Section title={t('scoring.players')}>
        <PlayerFields type={setup.type} form={form} />
      </Section>
      <FormatChoices format={setup} onChange={change} />
      <Segmented
        label={t('scoring.games')}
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
        value={mode}
        onChange={setMode}
        options={(['score', 'analysis'] as const).map((value) => ({
          value,
          label: t(`analysis.mode_${value}`),
          testID: `mode-${value}`,
        }))}
      />
      <Segmented
        label={t('scoring.firstServe')}
        value={setup.firstServingTeam}
        onChange={(firstServingTeam) => change({ firstServingTeam })}
        options={TEAMS.map((value) => ({
          value,
          label: teamTitle(value),
          testID: `first-serve-${teamId(value)}`,
        }))}
      />
      <DiscardGuard hasEntries={form.hasNames} />
    </Screen>
  );
}
