import { playerName, summarizeMatch, type Match } from '../scoring/match';
import type { GameScore, Team } from '../scoring/types';
import { isScored, winnerOf, withLiveResults } from '../sessions/gameScores';
import { displayNames, type Session } from '../sessions/session';
import type { Archive } from './archive';

const GAMES = [0, 1, 2];
// Each score has a column of its own, since a spreadsheet reads "11-9" as a date.
const HEADER = [
  ...['date', 'a1', 'a2', 'b1', 'b2', 'winner'],
  ...GAMES.flatMap((game) => [`game${game + 1}_a`, `game${game + 1}_b`]),
  ...['round', 'court', 'session_id', 'match_id'],
];

interface Result {
  at: number;
  teams: string[][];
  winner: Team | null | undefined;
  games: Pick<GameScore, 'a' | 'b'>[];
  round?: number;
  court?: number;
  sessionId?: string;
  matchId?: string;
}

/** What a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const NOT_TEXT =
  /^[=+\-@#]|^[^\p{L}]+$|^\d|^(true|false)$|^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[-/. ]*\d+$/iu;

function nameCell(name = ''): string {
  // A spreadsheet that splits on semicolons ignores the quotes, and would start a cell there.
  const text = name.replace(/;(?=[\s"]*[=+\-@])/g, ";'").replaceAll('"', '""');
  return name && `"${NOT_TEXT.test(name.normalize('NFKC')) ? "'" : ''}${text}"`;
}

function matchResults(match: Match): Result[] {
  const { id, createdAt, sessionId, status, games, winner, players } = summarizeMatch(match);
  const names = players.map((_, player) => playerName(match, player));
  const teams = [names.slice(0, names.length / 2), names.slice(names.length / 2)];
  return status === 'finished' ? [{ at: createdAt, teams, winner, games, sessionId, matchId: id }] : [];
}

function sessionResults({ id, createdAt, roster, rounds }: Session): Result[] {
  const names = displayNames(roster);
  return rounds.flatMap(({ number, courts }) =>
    courts.filter(isScored).map((game) => ({
      at: createdAt,
      teams: [game.teamA, game.teamB].map((team) => team.map((player) => names[player] ?? '')),
      winner: winnerOf(game),
      games: [{ a: game.scoreA!, b: game.scoreB! }],
      round: number,
      court: game.court,
      sessionId: id,
      matchId: game.matchId,
    })),
  );
}

/** A conflict copy would count its original's games twice. */
function withoutCopies<Value extends Match | Session>(all: Value[]): Value[] {
  const ids = new Set(all.map(({ id }) => id));
  return all.filter(({ copyOf }) => !copyOf || !ids.has(copyOf));
}

/** One row for each finished match and each scored game of a session, oldest first. */
export function writeResultsCsv(archive: Archive, formatTime: (time: number) => string): string {
  const matches = withoutCopies(archive.match as Match[]);
  const sessions = withoutCopies(archive.session as Session[]);
  // A game scored live counts as its board shows it, also once a typed score has taken over from the match.
  const boards = new Set<string | undefined>(sessions.flatMap(({ id, copyOf }) => [id, copyOf ?? id]));
  const live = new Map(
    matches
      .filter(({ sessionId }) => boards.has(sessionId))
      .map((match) => [match.id, summarizeMatch(match)]),
  );
  const ofSessions = sessions.flatMap((session) => sessionResults(withLiveResults(session, live)));
  const linked = new Set(ofSessions.map(({ matchId }) => matchId));
  const ofMatches = matches.filter(({ id }) => !live.has(id) && !linked.has(id)).flatMap(matchResults);
  const rows = [...ofSessions, ...ofMatches]
    .sort((first, second) => first.at - second.at)
    .map(({ at, teams, winner, games, round, court, sessionId, matchId }) => [
      formatTime(at),
      ...teams.flatMap(([first, second]) => [nameCell(first), nameCell(second)]),
      winner === 0 ? 'A' : winner === 1 ? 'B' : '',
      ...GAMES.flatMap((game) => [games[game]?.a, games[game]?.b]),
      ...[round, court, sessionId, matchId],
    ]);
  // Without the byte order mark, Excel reads the file in the system's own encoding.
  return `\uFEFF${[HEADER, ...rows].map((cells) => `${cells.join()}\r\n`).join('')}`;
}
