import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { Request, Response } from 'express';
import { Zip, ZipPassThrough } from 'fflate';
import { memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { EXPORTED_TABLES, exportedJson } from '../models/accountExport';
import { listMedia } from '../models/media';
import { ticketsFor } from '../models/tickets';
import type { Services } from '../services';
import { found } from '../utils/httpError';
import { isStoredWhole, mediaFile } from '../utils/mediaFiles';

const SLICE_BYTES = 128 * 1024;

type Entry = [name: string, chunks: AsyncIterable<string | Buffer> | string[]];

async function* zipped(entries: AsyncIterable<Entry>) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const [name, chunks] of entries) {
    const file = new ZipPassThrough(name);
    zip.add(file);
    for await (const chunk of chunks) {
      const bytes = Buffer.from(chunk);
      // In slices, because a long ride's checksum would hold the event loop.
      for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        file.push(bytes.subarray(start, start + SLICE_BYTES));
        yield* ready.splice(0);
        await setImmediate();
      }
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export function exportController(services: Services) {
  const { db, heavyReads, settings, publicUrl } = services;
  const tickets = ticketsFor(services, 'export');
  const downloads = sharedAllowance(db, 'export', 20, 60);

  async function* entriesOf(userId: string): AsyncIterable<Entry> {
    for (const table of EXPORTED_TABLES) yield [`${table}.json`, exportedJson(heavyReads, userId, table)];
    const missing = [];
    for (const media of await listMedia(db, userId)) {
      const name = `media/${media.id}.${media.contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
      if (await isStoredWhole(settings.STORAGE_DIR, media))
        yield [name, createReadStream(mediaFile(settings.STORAGE_DIR, media))];
      else missing.push(`${name}\n`);
    }
    if (missing.length > 0) yield ['missing-files.txt', missing];
  }

  return {
    /** A link, so that the phone's browser streams the file to disk and the app never holds it in memory. */
    async createLink(_request: Request, response: Response) {
      response
        .status(201)
        .json({ url: `${publicUrl}/api/exports/${await tickets.issue(memberId(response), {})}` });
    },

    async download(request: Request, response: Response) {
      const { userId } = found(await tickets.look(request.params.token));
      await downloads.spend(userId);
      await pipeline(
        zipped(entriesOf(userId)),
        response.attachment('licol.zip').set('Cache-Control', 'no-store'),
      );
    },
  };
}
