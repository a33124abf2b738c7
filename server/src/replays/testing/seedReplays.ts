import { randomUUID } from 'node:crypto';
import { resultOf, snapshotOf } from '@pickleball/core/replays/snapshot';
import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { onlyRow, type Database } from '../../db/database';
import { replays } from '../tables';

type ReplayRow = typeof replays.$inferInsert;

const match = recordedMatch('A'.repeat(11), { mode: 'score' });

export function replayRow(ownerId: string, fields: Partial<ReplayRow> = {}): ReplayRow {
  const content = { title: '11–0', result: resultOf(match), snapshot: snapshotOf(match) };
  return { slug: randomUUID(), ownerId, matchId: randomUUID(), ...content, ...fields };
}

/** A public replay, put straight into the database. Resolves to its row. */
export async function seedReplay(db: Database, ownerId: string, fields?: Partial<ReplayRow>) {
  return onlyRow(await db.insert(replays).values(replayRow(ownerId, fields)).returning());
}
