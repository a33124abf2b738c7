import { byTeam, other, playerAt, playersOf, slotOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { LineupEvent, Team } from '@pickleball/core/scoring/types';
import { getRandomBytes } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { usePanelOrder } from '../board/usePanelOrder';
import { useAppDispatch } from '@/hooks/useStore';
import { teamId, teamNames, teamTitle } from '../matchText';
import { appendEvent } from '@/slices/scoringActions';
import type { MatchSheetProps } from './MatchSheets';
import { PlayerChoice } from './PlayerChoice';

/** Choices before a game. First service and ends are free only before game 1, since they alternate after it. */
export function LineupSheet({ match, state, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const panels = usePanelOrder(match.id, state.firstEndTeam);
  const [tossWinner, setTossWinner] = useState<Team | null>(null);
  const { type } = match.setup;
  const isAnalysis = match.mode === 'analysis';
  // The Analysis Court draws the physical ends, however the panels are swapped or pinned.
  const shownFirst = isAnalysis ? state.firstEndTeam : panels.firstTeam;
  const choose = (choices: Omit<LineupEvent, 'kind'>): void =>
    dispatch(appendEvent(match.id, { kind: 'lineup', ...choices }));
  const teamOptions = (testID: string): Option<Team>[] =>
    TEAMS.map((value) => ({ value, label: teamNames(match, value), testID: `${testID}-${teamId(value)}` }));

  function toss(): void {
    const winner = getRandomBytes(1)[0]! < 128 ? 0 : 1;
    setTossWinner(winner);
    choose({ firstServingTeam: winner });
  }

  function putFirst(team: Team): void {
    if (team === shownFirst) return;
    choose({ firstEndTeam: other(state.firstEndTeam) });
    if (panels.isPinned) panels.swap();
  }

  return (
    <Sheet title={t('scoring.lineup')} onClose={onClose}>
      {state.games.length === 1 && (
        <>
          <Button
            variant="soft"
            icon="disc"
            label={t('scoring.coinToss')}
            onPress={toss}
            testID="coin-toss"
          />
          {tossWinner === state.servingTeam && (
            <Notice
              tone="info"
              text={t('scoring.tossResult', { names: teamNames(match, tossWinner) })}
              testID="toss-result"
            />
          )}
          <Segmented
            label={t('scoring.firstServe')}
            userText
            options={teamOptions('lineup-serve')}
            value={state.servingTeam}
            onChange={(firstServingTeam) => choose({ firstServingTeam })}
          />
          <Segmented
            label={t(isAnalysis ? 'assistant.end0' : 'scoring.firstEnd')}
            userText
            options={teamOptions('lineup-end')}
            value={shownFirst}
            onChange={putFirst}
          />
        </>
      )}
      {type === 'doubles' &&
        TEAMS.map((team) => (
          <PlayerChoice
            key={team}
            label={t('scoring.startingServer', { team: teamTitle(team) })}
            match={match}
            players={playersOf(type, team)}
            value={playerAt(type, team, state.startingServers[team])}
            onChange={(player) =>
              choose({
                startingServers: byTeam((each) =>
                  each === team ? slotOf(type, player) : state.startingServers[each],
                ),
              })
            }
            testID="starter"
          />
        ))}
      <Button label={t('common.done')} onPress={onClose} testID="lineup-done" />
    </Sheet>
  );
}
