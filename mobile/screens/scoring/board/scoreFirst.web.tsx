import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import { stateOf, type Match } from '@pickleball/core/scoring/match';
import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { matches } from '@/slices/scoringSlice';
import type { AppStore } from '@/store';
import { useLiveMatch, type LiveMatch, type ReadText } from './Live';

const writers = new Set<(live: LiveMatch) => void>();

/** A rally that moves, adds or enables no control, so that the next tap lands right even before the redraw. */
function isOrdinaryRally(before: Match, { match, state }: LiveMatch): boolean {
  return (
    match.mode === 'score' &&
    match.log.length === before.log.length + 1 &&
    match.log.at(-1)?.kind === 'rally' &&
    lastDecisionIndex(before.log) >= 0 &&
    !(state.justSwitchedEnds || state.betweenGames || state.ending)
  );
}

/**
 * React's redraw costs a slow phone's browser a frame. So the score, call and server are written straight to
 * the page, and after an ordinary rally the rest follows once they are painted.
 */
export function followMatch(store: AppStore, id: string, redraw: () => void): () => void {
  let shown = matches.selectRecord(store.getState(), id);
  let cancelRedraw: (() => void) | undefined;
  const unsubscribe = store.subscribe(() => {
    const [before, match] = [shown, matches.selectRecord(store.getState(), id)];
    shown = match;
    if (!match) return redraw();
    if (match === before) return;
    const live = { match, state: stateOf(match) };
    // At every change, since React leaves a text alone when it is back at what React last drew.
    for (const write of writers) write(live);
    cancelRedraw?.();
    if (before && isOrdinaryRally(before, live)) cancelRedraw = afterPaint(redraw);
    else redraw();
  });
  return () => {
    unsubscribe();
    cancelRedraw?.();
  };
}

/** The ref for an element that holds only the text that `read` gives. */
export function useFirstText<Holder extends Element>(read: ReadText): RefObject<Holder | null> {
  const { id } = useLiveMatch().match;
  const holder = useRef<Holder>(null);
  useLayoutEffect(() => {
    function write(live: LiveMatch): void {
      if (live.match.id !== id) return;
      const text = read(live);
      const node = holder.current!.firstChild!;
      if (node.nodeValue !== text) node.nodeValue = text;
    }
    writers.add(write);
    return () => void writers.delete(write);
  }, [id, read]);
  return holder;
}

export function FirstText({ children: read }: { children: ReadText }): ReactNode {
  return <span ref={useFirstText<HTMLSpanElement>(read)}>{read(useLiveMatch())}</span>;
}
