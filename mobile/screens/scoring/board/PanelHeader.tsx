import { playerName } from '@pickleball/core/scoring/match';
import { playersOf } from '@pickleball/core/scoring/teams';
import type { PlayerIndex } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { teamId } from '../matchText';
import { PANEL_BORDER } from './boardLayout';
import { BoardText } from './BoardText';
import { Box } from './Box';
import type { PanelProps } from './TeamPanel';

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
const COUNT = { ...ROW, gap: 2 };

/** The band in the team's colour. */
export function PanelHeader(panel: PanelProps): ReactElement {
  const { matchId, team, layout } = panel;
  const { band } = useTheme().teams[team];
  const type = useMatchState(matchId, ({ match }) => match.setup.type);
  const gap = 6 * layout.scale;
  return (
    <Box
      style={{
        ...ROW,
        height: layout.band - PANEL_BORDER,
        paddingBottom: PANEL_BORDER,
        backgroundColor: band,
        gap,
        paddingInline: gap,
      }}
    >
      <Box style={{ ...ROW, flex: 1, overflow: 'hidden' }}>
        {playersOf(type, team).map((player, slot) => (
          <Name key={player} {...panel} player={player} follows={slot > 0} />
        ))}
      </Box>
      <Stake {...panel} />
      <Counts {...panel} />
    </Box>
  );
}

/** The server's name is the large one. Their partner's gives way to it, down to a few letters. */
function Name({
  matchId,
  team,
  layout,
  player,
  follows,
}: PanelProps & { player: PlayerIndex; follows: boolean }): ReactNode {
  const { onBand } = useTheme().teams[team];
  const { scale, band, panel } = layout;
  const name = useMatchState(matchId, ({ match }) => playerName(match, player));
  const isServer = useMatchState(matchId, ({ state }) => state.serverPlayer === player);
  const isCrowded = useMatchState(
    matchId,
    ({ state }) => state.gamePointTeam === team && state.servingTeam === team && panel.width < 360 * scale,
  );
  const serverSize = isCrowded ? 24 * scale : band * 0.75;
  if (isCrowded && !isServer) return null;
  return (
    <>
      {follows && !isCrowded && (
        <BoardText size={17 * scale} color={onBand} userText style={styles.whole}>
          {'\u00A0/\u00A0'}
        </BoardText>
      )}
      <BoardText
        size={isServer ? serverSize : 17 * scale}
        color={onBand}
        userText
        style={!isServer && (name.length > 5 ? { flexShrink: 1000, minWidth: 44 * scale } : styles.whole)}
        testID={isServer ? 'server-name' : undefined}
      >
        {name}
      </BoardText>
    </>
  );
}

function Stake({ matchId, team, layout: { scale } }: PanelProps): ReactNode {
  const { band, onBand } = useTheme().teams[team];
  const stake = useMatchState(
    matchId,
    ({ state }) => state.gamePointTeam === team && (state.isMatchPoint ? 'matchPoint' : 'gamePoint'),
  );
  return (
    stake && (
      <BoardText
        size={14 * scale}
        color={band}
        style={[styles.stake, { backgroundColor: onBand, paddingInline: 7 * scale }]}
        testID={`stake-${teamId(team)}`}
      >
        {t(`scoring.${stake}`)}
      </BoardText>
    )
  );
}

/** Time-outs left, and in a best of three games won. On the narrowest panels they make way for a game point. */
function Counts({ matchId, team, layout: { scale, panel } }: PanelProps): ReactNode {
  const { onBand } = useTheme().teams[team];
  const left = useMatchState(matchId, ({ state }) => state.timeoutsLeft[team]);
  const won = useMatchState(matchId, ({ match, state }) =>
    match.setup.bestOf > 1 ? state.gamesWon[team] : null,
  );
  const isCrowded = useMatchState(
    matchId,
    ({ state }) => state.gamePointTeam === team && panel.width < 290 * scale,
  );
  if (isCrowded) return null;
  const count = (icon: IconName, value: number, name: string): ReactElement => (
    <>
      <Icon name={icon} size={15 * scale} color={onBand} />
      <BoardText size={16 * scale} color={onBand} userText testID={`${name}-${teamId(team)}`}>
        {value}
      </BoardText>
    </>
  );
  return (
    <>
      <Box style={COUNT} label={t('scoring.timeoutsRemaining', { left })}>
        {count('stopwatch', left, 'timeouts-left')}
      </Box>
      {won !== null && <Box style={COUNT}>{count('trophy', won, 'games-won')}</Box>}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { flexShrink: 0 },
  stake: { borderRadius: RADIUS.pill, overflow: 'hidden', flexShrink: 0 },
});
