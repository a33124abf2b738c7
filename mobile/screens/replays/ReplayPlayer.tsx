import { matchStats } from '@pickleball/core/analysis/matchStats';
import { scriptOf, type Scene, type Script } from '@pickleball/core/replays/script';
import type { Replayable } from '@pickleball/core/replays/snapshot';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScoreTable } from '@/screens/scoring/ScoreTable';
import { FlowSection } from '@/screens/scoring/summary/FlowSection';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { Commentary } from './Commentary';
import { PlayButton } from './PlayButton';
import { ReplayCourt } from './ReplayCourt';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

export interface ReplayPlayerProps {
  match: Replayable;
  header: HeaderProps;
  /** Shown above the score. */
  children?: ReactNode;
}

/** A whole screen. It brings Reanimated with it, so screens reach it through `LazyReplayPlayer`. */
export default function ReplayPlayer(props: ReplayPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { setup, log } = props.match;
  const script = useMemo(() => scriptOf(setup, log), [setup, log]);
  if (script.scenes.length > 0) return <Playing {...props} script={script} />;
  return (
    <Screen {...props.header}>
      <EmptyState icon="play" title={t('scoring.logEmpty')} detail={t('replays.noRalliesDetail')} />
    </Screen>
  );
}

function Playing({ match, header, script, children }: ReplayPlayerProps & { script: Script }): ReactElement {
  const { scenes } = script;
  const { clock, time, isPlaying, toggle, seek } = usePlayback(script);
  const index = scenes.findLastIndex(({ start }) => start <= time);
  const scene = scenes[index]!;
  const progress = { match, scene, isScored: time >= scene.scoredAt };
  const lines = useMemo(
    () => Math.max(...scenes.map(({ remarks }) => new Set(remarks.map(({ kind }) => kind)).size)),
    [scenes],
  );
  const seekRally = useCallback((rally: number) => seek(scenes[rally]!.start), [scenes, seek]);
  const controls = (
    <>
      <PlayButton isPlaying={isPlaying} onPress={toggle} />
      <Scrubber index={index} count={scenes.length} onSeek={seekRally} />
    </>
  );
  return (
    <Screen {...header} footer={controls} testID="replay">
      <View style={{ gap: SPACE.s }}>
        {children}
        <ScoreSoFar {...progress} />
        <ReplayCourt match={match} scene={scene} clock={clock} />
        <Commentary match={match} scene={scene} time={time} lines={lines} />
      </View>
      <FlowSoFar
        match={match}
        gameIndex={scene.rally.gameIndex}
        upTo={scene.rally.numberInGame - (progress.isScored ? 0 : 1)}
      />
    </Screen>
  );
}

const ScoreSoFar = memo(function ScoreSoFar({
  match,
  scene: { rally },
  isScored,
}: {
  match: Replayable;
  scene: Scene;
  isScored: boolean;
}): ReactElement {
  const hasEnded = isScored && rally.next.ending !== null;
  // After a game's last rally the engine is already in the next game.
  const games = (isScored ? rally.after : rally.before).games.slice(0, rally.gameIndex + 1);
  return (
    <Card testID="replay-score">
      <ScoreTable
        match={match}
        games={hasEnded ? rally.next.games : games}
        winner={hasEnded ? rally.next.winner : null}
      />
    </Card>
  );
});

const FlowSoFar = memo(function FlowSoFar({
  match,
  gameIndex,
  upTo,
}: {
  match: Replayable;
  gameIndex: number;
  upTo: number;
}): ReactElement {
  const { flow } = useMemo(() => matchStats(match.setup, match.log), [match]);
  return <FlowSection match={match} flow={flow.filter((game) => game.gameIndex === gameIndex)} upTo={upTo} />;
});
