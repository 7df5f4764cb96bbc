import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { bilingual } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { parseGpx } from '@licol/domain/rides/parseGpx';
import { MAX_POINTS, TOO_MANY_POINTS } from '@licol/domain/rides/ride';
import { sumBy } from 'es-toolkit';
import type { MeasuredRide } from '../../models/rides';
import { activityOf, descriptionOf, titleOf } from './routeWords';

/** A sports watch writes about 15 for each point, and each costs memory. */
const MAX_TAGS = 15 * MAX_POINTS;
const MAX_PARSE_MS = 30_000;
const TAG_START = '<'.charCodeAt(0);
const DECLARED_ENCODING = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i;

const notGpx = (line?: number) =>
  new InvalidInput(
    bilingual(
      `This is not a readable GPX file${line ? ` (line ${line})` : ''}. Export it again as GPX, in UTF-8.`,
      `Ce n’est pas un fichier GPX lisible${line ? ` (ligne ${line})` : ''}. Exportez-le de nouveau en GPX, en UTF-8.`,
    ),
  );

function parse(bytes: Uint8Array): ReturnType<typeof parseGpx> {
  try {
    const encoding = DECLARED_ENCODING.exec(new TextDecoder().decode(bytes.subarray(0, 200)))?.[1];
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    // Odd nesting can keep the XML parser busy for hours, and only a script can be given a time limit.
    return runInNewContext('parseGpx(text)', { parseGpx, text }, { timeout: MAX_PARSE_MS });
  } catch (error) {
    throw notGpx((error as { locator?: { lineNumber?: number } }).locator?.lineNumber);
  }
}

export function readGpx(fileName: string, bytes: Uint8Array): MeasuredRide {
  if (bytes.filter((byte) => byte === TAG_START).length > MAX_TAGS) throw new InvalidInput(TOO_MANY_POINTS);
  const { segments, names, type, description } = parse(bytes);
  if (sumBy(segments, ({ length }) => length) > MAX_POINTS) throw new InvalidInput(TOO_MANY_POINTS);
  const activity = activityOf(type);
  return {
    ...measureRide(segments, activity),
    activity,
    title: titleOf(...names, path.parse(fileName).name) ?? 'GPX',
    description: descriptionOf(description),
  };
}
