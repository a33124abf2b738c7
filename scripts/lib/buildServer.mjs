import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { root } from './run.mjs';

const OUTPUT = path.join(root, 'dist/server');

/** One file with core inside it, since workspaces are not part of the packed package. */
export async function buildServer() {
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(root, 'server/src/main.ts')],
    outdir: OUTPUT,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
  fs.cpSync(path.join(root, 'server/migrations'), path.join(OUTPUT, 'migrations'), { recursive: true });
}
