import { playerName } from '@pickleball/core/scoring/match';
import { leaderOf, other } from '@pickleball/core/scoring/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { grow } from '@/components/ui/Row';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { teamNames } from '../matchText';
import { GUTTER, type BoardLayout, type Size } from './boardLayout';
import { BoardText } from './BoardText';
import { resultText } from './callText';
import { Clock } from './Clock';
import { Numerals } from './Numerals';
import { UndoButton } from './UndoButton';

export interface ResultControls {
  onUndo(): void;
  onNextGame(): void;
  onChooseServers?(): void;
  onRematch?(): void;
}

interface GameResultProps {
  matchId: string;
  layout: BoardLayout;
  controls?: ResultControls;
}

/** Stands in for the panels after a game's last point. Undo stays where it is on the board. */
export function GameResult({ matchId, layout, controls }: GameResultProps): ReactElement {
  const { t } = useTranslation();
  const isBreak = useMatchState(matchId, ({ state }) => state.ending === null);
  const { landscape, scale, body, undo } = layout;
  const gap = GUTTER * scale;
  const actionsHeight = controls ? undo.height + gap : 0;
  const room = { width: body.width, height: body.height - actionsHeight };
  const half = landscape
    ? { ...room, width: (room.width - gap) / 2 }
    : { ...room, height: (room.height - gap) / 2 };

  const undoButton = controls && (
    <UndoButton key="undo" matchId={matchId} layout={layout} onPress={controls.onUndo} />
  );
  const servers = (
    <View key="servers" style={grow}>
      {isBreak && controls?.onChooseServers && (
        <Button
          variant="outline"
          label={t('scoring.lineup')}
          onPress={controls.onChooseServers}
          style={styles.action}
          testID="choose-servers"
        />
      )}
    </View>
  );
  const actions = controls && (
    <View style={[styles.row, { height: undo.height, gap }]}>
      {landscape ? [servers, undoButton] : [undoButton, controls.onChooseServers && servers]}
      <View style={grow}>
        {isBreak && (
          <Button
            label={t('scoring.nextGame')}
            onPress={controls.onNextGame}
            style={styles.action}
            testID="next-game"
          />
        )}
        {!isBreak && controls.onRematch && (
          <Button
            icon="repeat"
            label={t('scoring.rematch')}
            onPress={controls.onRematch}
            style={styles.action}
            testID="rematch"
          />
        )}
      </View>
    </View>
  );
  return (
    <View style={[grow, { gap }]} testID="game-result">
      <View style={[landscape && styles.row, { gap }]}>
        <Outcome matchId={matchId} size={isBreak ? half : room} scale={scale} />
        {!landscape && actions}
        {isBreak && <Break matchId={matchId} size={half} scale={scale} />}
      </View>
      {landscape && actions}
    </View>
  );
}

interface CardProps {
  matchId: string;
  size: Size;
  scale: number;
}

/** The game just won, or every game of a finished match, with the winners' points first. */
function Outcome({ matchId, size, scale }: CardProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { match, state } = useMatchState(matchId, (view) => view);
  const games = state.ending ? state.games : state.games.slice(-2, -1);
  const winner = state.ending ? state.winner : leaderOf(games[0]!);
  const colors =
    winner === null
      ? { band: theme.muted, onBand: theme.page, servingFill: theme.text }
      : theme.teams[winner];
  const scores = games.map(({ a, b }) => (winner === 1 ? `${b}-${a}` : `${a}-${b}`));
  const lines = size.width > size.height ? [scores.join('\u00A0\u00A0\u00A0')] : scores;
  return (
    <View
      style={[
        styles.card,
        size,
        { backgroundColor: colors.servingFill, borderRadius: RADIUS.control * scale },
      ]}
    >
      <View style={[styles.title, { backgroundColor: colors.band, padding: 6 * scale }]}>
        <BoardText size={22 * scale} color={colors.onBand} role="heading" centered numberOfLines={2} userText>
          {resultText(match, state)}
        </BoardText>
        {state.ending === 'retired' && winner !== null && (
          <BoardText size={15 * scale} color={colors.onBand} centered userText>
            {t('scoring.retires', { names: teamNames(match, other(winner)) })}
          </BoardText>
        )}
      </View>
      <View style={styles.spread}>
        {lines.map((text, index) => (
          <Numerals
            key={index}
            text={text}
            width={size.width - 24 * scale}
            height={(size.height - 100 * scale) / lines.length - 8 * scale}
            reserveDigits={4}
            color={theme.onServing}
          />
        ))}
      </View>
    </View>
  );
}

function Break({ matchId, size, scale }: CardProps): ReactElement {
  const { t } = useTranslation();
  const name = useMatchState(matchId, ({ match, state }) => playerName(match, state.serverPlayer));
  const noteHeight = 76 * scale;
  return (
    <View style={size}>
      <Clock
        matchId={matchId}
        size={{ ...size, height: size.height - noteHeight }}
        scale={scale}
        label="roomy"
      />
      <View style={[styles.spread, { paddingHorizontal: 8 * scale }]}>
        <BoardText size={20 * scale} centered numberOfLines={2} userText>
          {t('scoring.changeEnds', { name })}
        </BoardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, paddingVertical: 0 },
  card: { overflow: 'hidden' },
  title: { alignItems: 'center' },
  spread: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
