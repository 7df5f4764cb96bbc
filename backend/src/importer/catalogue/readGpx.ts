import path from 'node:path';
import { bilingual } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { lengthOf, measureRide } from '@licol/domain/rides/figures';
import { MAX_POINTS, possibleHeight, TOO_MANY_POINTS } from '@licol/domain/rides/ride';
import { isTimed, MAX_SPEED_MPS, secondsBetween, type Line } from '@licol/domain/rides/track';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { median, sumBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import type { MeasuredRide } from '../../models/rides';
import { activityOf, descriptionOf, titleOf } from './routeWords';

/** A sports watch writes about 15 for each point, and each costs memory. */
const MAX_TAGS = 15 * MAX_POINTS;
const LATEST_TIME = Date.UTC(2100, 0);

const notGpx = (line?: number) =>
  new InvalidInput(
    bilingual(
      `This is not a readable GPX file${line ? ` (line ${line})` : ''}. Export it again as GPX, in UTF-8.`,
      `Ce n’est pas un fichier GPX lisible${line ? ` (ligne ${line})` : ''}. Exportez-le de nouveau en GPX, en UTF-8.`,
    ),
  );

function parse(bytes: Uint8Array) {
  const openingBracket = '<'.charCodeAt(0);
  if (bytes.filter((byte) => byte === openingBracket).length > MAX_TAGS)
    throw new InvalidInput(TOO_MANY_POINTS);
  try {
    const declared = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(
      Buffer.from(bytes.subarray(0, 200)).toString(),
    );
    const text = new TextDecoder(declared?.[1], { fatal: true }).decode(bytes).trim();
    const document = new DOMParser({ onError: () => {} }).parseFromString(text, 'text/xml');
    if (document.documentElement?.localName === 'gpx') {
      const name = document.getElementsByTagName('metadata')[0]?.getElementsByTagName('name')[0];
      const isFilesName = name?.parentNode?.nodeName === 'metadata';
      return { features: gpx(document).features, name: isFilesName && name.textContent };
    }
  } catch (error) {
    throw notGpx((error as { locator?: { lineNumber?: number } }).locator?.lineNumber);
  }
  throw notGpx();
}

/** GPX times are in UTC, also when they do not say so. */
function momentOf(time: string | null | undefined) {
  const at = Date.parse(time?.trim().replace(/T[\d:.]+$/, '$&Z') ?? '');
  return at > 0 && at < LATEST_TIME ? at : undefined;
}

/** Route planners stamp their points with made-up times, which would turn most steps into jumps. */
function withRealTimes(line: Line): Line {
  const timed = line.filter(isTimed);
  const slackM = timed
    .slice(1)
    .map(
      (point, index) =>
        MAX_SPEED_MPS * (secondsBetween(timed[index]!, point) || 1) - lengthOf([timed[index]!, point]),
    );
  const areReal = timed.length > 1 && secondsBetween(timed[0]!, timed.at(-1)!) > 0 && median(slackM) > 0;
  return areReal ? line : line.map(({ at: _, ...point }) => point);
}

function segmentsOf({ geometry, properties }: Feature): Line[] {
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
  const isOne = geometry.type === 'LineString';
  const stamps = properties?.coordinateProperties?.times;
  const times = (isOne ? [stamps] : stamps) as ((string | null)[] | undefined)[] | undefined;
  return (isOne ? [geometry.coordinates] : geometry.coordinates).map((positions, segment) =>
    withRealTimes(
      positions
        .map(([lng = NaN, lat = NaN, ele], index) => ({
          lat,
          lng,
          ele: possibleHeight(ele),
          at: momentOf(times?.[segment]?.[index]),
        }))
        .filter(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)),
    ),
  );
}

/** A file's tracks as one ride, or else its routes: a file with both holds the same outing twice. */
export function readGpx(fileName: string, bytes: Uint8Array): MeasuredRide {
  const { features, name } = parse(bytes);
  const ofType = (type: string) => features.filter(({ properties }) => properties?._gpxType === type);
  const parts = ofType('trk').length > 0 ? ofType('trk') : ofType('rte');
  const segments = parts.flatMap(segmentsOf);
  if (sumBy(segments, ({ length }) => length) > MAX_POINTS) throw new InvalidInput(TOO_MANY_POINTS);
  const first = parts[0]?.properties;
  const activity = activityOf(first?.type);
  return {
    ...measureRide(segments, activity),
    activity,
    title: titleOf(parts.length === 1 && first?.name, name, path.parse(fileName).name, first?.name) ?? 'GPX',
    description: descriptionOf(first?.desc),
  };
}
