import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMatchState } from '@/hooks/useMatchState';
import { themedStyles } from '@/hooks/useTheme';
import { GUTTER, useBoardLayout } from './boardLayout';
import { CallBar } from './CallBar';
import { Clock } from './Clock';
import { CourtDiagram } from './CourtDiagram';
import { EndsBanner } from './EndsBanner';
import { GameLine } from './GameLine';
import { GameResult, type ResultControls } from './GameResult';
import { ServeMarker } from './ServeMarker';
import { StatusLine } from './StatusLine';
import { TeamPanel } from './TeamPanel';
import { UndoButton } from './UndoButton';

export interface BoardControls extends ResultControls {
  onRallyWon(team: Team): void;
  onDismissEnds?(): void;
  onStay?(): void;
}

interface BoardProps {
  /** A match in the store. Inside `ShownMatch` it is not looked up. */
  matchId: string;
  /** The team on the top or left panel. */
  firstTeam: Team;
  /** Without them the board only shows. */
  controls?: BoardControls;
  /** Buttons at the two ends of the top bar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A fault to show in place of what the last rally did. */
  notice?: string;
}

/** Fills the window, from a phone to a TV. It is redrawn only when its arrangement changes: its leaves follow the score. */
export function Board({ matchId, firstTeam, controls, leading, trailing, notice }: BoardProps): ReactElement {
  const styles = useStyles();
  const showsResult = useMatchState(matchId, ({ state }) => state.betweenGames || state.ending !== null);
  const showsEndsSwitch = useMatchState(matchId, (view) => view.showsEndsSwitch);
  const hasClock = useMatchState(matchId, ({ clock }) => clock !== null && clock.kind !== 'break');
  const layout = useBoardLayout(hasClock);
  const { landscape, scale, centre } = layout;
  const gap = GUTTER * scale;

  const gameLine = <GameLine matchId={matchId} firstTeam={firstTeam} scale={scale} />;
  const status = (
    <StatusLine matchId={matchId} scale={scale} notice={notice} asksForTap={Boolean(controls)} />
  );
  const undo = controls && !showsResult && (
    <UndoButton matchId={matchId} layout={layout} onPress={controls.onUndo} />
  );
  const banner = { scale, onDismiss: controls?.onDismissEnds, onStay: controls?.onStay };
  const marker = <ServeMarker matchId={matchId} firstTeam={firstTeam} layout={layout} />;
  const court = { matchId, firstTeam, sideways: landscape };

  const middle = landscape ? (
    <View
      key="middle"
      style={{ width: centre, gap, paddingHorizontal: gap, paddingTop: layout.serveTile.height + 3 * gap }}
    >
      <View style={styles.centred}>
        {hasClock ? (
          <Clock matchId={matchId} size={layout.clock} scale={scale} />
        ) : (
          <CourtDiagram {...court} length={layout.clock.width} />
        )}
      </View>
      {undo}
    </View>
  ) : (
    <View key="middle" style={[styles.strip, { height: centre, gap }]}>
      {showsEndsSwitch && (
        <EndsBanner
          {...banner}
          left={undo ? layout.undo.width + 2 * gap : gap}
          right={layout.clock.width + gap}
        />
      )}
      {undo}
      {hasClock ? (
        <Clock
          matchId={matchId}
          size={layout.clock}
          scale={scale}
          label={showsEndsSwitch ? 'none' : 'beside'}
        />
      ) : (
        <>
          <View style={[styles.centred, { gap }]}>
            {gameLine}
            {!showsResult && status}
          </View>
          <CourtDiagram {...court} length={centre - 2 * gap} />
        </>
      )}
    </View>
  );
  const [first, second] = [firstTeam, other(firstTeam)].map((team) => (
    <TeamPanel key={team} matchId={matchId} team={team} layout={layout} onRallyWon={controls?.onRallyWon} />
  ));

  return (
    <View style={[styles.page, layout.padding]}>
      <CallBar
        matchId={matchId}
        layout={layout}
        leading={leading}
        trailing={trailing}
        before={landscape && !showsResult && gameLine}
        after={
          (landscape ? !showsResult || Boolean(notice) : Boolean(notice) && (hasClock || showsResult)) &&
          status
        }
        banner={landscape && showsEndsSwitch && <EndsBanner {...banner} around={layout.call.width * 0.85} />}
      />
      <View style={[styles.body, landscape && styles.sideBySide, showsResult && styles.hidden]}>
        {/* Sideways the marker comes out from under the serving panel, and upright it lies on it. */}
        {landscape && marker}
        {[first, middle, second]}
        {!landscape && marker}
      </View>
      {showsResult && <GameResult matchId={matchId} layout={layout} controls={controls} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page, overflow: 'hidden' },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  hidden: { display: 'none' },
  strip: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
}));
