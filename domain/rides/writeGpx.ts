import { DOMImplementation, XMLSerializer, type Element } from '@xmldom/xmldom';
import { toInstant } from '../common/time';
import type { Ride } from './ride';
import type { Line } from './track';

export const GPX_TYPE = 'application/gpx+xml';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const FORBIDDEN_IN_XML = /[^\t\n\r -\ufffd]/g;

interface Gpx {
  title: string;
  description?: string | null;
  segments: Line[];
}

/** A GPX 1.1 file with one track. */
export function writeGpx({ title, description, segments }: Gpx): string {
  const document = new DOMImplementation().createDocument(NAMESPACE, 'gpx');
  const root = document.documentElement!;
  root.setAttribute('version', '1.1');
  root.setAttribute('creator', 'Licol');

  function add(parent: Element, name: string, text?: string) {
    const element = document.createElementNS(NAMESPACE, name);
    if (text) element.textContent = text.replace(FORBIDDEN_IN_XML, '');
    parent.appendChild(element);
    return element;
  }

  const track = add(root, 'trk');
  add(track, 'name', title);
  if (description) add(track, 'desc', description);
  for (const points of segments) {
    const segment = add(track, 'trkseg');
    for (const { lat, lng, ele, at } of points) {
      const point = add(segment, 'trkpt');
      point.setAttribute('lat', lat.toFixed(6));
      point.setAttribute('lon', lng.toFixed(6));
      if (typeof ele === 'number') add(point, 'ele', ele.toFixed(1));
      if (typeof at === 'number') add(point, 'time', toInstant(at));
    }
  }
  return `<?xml version="1.0" encoding="UTF-8"?>\n${new XMLSerializer().serializeToString(document)}\n`;
}

/** A catalogue ride takes its credit and licence with it. */
export const writeRideGpx = ({ title, description, credit, licence }: Ride, segments: Line[]) =>
  writeGpx({ title, segments, description: [description, credit, licence].filter(Boolean).join('\n') });
