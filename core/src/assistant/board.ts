import { serveOf, type Recording } from '../analysis/recording';
import type { Board } from './schema';
import { playerName, type Match } from '../scoring/match';
import { scoreMatch } from '../scoring/scoreMatch';

export function boardOf(match: Match, { open }: Recording): Board {
  const state = scoreMatch(match.setup, match.log);
  return {
    phase: state.ending ? 'over' : state.betweenGames ? 'break' : 'play',
    call: state.call,
    names: match.players.map((_, player) => playerName(match, player)),
    serve: serveOf(match.setup.type, state),
    rallyId: open.id,
    marks: open.marks,
  };
}
