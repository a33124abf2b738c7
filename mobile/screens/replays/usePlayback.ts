import type { Script } from '@pickleball/core/replays/script';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Playback {
  /** Milliseconds into the replay. It runs on the UI thread, and moves the markers without a render. */
  clock: SharedValue<number>;
  /** The last cue that the clock has passed. */
  time: number;
  isPlaying: boolean;
  toggle(): void;
  seek(to: number): void;
}

function lastCueBy(cues: number[], time: number): number {
  'worklet';
  let low = 0;
  let high = cues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (cues[middle]! <= time) low = middle;
    else high = middle - 1;
  }
  return cues[low]!;
}

export function usePlayback({ cues, end }: Script): Playback {
  const clock = useSharedValue(0);
  const [time, setTime] = useState(0);
  const [wantsToPlay, setWantsToPlay] = useState(!useReducedMotion());
  // A new object for each seek, so that one to the same place restarts the clock too.
  const [sought, setSought] = useState({ to: 0 });
  const isPlaying = wantsToPlay && time < end;
  const isRunning = useIsFocused() && isPlaying;

  useAnimatedReaction(
    () => lastCueBy(cues, clock.get()),
    (cue, previous) => {
      if (cue !== previous) scheduleOnRN(setTime, cue);
    },
    [cues],
  );

  useEffect(() => clock.set(sought.to), [clock, sought]);

  useEffect(() => {
    if (!isRunning) return;
    // Reduced motion would jump to the end. It only keeps the replay from starting by itself.
    const timing = { duration: end - clock.get(), easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    clock.set(withTiming(end, timing));
    return () => cancelAnimation(clock);
  }, [clock, end, isRunning, sought]);

  const seek = useCallback((to: number) => {
    setTime(to);
    setSought({ to });
  }, []);

  const hasEnded = time >= end;
  const toggle = useCallback(() => {
    if (hasEnded) seek(0);
    setWantsToPlay(!isPlaying);
  }, [hasEnded, isPlaying, seek]);

  return { clock, time, isPlaying, toggle, seek };
}
