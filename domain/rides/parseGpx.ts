import { gpx } from '@tmcw/togeojson';
import { DOMParser, type Element, type Node } from '@xmldom/xmldom';
import { median } from 'es-toolkit/math';
import type { Feature } from 'geojson';
import { lengthOf } from './figures';
import { possibleHeight } from './ride';
import { isTimed, MAX_SPEED_MPS, secondsBetween, type Line } from './track';

const LATEST_TIME = Date.UTC(2100, 0);
const MAX_DEPTH = 20;
const MAX_NAMESPACES = 50;

/** The converter reads the document again for each level and each namespace, and real files have few of either. */
function isGpx(root: Element | null) {
  if (root?.localName !== 'gpx' || root.attributes.length > MAX_NAMESPACES) return false;
  const fits = (node: Node, depth: number): boolean =>
    depth <= MAX_DEPTH &&
    Array.prototype.every.call(node.childNodes ?? [], (child: Node) => fits(child, depth + 1));
  return fits(root, 1);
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

/** A file's tracks, or else its routes: a file with both holds the same outing twice. Throws on broken XML. */
export function parseGpx(text: string) {
  // What the parser can read past, such as a bare ampersand, is no reason to refuse a file.
  const document = new DOMParser({ onError: () => {} }).parseFromString(text.trim(), 'text/xml');
  if (!isGpx(document.documentElement)) throw new Error('This XML is not GPX.');
  const { features } = gpx(document);
  const ofType = (type: string) => features.filter(({ properties }) => properties?._gpxType === type);
  const parts = ofType('trk').length > 0 ? ofType('trk') : ofType('rte');
  const first: Record<string, string | undefined> = parts[0]?.properties ?? {};
  const heading = document.getElementsByTagName('name')[0];
  const isOfFile = ['metadata', 'gpx'].includes(heading?.parentNode?.nodeName ?? '');
  return {
    segments: parts.flatMap(segmentsOf),
    names: [parts.length === 1 && first.name, isOfFile && heading?.textContent],
    type: first.type,
    description: first.desc,
  };
}
