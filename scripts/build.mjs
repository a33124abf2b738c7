import { buildAssets } from './lib/buildAssets.mjs';
import { buildFonts } from './lib/buildFonts.mjs';
import { buildServer } from './lib/buildServer.mjs';
import { buildWeb } from './lib/buildWeb.mjs';
import { buildWebFonts, ICON_SOURCES } from './lib/buildWebFonts.mjs';
import { whenStale } from './lib/stale.mjs';

const LOCK = 'package-lock.json';

await whenStale(
  'mobile/assets/generated',
  [LOCK, 'scripts/lib/buildAssets.mjs', 'mobile/locales', 'mobile/assets/mark.svg'],
  buildAssets,
);
await whenStale(
  'mobile/assets/generated/web',
  [LOCK, 'scripts/lib/buildWebFonts.mjs', ...ICON_SOURCES],
  buildWebFonts,
);
await whenStale('dist/fonts', [LOCK, 'scripts/lib/buildFonts.mjs'], buildFonts);
await whenStale(
  'dist/web',
  [
    LOCK,
    'scripts/lib/buildWeb.mjs',
    'scripts/lib/buildPage.mjs',
    'scripts/lib/buildEntryParts.mjs',
    'scripts/lib/metroModules.mjs',
    'mobile',
    'core',
  ],
  buildWeb,
);
await whenStale('dist/server', [LOCK, 'scripts/lib/buildServer.mjs', 'server', 'core'], buildServer);
