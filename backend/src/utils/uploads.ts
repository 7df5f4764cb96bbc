import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { tooLarge, unreadable } from './httpError';

/** An ordinary ride or spreadsheet fits, so it is saved even when the disk is full. */
const KEPT_IN_MEMORY_BYTES = 512 * 1024;
/** Left to the system, many uploads reach the disk in one burst, behind which a database on that disk cannot commit. */
const FLUSHED_EVERY_BYTES = 2 * 1024 * 1024;

/** A received body. It can be handed to a worker thread as it is. */
export interface Upload {
  /** Empty for a body that is not a form's file. */
  fileName: string;
  size: number;
  /** A small one's bytes, or else the path of a file that lasts until the request is answered. */
  content: Uint8Array | string;
}

export const uploadFolder = (storageDir: string) => path.join(storageDir, 'uploads');

/** Leaves nothing on disk when it fails, and leaves `source` open so that the refusal can be sent. */
export async function receiveUpload(
  source: Readable,
  folder: string,
  maxBytes: number,
  inTurn: (keep: () => Promise<void>) => Promise<void>,
): Promise<Upload> {
  const filePath = path.join(folder, randomUUID());
  const held: Buffer[] = [];
  let file: FileHandle | undefined;
  let size = 0;
  let flushed = 0;

  async function keep(chunk: Buffer) {
    held.push(chunk);
    if (size <= KEPT_IN_MEMORY_BYTES) return setImmediate();
    if (!file) await mkdir(folder, { recursive: true });
    file ??= await open(filePath, 'ax');
    for (const each of held.splice(0)) await file.appendFile(each);
    if (size - flushed < FLUSHED_EVERY_BYTES) return;
    flushed = size;
    await file.datasync();
  }

  try {
    for await (const chunk of source.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge(maxBytes);
      await inTurn(() => keep(chunk));
    }
    return { fileName: '', size, content: file ? filePath : Buffer.concat(held) };
  } catch (error) {
    if (file) await rm(filePath, { force: true });
    throw error;
  } finally {
    await file?.close();
  }
}

export async function discardUpload({ content }: Upload) {
  if (typeof content === 'string') await rm(content, { force: true });
}

export const readUpload = async ({ content }: Upload): Promise<Buffer> =>
  typeof content === 'string'
    ? readFile(content)
    : Buffer.from(content.buffer, content.byteOffset, content.byteLength);

export async function readJsonUpload(upload: Upload): Promise<unknown> {
  const text = new TextDecoder().decode(await readUpload(upload));
  try {
    return JSON.parse(text);
  } catch {
    throw unreadable();
  }
}
