import { startRound, upcomingRound } from '../roundChanges';
import type { Session } from '../session';

export const NO_MATCHES = new Map();
export const FIRST_GAME = { round: 1, court: 1 };
export const SECOND_GAME = { round: 1, court: 2 };

/** A session in its first round. Players are letters, and a game such as `ab-cd` has its two teams. */
export function board(format: Session['format'], games: string[], resting = ''): Session {
  const teams = games.map((game) => game.split('-').map((team) => [...team]));
  return {
    id: '3f0e8c52-6f0b-4d55-9c1e-0a4f6a7b8c9d',
    createdAt: 1,
    updatedAt: 100,
    format,
    courts: games.length,
    seed: 1,
    mixGroups: false,
    target: 11,
    scoring: 'sideout',
    roster: [...teams.flat(2), ...resting].map((id, index) => ({
      id,
      name: id,
      active: true,
      pairId: index >> 1,
    })),
    rounds: [
      {
        number: 1,
        courts: teams.map(([teamA, teamB], index) => ({ court: index + 1, teamA, teamB })),
        resting: [...resting],
      },
    ],
  };
}

export const advance = (session: Session): Session => startRound(session, upcomingRound(session));
