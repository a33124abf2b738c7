import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-syntax' });

/** Whether each way of importing `source` is refused in `filePath`. */
async function refusals(filePath, source) {
  const forms = [`import '${source}';`, `export * from '${source}';`, `void import('${source}');`];
  const [{ messages }] = await eslint.lintText(forms.join('\n'), { filePath });
  return forms.map((_, index) => messages.some(({ line }) => line === index + 1));
}

test.each([
  ['core/src/a.ts', 'react'],
  ['core/src/a.ts', 'node:fs'],
  ['core/src/a.ts', '@/lib/ids'],
  ['core/src/a.ts', '../../mobile/lib/ids'],
  ['core/src/a.ts', '../../server/src/app'],
  ['core/src/a.ts', './replays/testing/recordedMatches'],
  ['mobile/lib/a.ts', '@pickleball/server'],
  ['mobile/lib/a.ts', '../../server/src/app'],
  ['mobile/lib/a.ts', '../../server/testing/client'],
  ['mobile/lib/a.ts', '@/testing/renderScreen'],
  ['mobile/services/a.ts', '@/slices/accountSlice'],
  ['mobile/services/a.ts', '../slices/accountSlice'],
  ['mobile/services/a.ts', '@/store'],
  ['mobile/services/b/a.ts', '../../store'],
  ['server/src/a.ts', '@pickleball/mobile/lib/ids'],
  ['server/src/a.ts', '../../mobile/lib/ids'],
  ['server/src/a.ts', '../testing/identityProvider'],
  ['server/src/a.ts', './venues/testing/venues'],
  ['server/src/a.ts', '@pickleball/core/replays/testing/recordedMatches'],
  ['server/src/a.ts', '../../e2e/support/members'],
  ['server/src/a.test.ts', '@/lib/ids'],
])('%s may not import %s', async (filePath, source) => {
  expect(await refusals(filePath, source)).toEqual([true, true, true]);
});

test.each([
  ['core/src/a.ts', 'zod'],
  ['mobile/lib/a.ts', '@pickleball/core/scoring/teams'],
  ['server/src/a.ts', '@pickleball/core/scoring/teams'],
  ['server/src/a.test.ts', '../testing/useTestServer'],
])('%s may import %s', async (filePath, source) => {
  expect(await refusals(filePath, source)).toEqual([false, false, false]);
});
