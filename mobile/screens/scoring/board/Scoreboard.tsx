import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { grow } from '@/components/ui/Row';
import { useMatchState } from '@/hooks/useMatchState';
import { useIsUnsaved } from '@/hooks/useRecord';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { appendEvent, matches, scoreRally, undoLast } from '@/slices/scoringSlice';
import type { MatchSheet } from '../menu/MatchSheets';
import { Board, type BoardControls } from './Board';
import { dismissEndsBanner } from './EndsBanner';
import { LeaveButton, MenuButtons } from './MatchButtons';
import { TouchLock } from './TouchLock';
import { usePanelOrder } from './usePanelOrder';
import { useScoringKeys } from './useScoringKeys';

interface ScoreboardProps {
  matchId: string;
  /** Keys do not score while a sheet is open. */
  isCovered: boolean;
  /** The touch lock stays on over the summary of a match that ended here, and is on no other. */
  wasInPlay: boolean;
  onOpenSheet(sheet: MatchSheet): void;
}

/** The board of a match that is scored here. Once the match is over, only its keys and its lock remain. */
export function Scoreboard({ matchId, isCovered, wasInPlay, onOpenSheet }: ScoreboardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOver = useMatchState(matchId, ({ state }) => state.ending !== null);
  const firstEndTeam = useMatchState(matchId, ({ state }) => state.firstEndTeam);
  const panels = usePanelOrder(matchId, firstEndTeam);
  const isUnsaved = useIsUnsaved(matches, matchId);
  const isLocked = useAppSelector(({ preferences }) => preferences.touchLocked);
  useScoringKeys(matchId, isCovered);
  const lock = isLocked && (
    <TouchLock onUnlock={() => dispatch(preferencesChanged({ touchLocked: false }))} />
  );
  if (isOver) return wasInPlay && lock;

  const controls: BoardControls = {
    onRallyWon: (winnerTeam) => dispatch(scoreRally(matchId, { winnerTeam })),
    onUndo: () => dispatch(undoLast(matchId)),
    onNextGame: () => dispatch(appendEvent(matchId, { kind: 'nextGame' })),
    onChooseServers: () => onOpenSheet('lineup'),
    onDismissEnds: () => dispatch(dismissEndsBanner(matchId)),
    onStay() {
      panels.stay();
      dispatch(dismissEndsBanner(matchId));
    },
  };
  return (
    <View style={grow}>
      {/* On Android a panel's gesture would find the touch through the transparent lock. */}
      <View style={[grow, isLocked && { pointerEvents: 'none' }]}>
        <Board
          matchId={matchId}
          firstTeam={panels.firstTeam}
          controls={controls}
          leading={<LeaveButton matchId={matchId} />}
          trailing={<MenuButtons matchId={matchId} onOpenMenu={() => onOpenSheet('menu')} />}
          notice={isUnsaved ? t('common.notSaved') : undefined}
        />
      </View>
      {lock}
    </View>
  );
}
