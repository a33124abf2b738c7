import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const NOT_BUILD_INPUT = /^(node_modules|android|ios|testing|\..*)$|\.test\.tsx?$/;

export function filesIn(fileOrFolder) {
  const start = path.resolve(root, fileOrFolder);
  if (!fs.statSync(start).isDirectory()) return [start];
  return fs
    .readdirSync(start)
    .filter((name) => !NOT_BUILD_INPUT.test(name))
    .sort()
    .flatMap((name) => filesIn(path.join(start, name)));
}

export function hashOf(parts) {
  return parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');
}

/** Runs `make` unless `output` was already made from these inputs. The stamp lives and dies with the output. */
export async function whenStale(output, inputs, make) {
  const stamp = path.join(root, output, '.inputs');
  const hash = hashOf(
    inputs.flatMap(filesIn).flatMap((file) => [path.relative(root, file), fs.readFileSync(file)]),
  );
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === hash) return;
  console.log(`Making ${output}`);
  await make();
  fs.writeFileSync(stamp, hash);
}
