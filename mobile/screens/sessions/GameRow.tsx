import { TEAMS } from '@pickleball/core/scoring/teams';
import { isScored, winnerOf } from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS, SPACE, type Tint } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { TeamLine } from './TeamLine';
import type { Naming } from './useBoard';

interface GameRowProps extends Pick<Naming, 'teamName'> {
  game: SessionGame;
  /** Whether it is a game to call now, and not a coming or an earlier one. */
  isCurrent?: boolean;
  hasMatch?: boolean;
  onScore?(): void;
  onLive?(): void;
}

const painted = ({ fill, border }: Tint): object => ({ backgroundColor: fill, borderColor: border });

function ActionFace({ icon, label, color }: { icon: IconName; label: string; color?: string }): ReactElement {
  return (
    <>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="tiny" color={color}>
        {label}
      </AppText>
    </>
  );
}

export function GameRow({
  game,
  teamName,
  isCurrent,
  hasMatch,
  onScore,
  onLive,
}: GameRowProps): ReactElement {
  const styles = useStyles();
  const { tints, primary, onPrimary } = useTheme();
  const { t } = useTranslation();
  const isFinished = isScored(game);
  const winner = winnerOf(game);
  const waiting = isCurrent ? { fill: primary, border: primary, text: onPrimary } : tints.neutral;
  const tint = isFinished ? tints.success : waiting;
  const court = t(isFinished ? 'sessions.courtFinished' : 'sessions.court', { number: game.court });
  const scoreLabel = isFinished
    ? `${t('sessions.editScore')} ${game.scoreA}-${game.scoreB}`
    : t('sessions.enterScore');
  return (
    <Row style={styles.row} testID={`game-${game.court}`}>
      <View
        accessible
        role="img"
        aria-label={court}
        style={[styles.tile, painted(tint)]}
        testID={isFinished ? 'court-finished' : undefined}
      >
        {isFinished ? (
          <Icon name="checkmark-circle" size={16} color={tint.text} />
        ) : (
          <AppText variant="tiny" color={tint.text}>
            {t('sessions.courtShort')}
          </AppText>
        )}
        <AppText variant="title" color={tint.text} style={styles.number}>
          {game.court}
        </AppText>
      </View>
      <View style={grow}>
        {TEAMS.map((team) => (
          <TeamLine
            key={team}
            team={team}
            name={teamName(team ? game.teamB : game.teamA)}
            muted={isFinished ? winner !== team : !isCurrent}
          />
        ))}
        {game.retiredTeam !== undefined && (
          <AppText variant="caption" userText muted testID="retired">
            {t('scoring.retires', { names: teamName(game.retiredTeam ? game.teamB : game.teamA) })}
          </AppText>
        )}
      </View>
      {onLive && (
        <Touchable
          aria-label={`${t(hasMatch ? 'sessions.openMatch' : 'sessions.scoreLive')}, ${court}`}
          onPress={onLive}
          once
          style={[styles.tile, styles.action, painted(tints.info)]}
          testID="score-live"
        >
          <ActionFace
            icon={hasMatch ? 'open-outline' : 'play'}
            label={t(hasMatch ? 'sessions.matchShort' : 'sessions.liveShort')}
            color={tints.info.text}
          />
        </Touchable>
      )}
      {onScore && (
        <Touchable
          aria-label={`${scoreLabel}, ${court}`}
          onPress={onScore}
          style={[styles.tile, styles.action]}
          testID="enter-score"
        >
          {isFinished ? (
            TEAMS.map((team) => (
              <AppText key={team} variant="strong" muted={winner !== team} testID="points">
                {team ? game.scoreB : game.scoreA}
              </AppText>
            ))
          ) : (
            <ActionFace icon="keypad" label={t('sessions.scoreShort')} />
          )}
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingHorizontal: 6, paddingVertical: SPACE.xs, borderBottomWidth: 1, borderColor: theme.border },
  tile: {
    minWidth: MIN_TOUCH,
    minHeight: MIN_TOUCH + 2,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
  },
  action: { minWidth: 50 },
  number: { lineHeight: 24 },
}));
