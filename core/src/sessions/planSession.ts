import { z } from 'zod';
import { cleanLine } from '../common/text';
import { roundCapacity } from '../pairing/capacity';
import { nextRound } from '../pairing/nextRound';
import type { RosterEntry } from '../pairing/types';
import type { RecordBase } from '../replica/recordKind';
import { completePairs } from './assignPairs';
import { storedSessionSchema } from './schema';
import { visibleName, type Session } from './session';

export type SessionSetup = Pick<
  Session,
  'planId' | 'format' | 'courts' | 'mixGroups' | 'target' | 'scoring' | 'roster'
>;

/** A new session with its first round drawn. Choices that do not apply to its format or size are dropped. */
export function planSession(setup: SessionSetup, seed: number): Omit<Session, keyof RecordBase> {
  const roster = setup.roster.map(({ pairId, ...player }) => ({
    ...player,
    name: visibleName(player.name),
    pairId: setup.format === 'fixed' ? pairId : undefined,
  }));
  const mixGroups = setup.mixGroups && roundCapacity(setup).canMixGroups;
  const session = { ...setup, roster, mixGroups, seed, rounds: [] };
  return { ...session, rounds: [nextRound(session)] };
}

/** Text that was typed or pasted, but not yet added to a roster. */
export const namesDraftSchema = z.object({
  typed: z.string(),
  pasted: z.string(),
  isPasting: z.boolean(),
  switchedKeys: z.array(z.string()),
});
export type NamesDraft = z.infer<typeof namesDraftSchema>;

export const NO_NAMES: NamesDraft = { typed: '', pasted: '', isPasting: false, switchedKeys: [] };

export function holdsNames({ typed, pasted }: NamesDraft): boolean {
  return cleanLine(typed + pasted) !== '';
}

const {
  sessionFormat: format,
  courts,
  mixGroups,
  target,
  scoring,
  planId,
  roster,
} = storedSessionSchema.shape;

/** Session Setup, half filled in. */
export const setupDraftSchema = z.object({
  choices: z.object({ format, courts, mixGroups, target, scoring }),
  planId,
  /** Absent until it is changed by hand. */
  roster: roster.optional(),
  /** Who attended the plan at that change, which tells a new answer from a player taken off by hand. */
  attendingIds: z.array(z.string()).optional(),
  names: namesDraftSchema,
});
export type SetupDraft = z.infer<typeof setupDraftSchema>;

type DraftRoster = Pick<SetupDraft, 'roster' | 'attendingIds'>;

/** `attending` is undefined while there is no plan to go by. */
export function rosterByHand(
  players: readonly RosterEntry[],
  attending: readonly RosterEntry[] | undefined,
): DraftRoster {
  return {
    roster: completePairs(players),
    ...(attending && { attendingIds: attending.map(({ id }) => id) }),
  };
}

/** The roster as it was left, with the answers that have changed since. */
export function draftRoster(
  { roster = [], attendingIds = [] }: DraftRoster,
  attending: readonly RosterEntry[] | undefined,
): RosterEntry[] {
  if (!attending) return roster;
  const [before, now] = [new Set(attendingIds), new Set(attending.map(({ id }) => id))];
  const staying = roster.filter(({ id }) => now.has(id) || !before.has(id));
  const members = new Set(staying.map(({ userId }) => userId));
  return completePairs([...staying, ...attending.filter(({ id }) => !before.has(id) && !members.has(id))]);
}
