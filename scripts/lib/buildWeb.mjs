import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import { buildPage } from './buildPage.mjs';
import { root, run } from './run.mjs';
import { filesIn, hashOf } from './stale.mjs';

const OUTPUT = path.join(root, 'dist/web');
const CACHE = path.join(root, '.cache/compressed');
const QR_DECODER = 'zxing_reader.wasm';
/** Browsers accept Brotli only over HTTPS or on localhost, so a club's LAN needs gzip too. */
const COMPRESSORS = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };

async function precompress(file) {
  const bytes = fs.readFileSync(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    const cached = path.join(CACHE, `${hashOf([bytes])}.${extension}`);
    if (!fs.existsSync(cached)) fs.writeFileSync(cached, await compress(bytes));
    fs.copyFileSync(cached, `${file}.${extension}`);
  }
}

async function writeIcons() {
  const { icons } = JSON.parse(fs.readFileSync(path.join(OUTPUT, 'manifest.json'), 'utf8'));
  for (const { src, sizes } of icons)
    await sharp(path.join(root, 'mobile/assets/generated/icon.png'))
      .resize(Number.parseInt(sizes, 10))
      .toFile(path.join(OUTPUT, src));
}

/** expo-camera would fetch it from a CDN. It is resolved from its loader, whose version it must match. */
function copyQrDecoder() {
  const loader = createRequire(import.meta.url).resolve('barcode-detector');
  fs.copyFileSync(
    createRequire(loader).resolve(`zxing-wasm/reader/${QR_DECODER}`),
    path.join(OUTPUT, QR_DECODER),
  );
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(OUTPUT, 'sw.js'),
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is in the path of every packaged font.
    // The decoder is a megabyte that only a scanning assistant needs, and joining takes a connection anyway.
    globIgnores: ['metadata.json', QR_DECODER],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|api|auth|media)([/?]|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    clientsClaim: true,
    // A new version waits until every tab is closed, so it never interrupts a match.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
}

export async function buildWeb() {
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  run('expo', ['export', '--platform', 'web', '--output-dir', '../dist/web'], { cwd: 'mobile' });
  buildPage(OUTPUT);
  await writeIcons();
  copyQrDecoder();
  await writeServiceWorker();
  fs.mkdirSync(CACHE, { recursive: true });
  await Promise.all(
    filesIn(OUTPUT)
      .filter((file) => /\.(js|css|ttf|wasm)$/.test(file))
      .map(precompress),
  );
}
