import { playerName } from '@pickleball/core/scoring/match';
import { playerLabel } from '@pickleball/core/scoring/teams';
import type { PlayerIndex } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui/Segmented';
import type { Lineup } from '../matchText';

interface PlayerChoiceProps {
  label: string;
  match: Lineup;
  players: PlayerIndex[];
  value: PlayerIndex;
  onChange(player: PlayerIndex): void;
  /** Each option's test id is this plus the player's label, such as `server-a1`. */
  testID: string;
}

export function PlayerChoice({ match, players, testID, ...props }: PlayerChoiceProps): ReactElement {
  const options = players.map((value) => ({
    value,
    label: playerName(match, value),
    testID: `${testID}-${playerLabel(match.setup.type, value).toLowerCase()}`,
  }));
  return <Segmented {...props} userText options={options} />;
}
