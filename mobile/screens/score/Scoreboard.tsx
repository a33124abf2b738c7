import { gamesToWin, TIMEOUT_SECONDS } from '@pickleball/core/scoring/format';
import { currentTimeout, lastDecisionIndex } from '@pickleball/core/scoring/log';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import { other } from '@pickleball/core/scoring/teams';
import type { MatchState, Team } from '@pickleball/core/scoring/types';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boardLayout, GUTTER } from '@/components/scoreboard/boardLayout';
import { CallBar } from '@/components/scoreboard/CallBar';
import { CourtDiagram } from '@/components/scoreboard/CourtDiagram';
import { GameResult } from '@/components/scoreboard/GameResult';
import { MatchSheets, type MatchSheet } from '@/components/scoreboard/MatchSheets';
import { ServeInfo } from '@/components/scoreboard/ServeInfo';
import { StatusLine } from '@/components/scoreboard/StatusLine';
import { TeamPanel } from '@/components/scoreboard/TeamPanel';
import { UndoButton } from '@/components/scoreboard/UndoButton';
import { usePanelOrder } from '@/hooks/usePanelOrder';
import { useScoringKeys } from '@/hooks/useScoringKeys';
import { useAppDispatch } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { teamNames } from '@/lib/matchText';
import { scoreRally } from '@/slices/matchActions';
import { undoLast } from '@/slices/undoSlice';

export function Scoreboard({ match, state }: { match: Match; state: MatchState }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = useMemo(() => boardLayout(width, height, insets), [width, height, insets]);
  const { firstTeam } = usePanelOrder(match.id, state.firstEndTeam);
  const [sheet, setSheet] = useState<MatchSheet | null>(null);
  const onRallyWon = useCallback(
    (winnerTeam: Team) => dispatch(scoreRally(match.id, { winnerTeam })),
    [dispatch, match.id],
  );
  const onUndo = useCallback(() => dispatch(undoLast(match.id)), [dispatch, match.id]);

  useScoringKeys(match.id, state);

  const { landscape, scale } = layout;
  const timeout = currentTimeout(match.log);
  const panel = (team: Team): ReactElement => (
    <TeamPanel
      key={team}
      team={team}
      names={teamNames(match, team)}
      points={state.points[team]}
      isServing={state.servingTeam === team}
      gamesWon={state.gamesWon[team]}
      gamesToWin={gamesToWin(match.setup)}
      stake={state.gamePointTeam === team ? (state.isMatchPoint ? 'matchPoint' : 'gamePoint') : undefined}
      timeoutEndsAt={timeout?.team === team ? (timeout.at ?? 0) + TIMEOUT_SECONDS * 1000 : undefined}
      layout={layout}
      onRallyWon={onRallyWon}
    />
  );
  const serveInfo = (
    <ServeInfo
      name={playerName(match, state.serverPlayer)}
      side={state.serveSide}
      serverNumber={state.serverNumber}
      scale={scale}
    />
  );
  const status = <StatusLine match={match} state={state} scale={scale} />;
  const centre = (
    <View
      key="centre"
      style={
        landscape ? [styles.column, { width: layout.centre }] : [styles.strip, { height: layout.centre }]
      }
    >
      {!state.betweenGames && (
        <UndoButton onPress={onUndo} disabled={lastDecisionIndex(match.log) < 0} scale={scale} />
      )}
      {!landscape && (
        <View style={styles.lines}>
          {serveInfo}
          {status}
        </View>
      )}
      <CourtDiagram
        match={match}
        state={state}
        firstTeam={firstTeam}
        sideways={landscape}
        length={(landscape ? 108 : 84) * scale}
      />
    </View>
  );

  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom + GUTTER,
          paddingLeft: insets.left + GUTTER,
          paddingRight: insets.right + GUTTER,
        },
      ]}
    >
      <CallBar
        matchId={match.id}
        call={state.call}
        layout={layout}
        onOpenSheet={setSheet}
        before={landscape && serveInfo}
        after={landscape && status}
      />
      <View style={styles.body}>
        <View style={[styles.body, landscape && styles.sideBySide]} aria-hidden={state.betweenGames}>
          {[panel(firstTeam), centre, panel(other(firstTeam))]}
        </View>
        {state.betweenGames && (
          <GameResult match={match} state={state} onChooseServers={() => setSheet('lineup')} />
        )}
      </View>
      {sheet && <MatchSheets sheet={sheet} onChange={setSheet} match={match} state={state} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page, overflow: 'hidden' },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  strip: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { flexDirection: 'column-reverse', justifyContent: 'space-between', paddingHorizontal: 6 },
  lines: { flex: 1, minWidth: 0, alignItems: 'center' },
}));
