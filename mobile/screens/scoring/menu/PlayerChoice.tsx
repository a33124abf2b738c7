import { playerName } from '@pickleball/core/scoring/match';
import { playerLabel, TEAMS } from '@pickleball/core/scoring/teams';
import type { PlayerIndex, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui/Segmented';
import { teamId, teamNames, type Lineup } from '../matchText';

interface ChoiceProps<Value> {
  label: string;
  match: Lineup;
  value: Value | undefined;
  onChange(value: Value): void;
  /** Each option's test id is this plus its player or team, such as `server-a1` or `serve-b`. */
  testID: string;
}

export function PlayerChoice({
  match,
  players,
  testID,
  ...props
}: ChoiceProps<PlayerIndex> & { players: PlayerIndex[] }): ReactElement {
  const options = players.map((value) => ({
    value,
    label: playerName(match, value),
    testID: `${testID}-${playerLabel(match.setup.type, value).toLowerCase()}`,
  }));
  return <Segmented {...props} userText options={options} />;
}

export function TeamChoice({ match, testID, ...props }: ChoiceProps<Team>): ReactElement {
  const options = TEAMS.map((value) => ({
    value,
    label: teamNames(match, value),
    testID: `${testID}-${teamId(value)}`,
  }));
  return <Segmented {...props} userText options={options} />;
}
