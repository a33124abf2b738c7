import { byTeam, other, playerAt, playersOf, slotOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { LineupEvent, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePanelOrder } from '../board/usePanelOrder';
import { useAppDispatch } from '@/hooks/useStore';
import { teamTitle } from '../matchText';
import { appendEvent } from '@/slices/scoringSlice';
import type { MatchSheetProps } from './MatchSheets';
import { CoinToss } from './CoinToss';
import { PlayerChoice, TeamChoice } from './PlayerChoice';

/** Choices before a game. First service and ends are free only before game 1, since they alternate after it. */
export function LineupSheet({ match, state, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const panels = usePanelOrder(match.id, state.firstEndTeam);
  const { type } = match.setup;
  const isAnalysis = match.mode === 'analysis';
  // The Analysis Court draws the physical ends, however the panels are swapped or pinned.
  const shownFirst = isAnalysis ? state.firstEndTeam : panels.firstTeam;
  const choose = (choices: Omit<LineupEvent, 'kind'>): boolean =>
    dispatch(appendEvent(match.id, { kind: 'lineup', ...choices }));

  function putFirst(team: Team): void {
    if (team === shownFirst) return;
    choose({ firstEndTeam: other(state.firstEndTeam) });
    if (panels.isPinned) panels.swap();
  }

  return (
    <Sheet title={t('scoring.lineup')} onClose={onClose}>
      {state.games.length === 1 && (
        <>
          <CoinToss
            match={match}
            servingTeam={state.servingTeam}
            onServe={(firstServingTeam) => choose({ firstServingTeam })}
          />
          <TeamChoice
            label={t('scoring.firstServe')}
            match={match}
            testID="lineup-serve"
            value={state.servingTeam}
            onChange={(firstServingTeam) => choose({ firstServingTeam })}
          />
          <TeamChoice
            label={t(isAnalysis ? 'assistant.end0' : 'scoring.firstEnd')}
            match={match}
            testID="lineup-end"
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
