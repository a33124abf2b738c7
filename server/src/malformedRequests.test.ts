import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apiErrorSchema } from '@pickleball/core/common/apiError';
import { ACCESS_ROWS, prepareRow } from '../testing/access';
import { damagedAddresses, damagedBodies, RAW_BODIES } from '../testing/damage';
import { useTestServer } from '../testing/useTestServer';

const SEED = Number(process.env.DAMAGE_SEED ?? 1);
const RUNS = Number(process.env.DAMAGE_RUNS ?? 30);
const server = useTestServer();

test.each(ACCESS_ROWS)('$route refuses damaged requests without failing', async (row) => {
  const { callers, method, url, body } = await prepareRow(server, row);
  const isModerators = row.owner >= 400 && row.moderator < 400;
  const authorization = `Bearer ${(isModerators ? callers.moderator : callers.owner).token}`;
  const sample = <Value>(values: fc.Arbitrary<Value>) => fc.sample(values, { seed: SEED, numRuns: RUNS });
  const asJson = (value: unknown) => ({ type: 'application/json', payload: JSON.stringify(value) });
  const isJson = body !== undefined && !(body instanceof FormData);

  const requests: { url: string; type?: string; payload?: string }[] = [
    ...sample(damagedAddresses(url, row.route, server.queryNames.get(row.route))).map((damaged) => ({
      url: damaged,
      ...(isJson && asJson(body)),
    })),
    ...(isJson ? sample(damagedBodies(body)).map((damaged) => ({ url, ...asJson(damaged) })) : []),
    ...(method === 'GET' ? [] : RAW_BODIES.map((raw) => ({ url, ...raw }))),
  ];
  for (const request of requests) {
    const response = await fetch(server.url + request.url, {
      method,
      redirect: 'manual',
      headers: { authorization, ...(request.type && { 'content-type': request.type }) },
      body: request.payload,
    });
    const text = await response.text();
    const exchange = `${JSON.stringify(request).slice(0, 600)} got ${text.slice(0, 200)}`;
    expect(response.status, exchange).toBeLessThan(500);
    if (response.status >= 400 && response.headers.get('content-type')?.includes('json'))
      expect(apiErrorSchema.safeParse(JSON.parse(text)).success, exchange).toBe(true);
  }
});
