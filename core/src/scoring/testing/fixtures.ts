import fc from 'fast-check';

export const DOUBLES = {
  type: 'doubles',
  target: 11,
  bestOf: 1,
  scoring: 'sideout',
  firstServingTeam: 0,
} as const;

export const FORMATS = ['singles', 'doubles'].flatMap((type) =>
  ['sideout', 'rally'].flatMap((scoring) =>
    [11, 15, 21].flatMap((target) =>
      [1, 3].map((bestOf) => ({ type, scoring, target, bestOf, firstServingTeam: 0 })),
    ),
  ),
);

/** "AAB" is two rallies to A, then one to B. */
export const rallies = (winners: string) =>
  [...winners].map((letter) => ({ kind: 'rally', winnerTeam: letter === 'A' ? 0 : 1 }));

const bit = fc.constantFrom(0, 1);
const points = fc.integer({ min: 0, max: 22 });

export const anySetup = fc
  .tuple(fc.constantFrom(...FORMATS), bit)
  .map(([format, firstServingTeam]) => ({ ...format, firstServingTeam }));
export const anyRally = fc.record({ kind: fc.constant('rally'), winnerTeam: bit }, { noNullPrototype: true });
export const anyEvent = fc
  .oneof(
    { weight: 60, arbitrary: anyRally },
    {
      weight: 2,
      arbitrary: fc.record({
        kind: fc.constant('correction'),
        a: points,
        b: points,
        serverPlayer: fc.integer({ min: 0, max: 3 }),
        serverNumber: fc.constantFrom(1, 2),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        kind: fc.constant('lineup'),
        startingServers: fc.tuple(bit, bit),
        firstEndTeam: bit,
      }),
    },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('timeout'), team: bit }) },
    { weight: 1, arbitrary: fc.constant({ kind: 'nextGame' }) },
  )
  .map((event) => ({ ...event }));
export const anyLog = fc.array(anyEvent, { maxLength: 200, size: 'max' });

export const BEST_OF_THREE = { ...DOUBLES, bestOf: 3 } as const;

/** "11-7 3-5" is two games. */
export const scores = (line: string) =>
  line.split(' ').map((game) => ({ a: Number(game.split('-')[0]), b: Number(game.split('-')[1]) }));

export const correction = (a, b, serverPlayer, serverNumber, fields = {}) => ({
  kind: 'correction',
  a,
  b,
  serverPlayer,
  serverNumber,
  ...fields,
});

/** A match with corrections within and across games, typed results and sometimes an early end. */
export const anyAmendedMatch = anySetup.chain((setup) => {
  const { target, bestOf, type } = setup;
  const final = fc.tuple(fc.nat(target + 1), bit).map(([low, winner]) => {
    const high = Math.max(target, low + 2);
    return winner === 0 ? { a: high, b: low } : { a: low, b: high };
  });
  const event = fc.oneof(
    { weight: 150, arbitrary: anyEvent },
    {
      weight: 8,
      arbitrary: fc
        .tuple(
          fc.nat(target),
          fc.nat(target),
          fc.nat(type === 'doubles' ? 3 : 1),
          fc.constantFrom(1, 2),
          fc.record({ earlierGames: fc.array(final, { maxLength: bestOf - 1 }) }),
        )
        .map((fields) => correction(...fields)),
    },
    {
      weight: 1,
      arbitrary: fc
        .array(final, { minLength: 1, maxLength: bestOf })
        .map((games) => ({ kind: 'result', games })),
    },
  );
  const end = fc.constantFrom(
    [],
    ...[0, 1, null].map((retiringTeam) => [{ kind: 'earlyEnd', retiringTeam }]),
  );
  return fc
    .noBias(fc.tuple(fc.array(event, { maxLength: 160, size: 'max' }), end))
    .map((parts) => ({ setup, players: [], log: parts.flat() }));
});
