import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from './BoardText';

interface StatusLineProps {
  matchId: string;
  scale: number;
  /** A fault, which takes the line. */
  notice?: string;
  /** Before a game's first rally, says what to tap. */
  asksForTap?: boolean;
}

/** What the last rally did. */
export function StatusLine({ matchId, scale, notice, asksForTap }: StatusLineProps): ReactNode {
  const theme = useTheme();
  const outcome = useMatchState(matchId, ({ state }) =>
    state.lastOutcome === 'game' ? null : state.lastOutcome,
  );
  if (notice)
    return (
      <BoardText size={14 * scale} color={theme.danger} centered numberOfLines={2} testID="unsaved">
        {notice}
      </BoardText>
    );
  return (
    (outcome !== null || asksForTap) && (
      <BoardText size={(outcome ? 18 : 14) * scale} muted centered numberOfLines={2} testID="last-outcome">
        {outcome ? t(`scoring.outcome_${outcome}`) : t('scoring.tapHint')}
      </BoardText>
    )
  );
}
