import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import type { Match } from '@pickleball/core/scoring/match';
import { expectOk, type Client } from '../../../testing/client';
import { syncRequest, uploadOf } from '../../replica/testing/records';

/** Syncs a match, by default one that A won 11–2. */
export async function uploadMatch(owner: Client, match = recordedMatch('BBB' + 'A'.repeat(13)), base = 0) {
  expectOk(await owner.post('/api/sync', syncRequest([uploadOf(match, base)])));
  return { match, path: `/api/matches/${match.id}/replay` };
}

export async function publishMatch(owner: Client, title = 'Sunday final', match?: Match) {
  const uploaded = await uploadMatch(owner, match);
  const { slug, url } = expectOk(await owner.put(uploaded.path, { title }));
  return { ...uploaded, slug, url };
}
