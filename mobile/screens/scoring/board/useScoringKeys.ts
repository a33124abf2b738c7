import {
  effectOf,
  roleOf,
  stepOneButton,
  type ButtonInput,
  type ButtonPhase,
  type KeyCommand,
} from '@pickleball/core/scoring/remoteKeys';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMatchState } from '@/hooks/useMatchState';
import { useAppStore } from '@/hooks/useStore';
import { useKeys, type Key } from '@/lib/keys';
import { replaceWith } from '@/lib/navigation';
import { keepScreenAwake } from '@/lib/wakeLock';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { appendEvent, matches, scoreRally, startNextMatch, undoLast } from '@/slices/scoringSlice';
import type { AppStore } from '@/store';

/** A result stays this long after the press that leaves it, so that a double press scores no rally. */
const MOVE_ON_MS = 500;

/** Scores from a keyboard or a pocket remote. On a summary it listens only to players who have been using one. */
export function useScoringKeys(matchId: string, isCovered: boolean): void {
  const store = useAppStore();
  const [remote] = useState(() => createRemote(store, matchId));
  const [isInUse, setInUse] = useState(false);
  const isFocused = useIsFocused();
  const isOver = useMatchState(matchId, ({ state }) => state.ending !== null);
  const isListening = isFocused && !isCovered && (isInUse || !isOver);
  useKeys(isListening, (key) => {
    const isTaken = remote.take(key);
    if (isTaken) setInUse(true);
    return isTaken;
  });
  useEffect(() => remote.stop, [remote]);
  // A sleeping phone would miss the press for a rematch.
  useEffect(() => (isListening && isOver ? keepScreenAwake() : undefined), [isListening, isOver]);
}

function createRemote(
  { dispatch, getState }: AppStore,
  matchId: string,
): { take(key: Key): boolean; stop(): void } {
  let phase: ButtonPhase = 'idle';
  let pressedAt = 0;
  let buttonTimer: ReturnType<typeof setTimeout> | undefined;
  let moveOnTimer: ReturnType<typeof setTimeout> | undefined;

  function obey(command: KeyCommand): void {
    const match = dispatch(matches.held(matchId));
    if (!match) return;
    const effect = effectOf(match, command, pressedAt);
    if (effect === 'rally' || effect === 'undo') stayPut();
    if (effect === 'rally') dispatch(scoreRally(matchId, { winnerTeam: command === 'teamA' ? 0 : 1 }));
    if (effect === 'undo') dispatch(undoLast(matchId));
    if (effect === 'nextGame') moveOn(() => dispatch(appendEvent(matchId, { kind: 'nextGame' })));
    if (effect === 'rematch') moveOn(() => replaceWith(`/match/${dispatch(startNextMatch(match))}`));
  }

  function moveOn(go: () => unknown): void {
    moveOnTimer ??= setTimeout(
      () => {
        stayPut();
        go();
      },
      pressedAt + MOVE_ON_MS - Date.now(),
    );
  }

  function stayPut(): void {
    clearTimeout(moveOnTimer);
    moveOnTimer = undefined;
  }

  function followButton(input: ButtonInput): void {
    const step = stepOneButton(phase, input);
    if (!step) return;
    phase = step.phase;
    clearTimeout(buttonTimer);
    if (step.waitMs) buttonTimer = setTimeout(() => followButton('waited'), step.waitMs);
    if (step.command) obey(step.command);
  }

  return {
    take({ name, isDown }) {
      const role = roleOf(getState().preferences.learnedKeys, name);
      if (!role) return false;
      // Nobody watches a board that is scored from a pocket. This happens once, so it can be switched off again.
      if (!getState().preferences.hasUsedKeys)
        dispatch(preferencesChanged({ hasUsedKeys: true, speakCall: true }));
      if (isDown) pressedAt = Date.now();
      if (role === 'oneButton') followButton(isDown ? 'down' : 'up');
      else if (isDown) obey(role);
      return true;
    },
    stop() {
      clearTimeout(buttonTimer);
      stayPut();
    },
  };
}
