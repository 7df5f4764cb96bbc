import path from 'node:path';
import { bilingual } from '@licol/domain/common/language';
import { invalidFields, InvalidInput } from '@licol/domain/common/validation';
import { measureRide, measureTrack, MIN_RIDE_M } from '@licol/domain/rides/figures';
import { MAX_TRACK_BYTES, MAX_WAYPOINT_TEXT, type ImportedRide } from '@licol/domain/rides/ride';
import type { RideSource } from '@licol/domain/rides/track';
import {
  parseTrackFile,
  unreadableTrackFile,
  withRealTimes,
  type FileTrack,
} from '@licol/domain/rides/trackFile';
import { Unzip, UnzipInflate } from 'fflate';
import type { MeasuredRide } from '../../models/measuredRide';
import { activityOf, descriptionOf, storable, titleOf } from './routeWords';

const DECLARED_ENCODING = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i;
/** Packed bytes are fed in pieces this small, so that unpacking can stop soon after the limit. */
const PIECE_BYTES = 16 * 1024;

const UNPACKS_TOO_LARGE = bilingual(
  'Unpacked, this file is over the limit of 20 MB.',
  'Décompressé, ce fichier dépasse la limite de 20 Mo.',
);
const NO_SUCH_TRACK = bilingual('The file has no such track.', 'Le fichier ne contient pas cette trace.');

/** A KMZ is a zip, whose first KML file is the document. */
function unpackKmz(bytes: Uint8Array) {
  const pieces: Uint8Array[] = [];
  let size = 0;
  let isFound = false;
  const unzip = new Unzip((entry) => {
    if (isFound || !/^(?!__MACOSX).*\.kml$/i.test(entry.name)) return;
    isFound = true;
    entry.ondata = (error, piece) => {
      if (error) throw error;
      size += piece.length;
      pieces.push(piece);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    unzip.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
    if (size > MAX_TRACK_BYTES) throw new InvalidInput(UNPACKS_TOO_LARGE);
  }
  return Buffer.concat(pieces);
}

function xmlOf(file: Uint8Array) {
  const headOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes.subarray(0, 200));
  try {
    const bytes = headOf(file).startsWith('PK') ? unpackKmz(file) : file;
    return new TextDecoder(DECLARED_ENCODING.exec(headOf(bytes))?.[1], { fatal: true }).decode(bytes);
  } catch (error) {
    throw error instanceof InvalidInput ? error : unreadableTrackFile();
  }
}

const timedSegments = (tracks: FileTrack[]) => tracks.flatMap(({ segments }) => segments.map(withRealTimes));
const distanceOf = (tracks: FileTrack[]) => measureTrack(timedSegments(tracks)).distanceM;

/** A file with both holds the same outing twice, unless its track is only a stub. */
function tracksOrRoutes(all: FileTrack[]) {
  const [tracks, routes] = [all.filter(({ isRoute }) => !isRoute), all.filter(({ isRoute }) => isRoute)];
  return routes.length > 0 && distanceOf(tracks) < MIN_RIDE_M ? routes : tracks;
}

/** Makes one ride of a GPX, KML or KMZ file: of all its tracks, or of the one at `only` among those that it lists. */
export function readGpx(
  fileName: string,
  bytes: Uint8Array,
  only: number | null = null,
): MeasuredRide & Pick<ImportedRide, 'tracks'> & { source: RideSource } {
  const file = parseTrackFile(xmlOf(bytes));
  const all = tracksOrRoutes(file.tracks);
  const listed = (all.length > 1 ? all : [])
    .map((track) => ({ track, distanceM: distanceOf([track]) }))
    .filter(({ distanceM }) => distanceM >= MIN_RIDE_M);
  if (only !== null && !listed[only]) throw invalidFields({ track: NO_SUCH_TRACK });
  const chosen = only === null ? all : [listed[only]!.track];

  const activity = activityOf(chosen[0]?.type);
  const words = (text?: string | null) => (text && storable(text.trim(), MAX_WAYPOINT_TEXT)) || undefined;
  return {
    ...measureRide(timedSegments(chosen), activity),
    activity,
    title: titleOf(chosen.length === 1 && chosen[0]!.name, file.name, path.parse(fileName).name) ?? 'GPX',
    description: descriptionOf(chosen[0]!.description),
    source: {
      segments: chosen.flatMap(({ segments }) => segments),
      waypoints: file.waypoints.map((point) => ({
        ...point,
        name: words(point.name),
        description: words(point.description),
        symbol: words(point.symbol),
      })),
    },
    tracks: (only === null && listed.length > 1 ? listed : []).map(({ track, distanceM }) => ({
      name: titleOf(track.name) ?? null,
      distanceM,
    })),
  };
}
