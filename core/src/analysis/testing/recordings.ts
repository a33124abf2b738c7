import { randomUUID } from 'node:crypto';
import type { Match } from '../../scoring/match';
import type { MatchEvent, MatchSetup } from '../../scoring/types';

/** Stored court coordinates. Team A starts at the near end, where y is above 0.5. */
export const SPOTS = {
  farBox: { x: 0.25, y: 0.15 },
  farBaseline: { x: 0.25, y: -0.02 },
  farKitchen: { x: 0.75, y: 0.41 },
  farWide: { x: -0.08, y: 0.2 },
  beyondFarBaseline: { x: 0.7, y: -0.06 },
  nearRight: { x: 0.75, y: 0.9 },
  nearLeft: { x: 0.25, y: 0.7 },
  beyondNearBaseline: { x: 0.4, y: 1.06 },
  tape: { x: 0.5, y: 0.5 },
};

export function unrecordedMatch(log: MatchEvent[] = [], format: Partial<MatchSetup> = {}): Match {
  const setup = {
    type: 'doubles',
    target: 11,
    bestOf: 1,
    scoring: 'sideout',
    firstServingTeam: 0,
    ...format,
  } as const;
  const players = [1, 2, 3, 4].map(() => ({ name: '' }));
  return { id: randomUUID(), createdAt: 0, updatedAt: 0, setup, mode: 'analysis', players, log };
}

/** Such as "B out: serve hit* land", with a star on an assistant's shot. */
export function ralliesOf({ log }: Match): string[] {
  return log
    .filter((event) => event.kind === 'rally')
    .map(({ winnerTeam, endReason = 'tap', shots = [] }) => {
      const kinds = shots.map(({ kind, source }) => kind + (source === 'assistant' ? '*' : ''));
      return [`${'AB'[winnerTeam]} ${endReason}:`, ...kinds].join(' ');
    });
}
