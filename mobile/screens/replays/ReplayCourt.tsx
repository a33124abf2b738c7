import { choreograph } from '@pickleball/core/replays/choreography';
import type { Scene } from '@pickleball/core/replays/script';
import { playerName } from '@pickleball/core/scoring/match';
import { teamOf } from '@pickleball/core/scoring/teams';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { CourtSurface } from '@/components/court/CourtSurface';
import { fitCourt } from '@/components/court/courtView';
import { AppText } from '@/components/ui/AppText';
import { THEMES } from '@/constants/theme';
import { distinctInitials } from '@/lib/initials';
import type { Lineup } from '@/screens/scoring/matchText';
import { Marker } from './Marker';

const SIZE = { player: 28, ball: 11, bounceMark: 22 };
/** The court is dark in every theme, and the light theme's blue would vanish on it. */
const { court, teams } = THEMES.dark;

const StillCourt = memo(CourtSurface);

interface ReplayCourtProps {
  match: Lineup;
  scene: Scene;
  clock: SharedValue<number>;
}

/** Takes all the room that its parent has left. */
export const ReplayCourt = memo(function ReplayCourt({
  match,
  scene,
  clock,
}: ReplayCourtProps): ReactElement {
  const { t } = useTranslation();
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  const view = useMemo(() => fitCourt(width, height), [width, height]);
  const { type } = match.setup;
  const { players, ball, bounceMark } = useMemo(() => choreograph(type, scene.rally), [type, scene]);
  const initials = distinctInitials(players.map((_, player) => playerName(match, player)));
  const stage = { clock, view, start: scene.start };
  return (
    <View
      accessible
      role="img"
      aria-label={t('replays.court')}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setBox(nativeEvent.layout)}
      style={styles.area}
      testID="replay-court"
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <StillCourt view={view} />
          <Marker
            {...stage}
            track={bounceMark}
            size={SIZE.bounceMark}
            style={{ borderWidth: 2, borderColor: court.ball }}
            testID="replay-bounce"
          />
          {players.map((track, player) => {
            const { color, onColor } = teams[teamOf(type, player)];
            return (
              <Marker
                {...stage}
                key={player}
                track={track}
                size={SIZE.player}
                style={{ backgroundColor: color, borderWidth: 1.5, borderColor: court.line }}
                testID={`replay-player-${player}`}
              >
                <AppText variant="tiny" userText allowFontScaling={false} color={onColor}>
                  {initials[player]}
                </AppText>
              </Marker>
            );
          })}
          <Marker
            {...stage}
            track={ball}
            size={SIZE.ball}
            style={{ backgroundColor: court.ball, borderWidth: 1, borderColor: court.net }}
            testID="replay-ball"
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ area: { flex: 1, minHeight: 120 } });
