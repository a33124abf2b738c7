import { comparable } from '@pickleball/core/common/text';
import { sessions } from '@/slices/sessionsSlice';
import { usePlayerSuggestions } from '@/screens/scoring/setup/usePlayerSuggestions';
import { useRecordList } from '@/hooks/useRecordList';

const SESSIONS_CONSULTED = 10;

/** Names from recent sessions, then recent matches, without the ones already chosen. */
export function useRecentNames(chosen: readonly string[]): string[] {
  const fromMatches = usePlayerSuggestions().map(({ name }) => name);
  const { summaries } = useRecordList(sessions);
  const fromSessions = summaries.slice(0, SESSIONS_CONSULTED).flatMap(({ names }) => names);
  const seen = new Set(chosen.map(comparable));
  return [...fromSessions, ...fromMatches].filter((name) => {
    const isNew = !seen.has(comparable(name));
    seen.add(comparable(name));
    return isNew;
  });
}
