import { gamesToWin } from '@pickleball/core/scoring/format';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames } from '../matchText';
import type { BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';
import { useLiveMatch } from './Live';
import { TeamTag } from './TeamTag';

/** The band in the team's colour. */
export function PanelHeader({ team, layout }: { team: Team; layout: BoardLayout }): ReactElement {
  const theme = useTheme();
  const { color, onColor } = theme.teams[team];
  const { scale, nameLine } = layout;
  const { match, state } = useLiveMatch();
  const square = { width: nameLine, height: nameLine };
  return (
    <View
      style={[
        styles.band,
        {
          height: nameLine,
          backgroundColor: color,
          gap: 6 * scale,
          paddingLeft: nameLine,
          paddingRight: 6 * scale,
        },
      ]}
    >
      {/* A ball marks the servers, so that colour alone never does. */}
      <View style={[styles.ball, square, state.servingTeam !== team && styles.hidden]}>
        <Icon name="pickleball" size={22 * scale} color={onColor} />
      </View>
      <BoardText size={17 * scale} color={onColor} userText style={grow}>
        {teamNames(match, team)}
      </BoardText>
      <TeamTag
        team={team}
        size={14 * scale}
        color={theme.page}
        style={[styles.tag, { backgroundColor: theme.text, paddingHorizontal: 8 * scale }]}
      />
      {gamesToWin(match.setup) > 1 && (
        <View style={styles.games} testID={`games-won-${teamId(team)}`}>
          <Icon name="trophy" size={16 * scale} color={onColor} />
          <BoardText size={19 * scale} color={onColor} userText>
            {state.gamesWon[team]}
          </BoardText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center' },
  ball: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
  tag: { borderRadius: RADIUS.pill, overflow: 'hidden', flexShrink: 0 },
  games: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
