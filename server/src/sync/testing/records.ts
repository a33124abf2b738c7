import { randomUUID } from 'node:crypto';
import type { SyncRequest, Upload } from '@pickleball/core/schemas/sync';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchEvent } from '@pickleball/core/scoring/types';
import type { Session } from '@pickleball/core/sessions/session';
import { toVersion } from '@pickleball/core/sync/versions';

/** "AAB" is two rallies to team A, then one to B. */
export function rallies(winners: string): MatchEvent[] {
  return [...winners].map((winner) => ({ kind: 'rally', winnerTeam: winner === 'A' ? 0 : 1 }));
}

export function newMatch(fields: Partial<Match> = {}): Match {
  return {
    id: randomUUID(),
    createdAt: Date.now(),
    updatedAt: Date.now(),
    setup: { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 },
    mode: 'score',
    players: [1, 2, 3, 4].map((number) => ({ name: `Player ${number}` })),
    log: [],
    ...fields,
  };
}

export function newSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    createdAt: Date.now(),
    updatedAt: Date.now(),
    format: 'singles',
    courts: 1,
    seed: 1,
    mixGroups: false,
    target: 11,
    scoring: 'sideout',
    roster: ['1', '2'].map((id) => ({ id, name: `Player ${id}`, active: true })),
    rounds: [{ number: 1, courts: [{ court: 1, teamA: ['1'], teamB: ['2'] }], resting: [] }],
    ...fields,
  };
}

export function uploadOf(match: Match, base = 0): Upload {
  return { ...toVersion('match', match), base };
}

/** A new device's request, unless `fields` say otherwise. */
export function syncRequest(uploads: Upload[] = [], fields: Partial<SyncRequest> = {}): SyncRequest {
  return { deviceId: randomUUID(), cursor: 0, seen: 0, uploads, ...fields };
}
