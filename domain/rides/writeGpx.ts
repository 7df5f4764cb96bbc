import { escape } from 'es-toolkit/string';
import { toInstant } from '../common/time';
import type { Ride } from './ride';
import type { Line, RideSource, TrackPoint, Waypoint } from './track';

export const GPX_TYPE = 'application/gpx+xml';

const FORBIDDEN_IN_XML = /[^\t\n\r -\ufffd]/g;
/** GPX 1.1 has no speed of its own. */
const SPEED_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';

interface Gpx {
  title: string;
  description?: string | null;
  segments: Line[];
  waypoints?: Waypoint[];
}

const element = (name: string, text: string | null | undefined) =>
  text ? `<${name}>${escape(text.replace(FORBIDDEN_IN_XML, ''))}</${name}>` : '';

/** Six decimals at least, and up to nine when they were given. */
const degrees = (value: number) => value.toFixed(9).replace(/0{1,3}$/, '');

function pointElement(name: string, { lat, lng, ele, at }: TrackPoint, rest: string) {
  const height = typeof ele === 'number' ? `<ele>${ele.toFixed(1)}</ele>` : '';
  const time = typeof at === 'number' ? `<time>${toInstant(at)}</time>` : '';
  return `<${name} lat="${degrees(lat)}" lon="${degrees(lng)}">${height}${time}${rest}</${name}>`;
}

const speedElement = ({ speed }: TrackPoint) =>
  typeof speed === 'number'
    ? `<extensions><x:TrackPointExtension><x:speed>${speed}</x:speed></x:TrackPointExtension></extensions>`
    : '';

/** A GPX 1.1 file with one track. */
export const writeGpx = ({ title, description, segments, waypoints = [] }: Gpx): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Licol" xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="${SPEED_NAMESPACE}">`,
    ...waypoints.map((point) =>
      pointElement(
        'wpt',
        point,
        element('name', point.name) + element('desc', point.description) + element('sym', point.symbol),
      ),
    ),
    `<trk>${element('name', title)}${element('desc', description)}`,
    ...segments.map(
      (line) =>
        `<trkseg>\n${line.map((point) => pointElement('trkpt', point, speedElement(point))).join('\n')}\n</trkseg>`,
    ),
    '</trk></gpx>\n',
  ].join('\n');

/** A catalogue ride takes its credit and licence with it. */
export const writeRideGpx = ({ title, description, credit, licence }: Ride, source: RideSource) =>
  writeGpx({ ...source, title, description: [description, credit, licence].filter(Boolean).join('\n') });
