import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ASCII } from './buildAssets.mjs';
import { root } from './run.mjs';
import { filesIn } from './stale.mjs';

const OUTPUT = path.join(root, 'mobile/assets/generated/web');
const ICON_SET = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const NUMERALS = 'node_modules/@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf';
const NUMERAL_CHARACTERS = `${ASCII}–−·×`;

export const ICON_SOURCES = ['app', 'components', 'constants', 'hooks', 'lib', 'screens'].map(
  (folder) => `mobile/${folder}`,
);

/** The icons that a file names in quotes, or builds as in `${icon}-outline` and `logo-${provider}`. */
export function iconsNamedIn(source, allIcons) {
  const found = (pattern) => [...source.matchAll(pattern)].map(([, text]) => text);
  const quoted = found(/['"]([a-z\d-]+)(?=['"])/g);
  const names = new Set([
    ...quoted,
    ...found(/\}(-[a-z-]+)`/g).flatMap((suffix) => quoted.map((word) => word + suffix)),
    ...found(/`([a-z-]+-)\$\{/g).flatMap((prefix) => found(/([a-z\d-]+)/g).map((word) => prefix + word)),
  ]);
  return allIcons.filter((name) => names.has(name));
}

async function subset(font, characters) {
  const bytes = await subsetFont(fs.readFileSync(path.join(root, font)), characters, {
    targetFormat: 'woff2',
  });
  fs.writeFileSync(path.join(OUTPUT, `${path.parse(font).name}.woff2`), bytes);
}

/** Whole, the icon and numeral fonts would be half of a first visit. metro.config.js gives the web these instead. */
export async function buildWebFonts() {
  fs.mkdirSync(OUTPUT, { recursive: true });
  const glyphs = JSON.parse(fs.readFileSync(path.join(root, ICON_SET, 'glyphmaps/Ionicons.json'), 'utf8'));
  const named = ICON_SOURCES.flatMap(filesIn).flatMap((file) =>
    iconsNamedIn(fs.readFileSync(file, 'utf8'), Object.keys(glyphs)),
  );
  const icons = Object.fromEntries(named.sort().map((name) => [name, glyphs[name]]));
  fs.writeFileSync(path.join(OUTPUT, 'Ionicons.json'), JSON.stringify(icons));
  await subset(`${ICON_SET}/Fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(icons)));
  await subset(NUMERALS, NUMERAL_CHARACTERS);
}
