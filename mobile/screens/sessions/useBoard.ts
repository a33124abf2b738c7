import type { Round } from '@pickleball/core/pairing/types';
import { withLiveResults, type LiveMatches } from '@pickleball/core/sessions/gameScores';
import { hasMatch, linkMatch, matchFor, strandedMatchIds } from '@pickleball/core/sessions/liveGames';
import { drawInputOf, upcomingRound, type DrawInput } from '@pickleball/core/sessions/roundChanges';
import { displayNames, type Session, type SessionGame } from '@pickleball/core/sessions/session';
import { useMemo } from 'react';
import { useIsUnsaved, useRecordSummaries } from '@/hooks/useRecord';
import { useAppDispatch } from '@/hooks/useStore';
import { goTo } from '@/lib/navigation';
import { matches, startMatch } from '@/slices/scoringSlice';
import { sessions } from '@/slices/sessionsSlice';

export interface Naming {
  nameOf(id: string): string;
  teamName(ids: readonly string[]): string;
}

export interface Board extends Naming {
  session: Session;
  next: Round;
  liveMatches: LiveMatches;
  isUnsaved: boolean;
  change(update: (session: Session) => Session): void;
  /** Opens the game's match, starting one if it has none. */
  scoreLive(round: number, game: SessionGame): void;
}

export function useBoard(stored: Session): Board {
  const dispatch = useAppDispatch();
  const { id, roster } = stored;
  const matchIds = stored.rounds.flatMap(({ courts }) => courts.flatMap(({ matchId }) => matchId ?? []));
  const { summaries, isLoaded } = useRecordSummaries(matches, matchIds);
  const isUnsaved = useIsUnsaved(sessions, id);
  const liveMatches = useMemo(
    () => new Map(summaries.filter((match) => match.sessionId === id).map((match) => [match.id, match])),
    [summaries, id],
  );
  // A match scored on another device can arrive ahead of its session.
  const session = useMemo(() => withLiveResults(stored, liveMatches), [stored, liveMatches]);
  // Compared as text, since every change makes new objects and a draw can take a phone several frames.
  const drawInput = useMemo(() => JSON.stringify(drawInputOf(stored)), [stored]);
  const next = useMemo(() => upcomingRound(JSON.parse(drawInput) as DrawInput), [drawInput]);
  const naming = useMemo((): Naming => {
    const names = displayNames(roster);
    const nameOf: Naming['nameOf'] = (player) => names[player] ?? '';
    return { nameOf, teamName: (ids) => ids.map(nameOf).join(' / ') };
  }, [roster]);

  function change(update: (session: Session) => Session): void {
    // Until then, a game that is being scored live would count as unplayed.
    if (!isLoaded) return;
    let stranded: string[] = [];
    dispatch(
      sessions.update(id, (latest) => {
        const changed = update(latest);
        stranded = strandedMatchIds(latest, changed, liveMatches);
        return changed;
      }),
    );
    for (const matchId of stranded) void dispatch(matches.remove(matchId));
  }

  function startGame(round: number, game: SessionGame): string {
    const matchId = dispatch(startMatch(matchFor(session, game)));
    change((latest) => linkMatch(latest, { round, court: game.court }, matchId));
    return matchId;
  }

  return {
    ...naming,
    session,
    next,
    liveMatches,
    isUnsaved,
    change,
    scoreLive: (round, game) =>
      isLoaded && goTo(`/match/${hasMatch(game, liveMatches) ? game.matchId : startGame(round, game)}`),
  };
}
