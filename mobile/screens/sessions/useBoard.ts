import { nextRound } from '@pickleball/core/pairing/nextRound';
import type { PairingInput, Round } from '@pickleball/core/pairing/types';
import { LIMITS } from '@pickleball/core/common/limits';
import { linkMatch, pairingInputOf } from '@pickleball/core/sessions/boardChanges';
import { withLiveResults } from '@pickleball/core/sessions/gameScores';
import { displayNames, type Session, type SessionGame } from '@pickleball/core/sessions/session';
import { useMemo } from 'react';
import { useRecordList } from '@/hooks/useRecordList';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goTo } from '@/lib/navigation';
import { startMatch } from '@/slices/scoringActions';
import { matches } from '@/slices/scoringSlice';
import { sessions } from '@/slices/sessionsSlice';

export interface Board {
  session: Session;
  next: Round;
  isUnsaved: boolean;
  nameOf(id: string): string;
  teamName(ids: readonly string[]): string;
  change(update: (session: Session) => Session): void;
  /** Whether the game has a match to go back to. */
  hasMatch(game: SessionGame): boolean;
  /** Opens the game's match, starting one if it has none. */
  scoreLive(round: number, game: SessionGame): void;
}

export function useBoard(stored: Session): Board {
  const dispatch = useAppDispatch();
  const { id, roster, target, scoring } = stored;
  const { summaries } = useRecordList(matches);
  const isUnsaved = useAppSelector((state) => sessions.select(state).unsavedIds.includes(id));
  const liveMatches = useMemo(
    () => new Map(summaries.filter((match) => match.sessionId === id).map((match) => [match.id, match])),
    [summaries, id],
  );
  // A match scored on another device can arrive ahead of its session.
  const session = useMemo(() => withLiveResults(stored, liveMatches), [stored, liveMatches]);
  // Compared as text, since every change makes new objects and a draw can take a phone several frames.
  const pairingInput = JSON.stringify(pairingInputOf(stored));
  const next = useMemo(() => nextRound(JSON.parse(pairingInput) as PairingInput), [pairingInput]);
  const names = useMemo(() => displayNames(roster), [roster]);

  const nameOf: Board['nameOf'] = (player) => names[player] ?? '';
  const change: Board['change'] = (update) => dispatch(sessions.update(id, update));
  const hasMatch: Board['hasMatch'] = ({ matchId }) => {
    const match = matchId === undefined ? undefined : liveMatches.get(matchId);
    return match !== undefined && match.status !== 'abandoned';
  };

  function startGame(round: number, { court, teamA, teamB }: SessionGame): string {
    const matchId = dispatch(
      startMatch({
        setup: {
          type: teamA.length === 1 ? 'singles' : 'doubles',
          target,
          scoring,
          bestOf: 1,
          firstServingTeam: 0,
        },
        mode: 'score',
        players: [...teamA, ...teamB].map((player) => ({
          name: matchName(player),
          userId: roster.find((entry) => entry.id === player)?.userId,
        })),
        sessionId: id,
      }),
    );
    change((current) => linkMatch(current, { round, court }, matchId));
    return matchId;
  }

  /** The mark that tells namesakes apart can take a name past the length that a match stores. */
  function matchName(player: string): string {
    return [...nameOf(player)].slice(0, LIMITS.nameLength).join('');
  }

  return {
    session,
    next,
    isUnsaved,
    nameOf,
    teamName: (ids) => ids.map(nameOf).join(' / '),
    change,
    hasMatch,
    scoreLive: (round, game) => goTo(`/match/${hasMatch(game) ? game.matchId : startGame(round, game)}`),
  };
}
