import { hasTwoServers } from '@pickleball/core/scoring/format';
import { playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCorrectionForm } from './useCorrectionForm';
import { useAppDispatch } from '@/hooks/useStore';
import { serveText, teamId, teamNames, teamTitle } from '../matchText';
import { appendEvent } from '@/slices/scoringActions';
import type { MatchSheetProps } from './MatchSheets';
import { PlayerChoice } from './PlayerChoice';

export function CorrectionSheet({ match, state, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useCorrectionForm(match, state);
  const { draft, change, preview } = form;
  const { type, bestOf } = match.setup;
  const gameTitle = (game: number): string => t('scoring.game', { number: game + 1 });

  function apply(): void {
    dispatch(appendEvent(match.id, form.event));
    onClose();
  }

  return (
    <Sheet title={t('scoring.correct')} onClose={onClose}>
      {bestOf === 3 && (
        <Segmented
          label={t('scoring.gameInPlay')}
          value={draft.gameIndex}
          onChange={(gameIndex) => change({ gameIndex })}
          options={[0, 1, 2].map((value) => ({
            value,
            label: gameTitle(value),
            testID: `correct-game-${value + 1}`,
          }))}
        />
      )}
      {draft.scores.slice(0, draft.gameIndex + 1).map((score, game) => (
        <Row key={game} style={{ alignItems: 'flex-end' }}>
          {TEAMS.map((team) => (
            <View key={team} style={grow}>
              <TextField
                label={
                  draft.gameIndex > 0
                    ? `${gameTitle(game)} · ${teamNames(match, team)}`
                    : teamNames(match, team)
                }
                defaultValue={score[team]}
                onChangeText={(text) => form.setScore(game, team, text)}
                inputMode="numeric"
                selectTextOnFocus
                testID={
                  game === draft.gameIndex
                    ? `correct-${teamId(team)}`
                    : `correct-game-${game + 1}-${teamId(team)}`
                }
              />
            </View>
          ))}
        </Row>
      ))}
      <PlayerChoice
        label={t('scoring.whoServes')}
        match={match}
        players={TEAMS.flatMap((team) => playersOf(type, team))}
        value={draft.serverPlayer}
        onChange={(serverPlayer) => change({ serverPlayer })}
        testID="correct-server"
      />
      {hasTwoServers(match.setup) && (
        <Segmented
          label={t('scoring.serverNumber')}
          value={draft.serverNumber}
          onChange={(serverNumber) => change({ serverNumber })}
          options={([1, 2] as const).map((value) => ({
            value,
            label: t(`scoring.server${value}`),
            testID: `correct-number-${value}`,
          }))}
        />
      )}
      {type === 'doubles' &&
        TEAMS.map((team) => (
          <PlayerChoice
            key={team}
            label={t('scoring.onTheRight', { team: teamTitle(team) })}
            match={match}
            players={playersOf(type, team)}
            value={form.rightPlayer(team)}
            onChange={(player) => form.setRightPlayer(team, player)}
            testID="correct-right"
          />
        ))}
      {form.problem && (
        <Notice tone="error" text={t(`scoring.problem_${form.problem}`)} testID="correct-problem" />
      )}
      {preview && (
        <Notice
          tone="info"
          text={`${preview.call} · ${serveText(match, preview)}`}
          testID="correct-preview"
        />
      )}
      <Button label={t('common.save')} onPress={apply} disabled={!preview} testID="correct-apply" />
    </Sheet>
  );
}
