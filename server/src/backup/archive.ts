import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { flushFolder } from '../db/flushing';

export const CHUNK_BYTES = 256 * 1024;

/** A .tar.gz that gets its name only when it is whole and on disk. */
export async function writeArchive(file: string, fill: (pack: tar.Pack) => Promise<void>): Promise<void> {
  const draft = `${file}.partial`;
  const pack = tar.pack();
  fill(pack).then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  try {
    await pipeline(
      pack,
      // Most of the bytes are photos, which no effort would shrink.
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await fs.rename(draft, file);
    await flushFolder(path.dirname(file));
  } finally {
    await fs.rm(draft, { force: true });
  }
}

export async function unpackArchive(file: string, folder: string): Promise<void> {
  const entries = tar.extract();
  async function unpack(): Promise<void> {
    for await (const entry of entries) {
      // Joining to the root first keeps any "../" inside the folder.
      const target = path.join(folder, path.join('/', entry.header.name));
      const isFile = entry.header.type === 'file';
      await fs.mkdir(isFile ? path.dirname(target) : target, { recursive: true, mode: 0o700 });
      if (isFile) await pipeline(entry, createWriteStream(target, { mode: 0o600 }));
      else entry.resume();
    }
  }
  await Promise.all([pipeline(createReadStream(file), createGunzip(), entries), unpack()]);
}
