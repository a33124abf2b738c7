import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boardLayout } from './boardLayout';
import { CallBar } from './CallBar';
import { CourtDiagram } from './CourtDiagram';
import { GameResult } from './GameResult';
import { Live, type LiveMatch } from './Live';
import { MatchSheets, type MatchSheet } from '../menu/MatchSheets';
import { ServeInfo } from './ServeInfo';
import { StatusLine } from './StatusLine';
import { TeamPanel } from './TeamPanel';
import { UndoButton } from './UndoButton';
import { usePanelOrder } from './usePanelOrder';
import { useScoringKeys } from './useScoringKeys';
import { useAppDispatch } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { scoreRally, undoLast } from '@/slices/scoringSlice';

export function Scoreboard({ match, state }: LiveMatch): ReactElement {
  const { firstTeam } = usePanelOrder(match.id, state.firstEndTeam);
  useScoringKeys(match.id, firstTeam);
  return <Board matchId={match.id} firstTeam={firstTeam} betweenGames={state.betweenGames} />;
}

/** Drawn again only when the arrangement changes, so that a tap redraws just the `Live` parts. */
const Board = memo(function Board({
  matchId,
  firstTeam,
  betweenGames,
}: {
  matchId: string;
  firstTeam: Team;
  betweenGames: boolean;
}): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<MatchSheet | null>(null);
  const layout = boardLayout(width, height, insets);
  const { landscape, scale } = layout;
  const onRallyWon = (winnerTeam: Team): boolean => dispatch(scoreRally(matchId, { winnerTeam }));
  const onUndo = (): void => dispatch(undoLast(matchId));

  const panel = (team: Team): ReactElement => (
    <TeamPanel key={team} team={team} layout={layout} onRallyWon={onRallyWon} />
  );
  const serveInfo = <ServeInfo scale={scale} />;
  const status = !betweenGames && <StatusLine scale={scale} />;
  const centre = (
    <View
      key="centre"
      style={
        landscape ? [styles.column, { width: layout.centre }] : [styles.strip, { height: layout.centre }]
      }
    >
      {!betweenGames && (
        <Live>
          {({ match }) => (
            <UndoButton onPress={onUndo} disabled={lastDecisionIndex(match.log) < 0} scale={scale} />
          )}
        </Live>
      )}
      {!landscape && (
        <View style={styles.lines}>
          {serveInfo}
          {status}
        </View>
      )}
      <CourtDiagram firstTeam={firstTeam} sideways={landscape} length={(landscape ? 108 : 84) * scale} />
    </View>
  );

  return (
    <View style={[styles.page, layout.padding]}>
      <CallBar
        matchId={matchId}
        layout={layout}
        onOpenSheet={setSheet}
        before={landscape && serveInfo}
        after={landscape && status}
      />
      <View style={styles.body}>
        <View style={[styles.body, landscape && styles.sideBySide]} aria-hidden={betweenGames}>
          {[panel(firstTeam), centre, panel(other(firstTeam))]}
        </View>
        {betweenGames && (
          <Live>{(live) => <GameResult {...live} onChooseServers={() => setSheet('lineup')} />}</Live>
        )}
      </View>
      {sheet && <Live>{(live) => <MatchSheets {...live} sheet={sheet} onChange={setSheet} />}</Live>}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page, overflow: 'hidden' },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  strip: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { flexDirection: 'column-reverse', justifyContent: 'space-between', paddingHorizontal: 6 },
  lines: { flex: 1, minWidth: 0, alignItems: 'center', gap: 3 },
}));
