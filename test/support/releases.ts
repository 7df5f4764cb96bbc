import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createPool } from '../../backend/src/config/db';
import { createScratch } from './server';

export const RELEASES = readdirSync('test/released').flatMap(
  (file) => /^sample-(.+)\.json\.gz$/.exec(file)?.[1] ?? [],
);

/** What test/released/capture.ts recorded of a release. */
export const capturedAt = (release: string) =>
  JSON.parse(String(gunzipSync(readFileSync(`test/released/sample-${release}.json.gz`))));

/** A database as a release left it, not yet migrated. `rows` is what `statement` then returned. */
export async function scratchOf(release: string, statement = '', values?: unknown[]) {
  const scratch = await createScratch();
  const db = createPool(scratch.settings.DATABASE_URL);
  await db.query(capturedAt(release).server.dump);
  const { rows } = await db.query(statement, values);
  await db.end();
  return { ...scratch, rows };
}
