import fs from 'node:fs';
import path from 'node:path';
import { buildEntryParts } from './buildEntryParts.mjs';
import { modulesIn } from './metroModules.mjs';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/;
const ENTRY_SCRIPT = /<script src="([^"]*\/index-\w+\.js)" defer><\/script>/;
const FIRST_FONTS = /^assets\/assets\/generated\/web\/.*\.woff2$/;

/** Has the page fetch the first screen's fonts beside its scripts, and leave the rest to mobile/lib/importChunk.ts. */
export function buildPage(output) {
  const pageFile = path.join(output, 'index.html');
  const page = fs.readFileSync(pageFile, 'utf8').replace(ENTRY_SCRIPT, (_tag, entry) =>
    buildEntryParts(output, entry)
      .map((part) => `<script src="${part}" defer></script>`)
      .join(''),
  );
  const [sharedTag, shared] = page.match(SHARED_SCRIPT);
  const sharedIds = new Set(modulesIn(path.join(output, shared)).map(({ id }) => id));
  const files = fs.readdirSync(output, { recursive: true }).map((file) => file.replaceAll(path.sep, '/'));
  const needsShared = (file) =>
    modulesIn(path.join(output, file)).some(({ dependencies }) =>
      dependencies.some((id) => sharedIds.has(id)),
    );
  const standalone = files
    .filter((file) => file.endsWith('.js') && !page.includes(file) && !needsShared(file))
    .map((file) => `/${file}`);
  const tags = [
    `<meta name="shared-chunk" content="${shared}" data-not-for="${standalone.join(' ')}" />`,
    ...files
      .filter((file) => FIRST_FONTS.test(file))
      .map((file) => `<link rel="preload" href="/${file}" as="font" crossorigin />`),
  ];
  fs.writeFileSync(pageFile, page.replace(sharedTag, '').replace('</head>', `${tags.join('')}</head>`));
}
