import { LIMITS } from '../common/limits';
import { nameSchema } from '../common/schema';
import { characterCount, cleanLine, comparable } from '../common/text';
import { openCourts, roundCapacity } from '../pairing/capacity';
import type { RosterEntry, Round } from '../pairing/types';
import { unusedPairId } from './assignPairs';
import { displayNames, playersIn, visibleName, type Session } from './session';

export type NewPlayer = Pick<RosterEntry, 'id' | 'name' | 'userId'>;
export type NamesProblem = { reason: 'empty' | 'tooMany' } | { reason: 'tooLong'; name: string };

/** Why these names cannot join a roster of this size, if they cannot. */
export function findNamesProblem(names: readonly string[], rosterSize: number): NamesProblem | null {
  if (rosterSize + names.length > LIMITS.playersPerSession) return { reason: 'tooMany' };
  const cleaned = names.map(cleanLine);
  if (cleaned.length === 0 || cleaned.includes('')) return { reason: 'empty' };
  const name = cleaned.find((candidate) => characterCount(candidate) > LIMITS.nameLength);
  return name === undefined ? null : { reason: 'tooLong', name };
}

/** Each of these changes leaves the current round alone, and has the next one drawn again. */
function redraw(
  session: Session,
  changes: Partial<Pick<Session, 'roster' | 'courts' | 'closedCourts' | 'mixGroups'>>,
): Session {
  return { ...session, ...changes, arrangedNext: undefined };
}

export function withPlayers(roster: readonly RosterEntry[], players: readonly NewPlayer[]): RosterEntry[] {
  return [
    ...roster,
    ...players.map((player) => ({ ...player, name: visibleName(player.name), active: true })),
  ];
}

export function addPlayers(
  session: Session,
  players: readonly NewPlayer[],
  returningIds: readonly string[] = [],
): Session {
  const roster = session.roster.map((entry) =>
    returningIds.includes(entry.id) ? { ...entry, active: true } : entry,
  );
  return redraw(session, { roster: withPlayers(roster, players) });
}

export function setActive(session: Session, id: string, active: boolean): Session {
  return redraw(session, {
    roster: session.roster.map((entry) => (entry.id === id ? { ...entry, active } : entry)),
  });
}

export function renamePlayer(session: Session, id: string, text: string): Session {
  const { data: name } = nameSchema.safeParse(text);
  if (name === undefined) return session;
  return {
    ...session,
    roster: session.roster.map((entry) => (entry.id === id ? { ...entry, name } : entry)),
  };
}

export interface Arrivals {
  /** Those who left under one of the names, and may be coming back. */
  leavers: RosterEntry[];
  newNames: string[];
}

/** Sorts names that are about to be added. A leaver is known by their name, or by a label such as "Ken (2)". */
export function sortArrivals(roster: readonly RosterEntry[], names: readonly string[]): Arrivals {
  const labels = displayNames(roster);
  const leavers: RosterEntry[] = [];
  const newNames: string[] = [];
  for (const name of names) {
    const wanted = comparable(name);
    const away = roster.filter((entry) => !entry.active && !leavers.includes(entry));
    const leaver =
      away.find(({ id }) => comparable(labels[id]!) === wanted) ??
      away.find((entry) => comparable(entry.name) === wanted);
    if (leaver) leavers.push(leaver);
    else newNames.push(name);
  }
  return { leavers, newNames };
}

/** Those present in a fixed-pairs session whose partner is away or not yet chosen. */
export function withoutPartner(session: Session): RosterEntry[] {
  const { needingPartner } = roundCapacity(session);
  return session.roster.filter(({ id }) => needingPartner.includes(id));
}

/** Who has no game in the current or the next round: those who rest, then those who need a partner. */
export function sittingOut(session: Session, { courts, resting }: Round): string[] {
  const placed = [...courts.flatMap(playersIn), ...resting];
  return [...resting, ...roundCapacity(session).needingPartner.filter((id) => !placed.includes(id))];
}

/** A player's fixed partner, while that partner is present. */
export function partnerOf({ roster }: Pick<Session, 'roster'>, id: string): RosterEntry | undefined {
  const pairId = roster.find((entry) => entry.id === id)?.pairId;
  return roster.find(
    (entry) => pairId !== undefined && entry.pairId === pairId && entry.id !== id && entry.active,
  );
}

/** If both had partners, those two become a pair. Unlike in setup, nobody else is paired up as a result. */
export function formPair(session: Session, ids: readonly [string, string]): Session {
  const leftOver = ids.flatMap((id) => partnerOf(session, id)?.id ?? []);
  if (ids[0] === ids[1] || leftOver.includes(ids[0])) return session;
  const pairId = unusedPairId(session.roster);
  const roster = session.roster.map((entry) => {
    if (ids.includes(entry.id)) return { ...entry, pairId };
    return leftOver.length === 2 && leftOver.includes(entry.id) ? { ...entry, pairId: pairId + 1 } : entry;
  });
  return redraw(session, { roster });
}

export function setMixGroups(session: Session, mixGroups: boolean): Session {
  return redraw(session, { mixGroups });
}

/** Closed courts stay closed, unless that would leave none. */
export function setCourtCount(session: Session, courts: number): Session {
  if (courts === session.courts) return session;
  const closed = session.closedCourts?.filter((court) => court <= courts);
  return redraw(session, { courts, closedCourts: closed?.length === courts ? undefined : closed });
}

/** The last open court cannot be closed. */
export function setCourtOpen(session: Session, court: number, isOpen: boolean): Session {
  const others = (session.closedCourts ?? []).filter((closed) => closed !== court);
  const changed = redraw(session, { closedCourts: isOpen ? others : [...others, court].sort() });
  return openCourts(changed).length > 0 ? changed : session;
}
