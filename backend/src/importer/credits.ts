import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { optional, text } from '@licol/domain/common/fields';
import { OSM_CREDIT } from '@licol/domain/places/dataset';
import { z } from 'zod';
import { SetupError } from '../config/settings';
import type { Format } from './formats';

const creditsSchema = z.record(
  z.string(),
  z.object({ credit: text(1, 500), licence: optional(text(1, 100)) }),
);

async function listedCredit(file: string) {
  const credits = path.join(path.dirname(file), 'credits.json');
  if (!existsSync(credits)) return undefined;
  try {
    return creditsSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(credits))))[
      path.basename(file)
    ];
  } catch {
    throw new SetupError(
      'the credits.json beside it must read like {"file.csv": {"credit": "…", "licence": "…"}}.',
    );
  }
}

/** From the credits.json beside the file, or else its publisher's. The ODbL asks that OpenStreetMap be named, whatever that says. */
export async function creditOf(file: string, publisher?: Format['credit']) {
  const listed = await listedCredit(file);
  if (!listed) return publisher ?? { credit: path.basename(file), licence: null };
  if (publisher !== OSM_CREDIT) return listed;
  return {
    credit: listed.credit.includes('OpenStreetMap')
      ? listed.credit
      : `${OSM_CREDIT.credit}, ${listed.credit}`,
    licence: listed.licence ?? OSM_CREDIT.licence,
  };
}
