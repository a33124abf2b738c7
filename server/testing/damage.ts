import fc from 'fast-check';

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    '１２３',
    '🏓'.repeat(40),
    'x'.repeat(1100),
    '%',
    '\\',
    "'",
    '<b>',
  ],
  ...[
    'null',
    'NaN',
    '-1',
    '0',
    '1.5',
    '1e999',
    '2147483648',
    '99999999999999999999',
    '__proto__',
    'constructor',
  ],
  ...['0000-00-00T00:00:00Z', '275760-09-13', '5e0c0a54-7d7e-4a55-9d0e-3f6f1f4f9a11'],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 8.64e15 + 1, Number.MAX_SAFE_INTEGER, 1e308, -1e308];

const awkwardValue = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], Array(3000).fill(0)),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Damage of a value's own type gets past more checks. */
function damageFor(value: unknown) {
  if (typeof value === 'string')
    return fc.oneof(
      awkwardValue,
      fc.constantFrom(...AWKWARD_TEXT),
      fc.constantFrom(...AWKWARD_TEXT.map((end) => value + end)),
    );
  if (typeof value === 'number') return fc.oneof(awkwardValue, fc.constantFrom(...AWKWARD_NUMBERS));
  return Array.isArray(value) ? fc.oneof(awkwardValue, fc.constant([...value, ...value])) : awkwardValue;
}

/** A valid body with one part, at any depth, replaced or removed. */
export function damagedBodies(valid: unknown): fc.Arbitrary<unknown> {
  const keys = typeof valid === 'object' && valid !== null ? Object.keys(valid) : [];
  if (keys.length === 0) return damageFor(valid);
  const deeper = fc
    .constantFrom(...keys)
    .chain((key) =>
      damagedBodies(valid[key]).map((part) =>
        Object.assign(Array.isArray(valid) ? [] : {}, valid, { [key]: part }),
      ),
    );
  return fc.oneof({ arbitrary: damageFor(valid), weight: 1 }, { arbitrary: deeper, weight: 7 });
}

const awkwardInAddress = fc.constantFrom(
  ...AWKWARD_TEXT.map((text) => encodeURIComponent(text.replace(/\p{Cs}/gu, '?'))),
  ...['%', '%E0', '%ED%A0%80', '..%2F..%2Fpackage.json'],
);

/** A valid address with one path parameter or query value replaced, extended or repeated. */
export function damagedAddresses(
  valid: string,
  route: string,
  queryNames: string[] = [],
): fc.Arbitrary<string> {
  const [path, query = ''] = valid.split('?');
  const segments = path.split('/');
  const inPath = route.split('/').flatMap((part, index) => {
    if (!/[:*]/.test(part)) return [];
    const withSegment = (text: string) => `${segments.with(index, text).join('/')}?${query}`;
    return [
      awkwardInAddress.map(withSegment),
      awkwardInAddress.map((end) => withSegment(segments[index] + end)),
    ];
  });
  const inQuery = queryNames.map((name) => {
    const others = new URLSearchParams(query);
    others.delete(name);
    return fc
      .array(awkwardInAddress, { minLength: 1, maxLength: 2 })
      .map((values) => `${path}?${[...values.map((value) => `${name}=${value}`), others].join('&')}`);
  });
  const unknownName = awkwardInAddress.map((text) => `${path}?${query}&${text}=${text}`);
  return fc.oneof(...inPath, ...inQuery, unknownName);
}

export const RAW_BODIES = [
  ...['', '{', 'null', '[]', '{"__proto__":{}}', '['.repeat(50_000) + ']'.repeat(50_000)].map((payload) => ({
    type: 'application/json',
    payload,
  })),
  { type: 'text/plain', payload: 'text' },
  { type: 'application/x-www-form-urlencoded', payload: 'state=%00&id_token=%E0&user={' },
  { type: 'multipart/form-data', payload: 'no boundary' },
  {
    type: 'multipart/form-data; boundary=b',
    payload: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  },
];
