import { randomUUID } from 'node:crypto';
import { endOfTeam, fromInches, seenFrom, servePoint, toInches } from '../../analysis/court';
import type { Match } from '../../scoring/match';
import { scoreMatch } from '../../scoring/scoreMatch';
import { playersOf, teamOf } from '../../scoring/teams';
import type { MatchEvent, MatchSetup, MatchState, RallyEvent, Shot, Team } from '../../scoring/types';

const SETUP: MatchSetup = { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 };
const START = Date.UTC(2025, 5, 1);

/** A serve, a return, a made drop, three dinks, and then a winner or an out ball by the servers. */
function dinkRally(setup: MatchSetup, state: MatchState, winnerTeam: Team): RallyEvent {
  const { serverPlayer: server, receiverPlayer: receiver, servingTeam, serveSide } = state;
  const partnerOf = (player: number) =>
    playersOf(setup.type, teamOf(setup.type, player)).find((each) => each !== player) ?? player;
  // Written for a serve from the right of the near end.
  const shot = (kind: Shot['kind'], player: number, x: number, y: number): Shot => ({
    kind,
    player,
    source: 'recorder',
    ...fromInches(toInches(seenFrom(endOfTeam(state, servingTeam), { x: serveSide === 'R' ? x : 1 - x, y }))),
  });
  const serversWin = winnerTeam === servingTeam;
  return {
    kind: 'rally',
    winnerTeam,
    endReason: serversWin ? 'winner' : 'out',
    shots: [
      { kind: 'serve', player: server, source: 'recorder', ...fromInches(toInches(servePoint(state))) },
      shot('bounce', server, 0.25, 0.15),
      shot('hit', receiver, 0.2, -0.02),
      shot('bounce', receiver, 0.7, 0.85),
      shot('hit', server, 0.75, 0.97),
      shot('bounce', server, 0.6, 0.42),
      shot('hit', partnerOf(receiver), 0.65, 0.32),
      shot('bounce', partnerOf(receiver), 0.3, 0.58),
      shot('hit', partnerOf(server), 0.25, 0.68),
      shot('bounce', partnerOf(server), 0.25, 0.41),
      shot('hit', receiver, 0.2, 0.32),
      shot('bounce', receiver, 0.75, 0.6),
      shot('hit', server, 0.8, 0.69),
      shot('land', server, 0.45, serversWin ? 0.1 : -0.05),
    ],
  };
}

/** "AAB" is two rallies to A, then one to B. In analysis mode each is a `dinkRally`. */
export function recordedMatch(winners: string, fields: Partial<Match> = {}): Match {
  const { setup = SETUP, mode = 'analysis' } = fields;
  const log: MatchEvent[] = [];
  for (const letter of winners) {
    const winnerTeam = letter === 'A' ? 0 : 1;
    const rally: RallyEvent =
      mode === 'score' ? { kind: 'rally', winnerTeam } : dinkRally(setup, scoreMatch(setup, log), winnerTeam);
    log.push({ ...rally, at: START + (log.length + 1) * 23_457 });
  }
  return {
    id: randomUUID(),
    createdAt: START,
    updatedAt: START + (log.length + 1) * 23_457,
    setup,
    mode,
    players: ['Mika', 'Kenji', 'Somchai', 'Dewi']
      .slice(0, setup.type === 'doubles' ? 4 : 2)
      .map((name) => ({ name })),
    log,
    ...fields,
  };
}
