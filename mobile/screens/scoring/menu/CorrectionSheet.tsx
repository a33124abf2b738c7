import { scoreLine } from '@pickleball/core/replays/snapshot';
import { draftOf, readDraft, type CorrectionDraft } from '@pickleball/core/scoring/correctionDraft';
import { hasTwoServers } from '@pickleball/core/scoring/format';
import { withEvent } from '@pickleball/core/scoring/log';
import { stateOf, type Match } from '@pickleball/core/scoring/match';
import { byTeam, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { ByTeam, PlayerIndex } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { appendEvent } from '@/slices/scoringSlice';
import { serveText, teamNames, teamTitle } from '../matchText';
import { ScoreFields } from '../ScoreFields';
import type { MatchSheetProps } from './MatchSheets';
import { PlayerChoice, TeamChoice } from './PlayerChoice';

function previewText(match: Match): string {
  const state = stateOf(match);
  const { games, winner } = state;
  if (winner !== null) return `${scoreLine(games)} · ${t('scoring.winner')}: ${teamNames(match, winner)}`;
  return [scoreLine(games.slice(0, -1)), state.call, serveText(match, state)].filter(Boolean).join(' · ');
}

export function CorrectionSheet({ match, state, onClose }: MatchSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { setup } = match;
  const [draft, setDraft] = useState(() => draftOf(setup, state));
  const change = (changes: Partial<CorrectionDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  const { event, rightPlayers, asksFirstServe, problem } = readDraft(setup, state, draft);

  function apply(): void {
    if (dispatch(appendEvent(match.id, event))) onClose();
  }

  return (
    <Sheet title={t('scoring.correct')} onClose={onClose}>
      {setup.bestOf === 3 && (
        <Segmented
          label={t('scoring.gameInPlay')}
          value={draft.gameIndex}
          onChange={(gameIndex) => change({ gameIndex })}
          options={[1, 2, 3].map((number) => ({
            value: number - 1,
            label: t('scoring.game', { number }),
            testID: `correct-game-${number}`,
          }))}
        />
      )}
      <ScoreFields
        match={match}
        scores={draft.scores}
        gamesShown={draft.gameIndex + 1}
        onChange={(scores) => change({ scores })}
        testIdOf={(game) => (game === draft.gameIndex ? 'correct' : `correct-game-${game + 1}`)}
      />
      <KeepsHeight>
        {asksFirstServe && (
          <TeamChoice
            label={t('scoring.servedFirst')}
            match={match}
            value={draft.firstServingTeam}
            onChange={(firstServingTeam) => change({ firstServingTeam })}
            testID="correct-first-serve"
          />
        )}
        {event.kind === 'correction' && (
          <ServeChoices match={match} draft={draft} rightPlayers={rightPlayers} onChange={change} />
        )}
        {problem ? (
          <Notice
            tone="error"
            text={t(`scoring.problem_${problem}`, { target: setup.target })}
            testID="correct-problem"
          />
        ) : (
          <Notice tone="info" text={previewText(withEvent(match, event))} testID="correct-preview" />
        )}
      </KeepsHeight>
      <Button label={t('common.save')} onPress={apply} disabled={problem !== null} testID="correct-apply" />
    </Sheet>
  );
}

/** A sheet rests on the bottom edge, so if this part shrank, + and - would slide from under the finger. */
function KeepsHeight({ children }: { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ gap: SPACE.m, minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}

interface ServeChoicesProps {
  match: Match;
  draft: CorrectionDraft;
  rightPlayers: ByTeam<PlayerIndex>;
  onChange(changes: Partial<CorrectionDraft>): void;
}

function ServeChoices({ match, draft, rightPlayers, onChange }: ServeChoicesProps): ReactElement {
  const { type } = match.setup;
  return (
    <>
      <PlayerChoice
        label={t('scoring.whoServes')}
        match={match}
        players={TEAMS.flatMap((team) => playersOf(type, team))}
        value={draft.serverPlayer}
        onChange={(serverPlayer) => onChange({ serverPlayer })}
        testID="correct-server"
      />
      {hasTwoServers(match.setup) && (
        <Segmented
          label={t('scoring.serverNumber')}
          value={draft.serverNumber}
          onChange={(serverNumber) => onChange({ serverNumber })}
          options={([1, 2] as const).map((value) => ({
            value,
            label: t(`scoring.server${value}`),
            testID: `correct-number-${value}`,
          }))}
        />
      )}
      {type === 'doubles' && (
        <Row style={{ alignItems: 'flex-end' }}>
          {TEAMS.map((team) => (
            <View key={team} style={grow}>
              <PlayerChoice
                label={t('scoring.onTheRight', { team: teamTitle(team) })}
                match={match}
                players={playersOf(type, team)}
                value={rightPlayers[team]}
                onChange={(player) =>
                  onChange({
                    chosenRight: byTeam((each) => (each === team ? player : draft.chosenRight[each])),
                  })
                }
                testID="correct-right"
              />
            </View>
          ))}
        </Row>
      )}
    </>
  );
}
