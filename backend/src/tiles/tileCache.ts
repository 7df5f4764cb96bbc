import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

const DISK_BLOCK = 4096;

/** Files in one folder. Past `maxBytes`, those not read for the longest time are deleted. */
export function createTileCache(folder: string, maxBytes: number) {
  const fileOf = (name: string) => path.join(folder, name);
  const sizes = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: (bytes) => Math.max(1, Math.ceil(bytes / DISK_BLOCK)) * DISK_BLOCK,
    dispose: (_bytes, name) => void rm(fileOf(name)).catch(() => {}),
    noDisposeOnSet: true,
  });

  const countEarlierFiles = once(async () => {
    for (const name of await readdir(folder).catch(() => [])) {
      const file = await stat(fileOf(name)).catch(() => undefined);
      if (file) sizes.set(name, file.size);
    }
  });

  return {
    read(name: string): Promise<Buffer | undefined> {
      // Marks it as just used.
      sizes.get(name);
      return readFile(fileOf(name)).catch(() => undefined);
    },

    async write(name: string, content: Uint8Array) {
      await countEarlierFiles();
      await mkdir(folder, { recursive: true });
      // Renamed into place, so that no reader sees half a file.
      const draft = fileOf(randomUUID());
      try {
        await writeFile(draft, content);
        await rename(draft, fileOf(name));
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      sizes.set(name, content.length);
    },
  };
}
