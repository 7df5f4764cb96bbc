import { median } from 'es-toolkit/math';
import { SaxesParser } from 'saxes';
import { haversineM } from '../common/geo';
import { bilingual } from '../common/language';
import { InvalidInput } from '../common/validation';
import {
  LATEST_TIME,
  MAX_POINTS,
  MAX_SEGMENTS,
  MAX_WAYPOINTS,
  possibleHeight,
  possibleSpeed,
  TOO_MANY_POINTS,
} from './ride';
import { isTimed, MAX_SPEED_MPS, secondsBetween, type Line, type TrackPoint, type Waypoint } from './track';

const MAX_DEPTH = 20;
const MAX_ATTRIBUTES = 50;
const MAX_SLIPS = 100;
/** Many exporters write "Gué & pré" as it is. */
const BARE_AMPERSAND =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!(?:amp|lt|gt|quot|apos|#\d{1,7}|#x[\da-fA-F]{1,6});)/g;

const TOO_MANY_PARTS = bilingual(
  'A file has at most 10,000 segments and 2,000 waypoints.',
  'Un fichier compte au plus 10\u00a0000 segments et 2\u00a0000 points de passage.',
);

export const unreadableTrackFile = (line?: number) =>
  new InvalidInput(
    bilingual(
      `This is not a readable GPX, KML or KMZ file${line ? ` (line ${line})` : ''}. Export it again as GPX, in UTF-8.`,
      `Ce n’est pas un fichier GPX, KML ou KMZ lisible${line ? ` (ligne ${line})` : ''}. Exportez-le de nouveau en GPX, en UTF-8.`,
    ),
  );

/** A GPX track or route, or a KML placemark with a line. */
export interface FileTrack {
  isRoute: boolean;
  segments: Line[];
  name?: string;
  description?: string;
  type?: string;
}

const numberOf = (text: string | undefined) => (text?.trim() ? Number(text.replace(',', '.')) : NaN);

/** Times are in UTC, also when they do not say so. */
function momentOf(time: string) {
  const at = /^\d{4}-/.test(time) ? Date.parse(time.replace(/[T ]([\d:.]+)$/, 'T$1Z')) : NaN;
  return at > 0 && at < LATEST_TIME ? at : undefined;
}

const isOnEarth = ({ lat, lng }: TrackPoint) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** KML gives a height of zero to whatever lies on the ground. */
const kmlPoint = ([lng, lat, ele]: string[]): TrackPoint => ({
  lat: numberOf(lat),
  lng: numberOf(lng),
  ele: possibleHeight(numberOf(ele) || undefined),
});

/** Route planners stamp their points with made-up times, which would turn most steps into jumps. */
export function withRealTimes(line: Line): Line {
  const timed = line.filter(isTimed);
  const slackM = timed
    .slice(1)
    .map(
      (point, index) =>
        MAX_SPEED_MPS * (secondsBetween(timed[index]!, point) || 1) - haversineM(timed[index]!, point),
    );
  const areReal = timed.length > 1 && secondsBetween(timed[0]!, timed.at(-1)!) > 0 && median(slackM) > 0;
  return areReal || timed.length === 0 ? line : line.map(({ at: _, ...point }) => point);
}

/** Reads GPX or KML in one pass, keeping nothing but what it returns. */
export function parseTrackFile(xml: string) {
  const file = {
    name: undefined as string | undefined,
    tracks: [] as FileTrack[],
    waypoints: [] as Waypoint[],
  };
  const parser = new SaxesParser();
  const path: string[] = [];
  const counts = { trackPoints: 0, routePoints: 0, segments: 0, attributes: 0, slips: 0 };
  let track: FileTrack = { isRoute: false, segments: [] };
  let point: Waypoint = { lat: NaN, lng: NaN };
  let placemarkPoint: Waypoint | undefined;
  let times: (number | undefined)[] = [];
  let text = '';

  function beginSegment() {
    if (++counts.segments > MAX_SEGMENTS) throw new InvalidInput(TOO_MANY_PARTS);
    track.segments.push([]);
  }

  function addPoint(added: TrackPoint) {
    if (++counts[track.isRoute ? 'routePoints' : 'trackPoints'] > MAX_POINTS)
      throw new InvalidInput(TOO_MANY_POINTS);
    if (track.segments.length === 0) beginSegment();
    track.segments.at(-1)!.push(added);
  }

  function addWaypoint(added: Waypoint) {
    if (isOnEarth(added) && file.waypoints.push(added) > MAX_WAYPOINTS)
      throw new InvalidInput(TOO_MANY_PARTS);
  }

  function open(name: string, attributes: Record<string, string>) {
    switch (name) {
      case 'trk':
      case 'rte':
      case 'Placemark':
        placemarkPoint = undefined;
        return void (track = { isRoute: name === 'rte', segments: [] });
      case 'trkseg':
      case 'LineString':
      case 'Track':
        times = [];
        return beginSegment();
      case 'trkpt':
      case 'rtept':
      case 'wpt':
        point = { lat: numberOf(attributes.lat), lng: numberOf(attributes.lon) };
    }
  }

  function describe(field: 'name' | 'description', parent: string) {
    if (parent === 'wpt') point[field] = text;
    else if (['trk', 'rte', 'Placemark'].includes(parent)) track[field] = text;
    else if (field === 'name' && ['gpx', 'metadata', 'Document'].includes(parent)) file.name ??= text;
  }

  function close(name: string, parent: string) {
    const isOfPoint = parent.endsWith('pt');
    switch (name) {
      case 'ele':
        return isOfPoint && (point.ele = possibleHeight(numberOf(text)));
      case 'time':
        return isOfPoint && (point.at = momentOf(text.trim()));
      case 'speed':
        return path.includes('trkpt') && (point.speed = possibleSpeed(numberOf(text)));
      case 'trkpt':
      case 'rtept':
        return addPoint(point);
      case 'wpt':
        return addWaypoint(point);
      case 'name':
        return describe('name', parent);
      case 'desc':
      case 'description':
        return describe('description', parent);
      case 'sym':
        return parent === 'wpt' && (point.symbol = text);
      case 'type':
        return ['trk', 'rte'].includes(parent) && (track.type = text);
      case 'when':
        return times.length < MAX_POINTS && times.push(momentOf(text.trim()));
      case 'coord':
        return addPoint(kmlPoint(text.trim().split(/\s+/, 3)));
      case 'Track':
        return track.segments.at(-1)?.forEach((each, index) => (each.at = times[index]));
      case 'coordinates':
        if (parent === 'Point') placemarkPoint = kmlPoint(text.split(',', 3));
        if (parent !== 'LineString') return;
        for (const [tuple] of text.replace(/,\s+/g, ',').matchAll(/\S+/g))
          addPoint(kmlPoint(tuple.split(',', 3)));
        return;
      case 'trk':
      case 'rte':
      case 'Placemark':
        if (placemarkPoint)
          addWaypoint({ ...placemarkPoint, name: track.name, description: track.description });
        track.segments = track.segments
          .map((line) => line.filter(isOnEarth))
          .filter(({ length }) => length > 0);
        if (track.segments.length > 0) file.tracks.push(track);
        track = { isRoute: false, segments: [] };
    }
  }

  parser.on('opentagstart', () => (counts.attributes = 0));
  parser.on('attribute', () => {
    if (++counts.attributes > MAX_ATTRIBUTES) throw unreadableTrackFile(parser.line);
  });
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (path.push(name) > MAX_DEPTH || (path[0] !== 'gpx' && path[0] !== 'kml'))
      throw unreadableTrackFile(parser.line);
    text = '';
    open(name, tag.attributes);
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, (more) => (text += more));
  parser.on('closetag', () => close(path.pop()!, path.at(-1) ?? ''));
  // A stray character is no reason to refuse a file. Tags that do not match would give a ride with parts missing.
  parser.on('error', ({ message }) => {
    if (!/character|declaration/.test(message) || ++counts.slips > MAX_SLIPS)
      throw unreadableTrackFile(parser.line);
  });
  parser.write(xml.replace(BARE_AMPERSAND, (found) => (found === '&' ? '&amp;' : found))).close();
  return file;
}
