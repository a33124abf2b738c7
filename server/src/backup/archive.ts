import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { LOG_FOLDER, type DiskDatabase } from '../db/diskDatabase';
import { flushFolder } from '../db/flushing';

// A backup is the database's folder as a .tar.gz. The tables are read while they change and the log is read last,
// which gives what a power cut would leave. Opening it replays the log, up to the moment the backup ended.

const CONTROL_FILE = 'global/pg_control';
const CHUNK_BYTES = 256 * 1024;

/** Exactly `size` bytes. A table can shrink while it is read, and the log then shrinks the copy too. */
async function* bytesOf(handle: fs.FileHandle, size: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < size; position += CHUNK_BYTES) {
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, size - position));
    await handle.read({ buffer, position });
    yield buffer;
  }
}

async function packFiles(disk: DiskDatabase, pack: tar.Pack): Promise<void> {
  async function addFile(name: string): Promise<void> {
    const handle = await fs.open(path.join(disk.folder, name)).catch((error: NodeJS.ErrnoException) => {
      // Caches and temporary files come and go.
      if (error.code !== 'ENOENT') throw error;
    });
    if (!handle) return;
    try {
      const { size } = await handle.stat();
      await pipeline(bytesOf(handle, size), pack.entry({ name, size, mode: 0o600 }));
    } finally {
      await handle.close();
    }
  }

  async function addFolder(folder: string): Promise<void> {
    for (const entry of await fs.readdir(path.join(disk.folder, folder), { withFileTypes: true })) {
      const name = path.posix.join(folder, entry.name);
      if (entry.isDirectory()) {
        pack.entry({ name, type: 'directory', mode: 0o700 });
        await addFolder(name);
      } else if (folder !== LOG_FOLDER) await addFile(name);
    }
  }

  const readControl = (): Promise<Buffer> => fs.readFile(path.join(disk.folder, CONTROL_FILE));
  const control = await readControl();
  await addFolder('');
  for (const name of (await disk.logFiles()).written) await addFile(`${LOG_FOLDER}/${name}`);
  if (!control.equals(await readControl())) throw new Error('A checkpoint spoiled the backup. Run it again.');
  pack.finalize();
}

/** The file gets its name only when it is whole and on disk. */
export async function writeArchive(disk: DiskDatabase, file: string): Promise<void> {
  const draft = `${file}.partial`;
  await disk.whileCopying(async () => {
    const pack = tar.pack();
    packFiles(disk, pack).catch((error: Error) => pack.destroy(error));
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
  });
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
  await fs.access(path.join(folder, CONTROL_FILE)).catch(() => {
    throw new Error('it holds no database');
  });
}
