import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { Zip, ZipPassThrough } from 'fflate';
import { memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { EXPORTED_TABLES, exportedJson } from '../models/accountExport';
import { listMedia } from '../models/media';
import { ticketsFor } from '../models/tickets';
import type { Services } from '../services';
import { found } from '../utils/httpError';
import { mediaFolder } from '../utils/mediaFiles';

type Entry = [name: string, chunks: AsyncIterable<string> | Buffer[]];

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
      file.push(Buffer.from(chunk));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export function exportController(services: Services) {
  const { db, settings, publicUrl } = services;
  const tickets = ticketsFor(services, 'export');
  const downloads = sharedAllowance(db, 'export', 20, 60);

  async function* entriesOf(userId: string): AsyncIterable<Entry> {
    for (const table of EXPORTED_TABLES) yield [`${table}.json`, exportedJson(db, userId, table)];
    for (const { id, contentType } of await listMedia(db, userId)) {
      const name = `media/${id}.${contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
      yield [name, [await readFile(path.join(mediaFolder(settings.STORAGE_DIR, userId), id))]];
    }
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
