import { matchStats } from '@pickleball/core/analysis/matchStats';
import { scriptOf, type Scene, type Script } from '@pickleball/core/replays/script';
import type { Replayable } from '@pickleball/core/replays/snapshot';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreTable } from '@/screens/scoring/ScoreTable';
import { FlowSection } from '@/screens/scoring/summary/FlowSection';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Commentary } from './Commentary';
import { PlayButton } from './PlayButton';
import { ReplayCourt } from './ReplayCourt';
import { ReplayLayout } from './ReplayLayout';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

export interface ReplayPlayerProps {
  match: Replayable;
  header: HeaderProps;
  /** What is said of a public replay, such as its title. */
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
  const { t } = useTranslation();
  const { scenes } = script;
  const { clock, time, isPlaying, toggle, seek } = usePlayback(script);
  const index = scenes.findLastIndex(({ start }) => start <= time);
  const scene = scenes[index]!;
  const progress = { match, scene, isScored: time >= scene.scoredAt };
  const seekRally = useCallback((rally: number) => seek(scenes[rally]!.start), [scenes, seek]);
  const controls = (
    <>
      <IconButton
        icon="play-skip-back"
        label={t('replays.previous')}
        disabled={index === 0}
        onPress={() => seekRally(index - 1)}
        testID="replay-previous"
      />
      <PlayButton isPlaying={isPlaying} onPress={toggle} />
      <IconButton
        icon="play-skip-forward"
        label={t('replays.next')}
        disabled={index === scenes.length - 1}
        onPress={() => seekRally(index + 1)}
        testID="replay-next"
      />
      <Scrubber index={index} count={scenes.length} onSeek={seekRally} />
    </>
  );
  return (
    <ReplayLayout
      header={header}
      about={children}
      score={<ScoreSoFar {...progress} />}
      court={<ReplayCourt match={match} scene={scene} clock={clock} />}
      commentary={<Commentary match={match} scene={scene} time={time} />}
      controls={controls}
      flow={
        <FlowSoFar
          match={match}
          gameIndex={scene.rally.gameIndex}
          upTo={scene.rally.numberInGame - (progress.isScored ? 0 : 1)}
        />
      }
    />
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
