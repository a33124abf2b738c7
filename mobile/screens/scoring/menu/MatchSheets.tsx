import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { CorrectionSheet } from './CorrectionSheet';
import { EndEarlySheet } from './EndEarlySheet';
import { KeysSheet } from './KeysSheet';
import { LineupSheet } from './LineupSheet';
import { MenuSheet } from './MenuSheet';
import { RallyLogSheet } from './RallyLogSheet';
import { RenameSheet } from './RenameSheet';
import { SwitchModeSheet } from './SwitchModeSheet';

export type MatchSheet = 'menu' | 'lineup' | 'keys' | 'correct' | 'rename' | 'log' | 'endEarly' | 'invite';

export interface MatchSheetProps {
  match: Match;
  state: MatchState;
  onClose(): void;
  onOpen(sheet: MatchSheet): void;
}

const SHEETS: Record<MatchSheet, (props: MatchSheetProps) => ReactElement> = {
  menu: MenuSheet,
  lineup: LineupSheet,
  keys: KeysSheet,
  correct: CorrectionSheet,
  rename: RenameSheet,
  log: RallyLogSheet,
  endEarly: EndEarlySheet,
  // The Analysis Court opens the invitation itself.
  invite: SwitchModeSheet,
};

/** The match menu, or whichever of its sheets is open. */
export function MatchSheets({
  sheet,
  onChange,
  match,
  state,
}: {
  sheet: MatchSheet;
  onChange(sheet: MatchSheet | null): void;
  match: Match;
  state: MatchState;
}): ReactElement {
  const OpenSheet = SHEETS[sheet];
  return <OpenSheet match={match} state={state} onClose={() => onChange(null)} onOpen={onChange} />;
}
