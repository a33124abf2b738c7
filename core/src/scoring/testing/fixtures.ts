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
