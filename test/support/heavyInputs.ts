import { request } from 'node:http';
import { range } from 'es-toolkit';
import sharp from 'sharp';

// Invented inputs at the API's limits, for tests and benchmarks.

export const samplePdf = (bytes: number) => Buffer.alloc(bytes, '%PDF-1.7 sample\n');

export const plainImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'seagreen' }, limitInputPixels: false });

/** Sends a form's file without its end, and leaves the connection open. Returns the request, to destroy. */
export function startUnfinishedUpload(url: string, token: string, bytes: Buffer) {
  const start = '--sample\r\nContent-Disposition: form-data; name="file"; filename="sample.pdf"\r\n\r\n';
  const sending = request(`${url}/api/media`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=sample',
      'Content-Length': start.length + bytes.length + 1000,
    },
  });
  // Destroying it is an error, by design.
  sending.on('error', () => {});
  sending.write(start);
  const written = new Promise((resolve) => sending.write(bytes, resolve));
  return Object.assign(sending, { written });
}

/** A wide circle, walked at a point a second. */
export const longTrack = (points: number, from = Date.parse('2026-06-01T08:00:00Z')) =>
  range(points).map((step) => ({
    lat: 48 + 0.2 * Math.sin(step / 15_000),
    lng: 2 + 0.3 * Math.cos(step / 15_000),
    at: new Date(from + step * 1000).toISOString(),
  }));

export const gpxOfTags = (tags: number) =>
  `<gpx><trk><trkseg><trkpt lat="48" lon="2"/><trkpt lat="48.01" lon="2"/></trkseg>${'<a b="1"></a>'.repeat(tags)}</trk></gpx>`;
