import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type tar from 'tar-stream';
import { LOG_FOLDER, type DiskDatabase } from '../db/diskDatabase';
import { CHUNK_BYTES, writeArchive } from './archive';

// The embedded database's backup is its folder. The tables are read while they change and the log is read last,
// which gives what a power cut would leave. Opening it replays the log, up to the moment the backup ended.

const CONTROL_FILE = 'global/pg_control';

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
}

export function writeFolderArchive(disk: DiskDatabase, file: string): Promise<void> {
  return disk.whileCopying(() => writeArchive(file, (pack) => packFiles(disk, pack)));
}

export function holdsDatabase(folder: string): boolean {
  return existsSync(path.join(folder, CONTROL_FILE));
}
