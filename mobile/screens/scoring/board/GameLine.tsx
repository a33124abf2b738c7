import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from './BoardText';

interface GameLineProps {
  matchId: string;
  firstTeam: Team;
  scale: number;
}

/** The game in play and its target, then each earlier game in the panels' order and colours. */
export function GameLine({ matchId, firstTeam, scale }: GameLineProps): ReactElement {
  const { t } = useTranslation();
  const number = useMatchState(matchId, ({ state }) => state.games.length);
  const target = useMatchState(matchId, ({ match }) => match.setup.target);
  return (
    <View style={[styles.line, { columnGap: 8 * scale }]}>
      <BoardText size={15 * scale} testID="game-line">
        {`${t('scoring.game', { number })} · ${t('scoring.toTarget', { target })}`}
      </BoardText>
      {number > 1 && (
        <View style={[styles.row, { gap: 6 * scale }]}>
          {Array.from({ length: number - 1 }, (_, game) => (
            <View key={game} style={[styles.row, { borderRadius: 6 * scale }]} testID="earlier-game">
              {[firstTeam, other(firstTeam)].map((team) => (
                <EarlierScore key={team} matchId={matchId} game={game} team={team} scale={scale} />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function EarlierScore({
  matchId,
  game,
  team,
  scale,
}: Omit<GameLineProps, 'firstTeam'> & { game: number; team: Team }): ReactElement {
  const { band, onBand } = useTheme().teams[team];
  const points = useMatchState(matchId, ({ state }) => state.games[game]?.[team === 0 ? 'a' : 'b']);
  return (
    <BoardText
      size={15 * scale}
      color={onBand}
      centered
      userText
      style={{ minWidth: 26 * scale, backgroundColor: band }}
    >
      {points}
    </BoardText>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', overflow: 'hidden' },
});
