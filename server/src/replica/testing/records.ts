import { randomUUID } from 'node:crypto';
import type { SyncRequest, Upload } from '@pickleball/core/replica/schema';
import type { Match } from '@pickleball/core/scoring/match';
import { DOUBLES } from '@pickleball/core/scoring/testing/fixtures';
import type { Session } from '@pickleball/core/sessions/session';
import { toVersion } from '@pickleball/core/replica/formats';

export function newMatch(fields: Partial<Match> = {}): Match {
  return {
    id: randomUUID(),
    createdAt: Date.now(),
    updatedAt: Date.now(),
    setup: DOUBLES,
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
