import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { linkSchema } from '../relay/link';
import { linkOfFormat1Schema } from './schema';

test('a link that the first release stored keeps its seat and its unsent taps', () => {
  const tap = { id: randomUUID(), kind: 'hit', x: 0.25, y: 0.1 };
  const outbox = [{ rallyId: randomUUID(), mark: { ...tap, ts: 9, source: 'assistant', side: 1 } }];
  const link = linkOfFormat1Schema.parse({
    code: 'K7M2PQ',
    side: 1,
    boardSentAt: 5,
    clockSamples: [],
    outbox,
  });
  expect(linkSchema('assistant').parse(link)).toMatchObject({
    code: 'K7M2PQ',
    side: 1,
    outbox: [{ at: 9, event: tap }],
  });
});
