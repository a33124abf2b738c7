import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { root, run } from './run.mjs';
import { filesIn, hashOf } from './stale.mjs';

const OUTPUT = path.join(root, 'dist/web');
const CACHE = path.join(root, '.cache/compressed');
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

export async function buildWeb() {
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  run('expo', ['export', '--platform', 'web', '--output-dir', '../dist/web'], { cwd: 'mobile' });
  fs.mkdirSync(CACHE, { recursive: true });
  await Promise.all(
    filesIn(OUTPUT)
      .filter((file) => /\.(js|css|ttf|wasm)$/.test(file))
      .map(precompress),
  );
}
