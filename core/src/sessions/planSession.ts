import { roundCapacity } from '../pairing/capacity';
import { nextRound } from '../pairing/nextRound';
import type { RecordBase } from '../replica/recordKind';
import type { Session } from './session';

export type SessionSetup = Omit<Session, keyof RecordBase | 'seed' | 'rounds'>;

/** A new session with its first round drawn. Choices that do not apply to its format or size are dropped. */
export function planSession(setup: SessionSetup, seed: number): Omit<Session, keyof RecordBase> {
  const roster =
    setup.format === 'fixed' ? setup.roster : setup.roster.map(({ pairId: _pairId, ...player }) => player);
  const mixGroups = setup.mixGroups && roundCapacity(setup).canMixGroups;
  const session = { ...setup, roster, mixGroups, seed, rounds: [] };
  return { ...session, rounds: [nextRound(session)] };
}
