import { duesOf } from '@licol/domain/care/due';
import type { Horse } from '@licol/domain/care/horse';
import { mediaIdOf } from '@licol/domain/common/media';
import { SECOND, type Day } from '@licol/domain/common/time';
import { stableSheetId } from '@licol/domain/history/stableSheet';
import { fromByteArray } from 'base64-js';
import { orderBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import { usualPractitioner } from '../care/practitioners';
import type { Core } from '../core';

const PHOTO_WAIT = 3 * SECOND;

export type HorseFile = Awaited<ReturnType<typeof horseFile>>;

/** All that is printed about a horse, newest first. A photo that cannot be fetched is left out. */
export async function horseFile({ records, media, devices }: Core, horse: Horse, today: Day) {
  const { id, photoUrl } = horse;
  const events = records.where('careEvents', 'horseId', id);
  const routines = records.where('routines', 'horseId', id);
  const profiles = records.where('competitionProfiles', 'horseId', id);
  const photo =
    photoUrl && (await withTimeout(() => media.bytes(mediaIdOf(photoUrl)), PHOTO_WAIT).catch(() => null));
  return {
    horse,
    // The iPhone's printer cannot load a file.
    photo: photo ? `data:image/jpeg;base64,${fromByteArray(photo)}` : null,
    events: orderBy(events, ['scheduledAt'], ['desc']),
    dues: duesOf({ horses: [horse], routines, events, profiles }, today, devices.clock.zone()),
    treatments: orderBy(records.where('treatments', 'horseId', id), ['firstDay'], ['desc']),
    measurements: records.where('measurements', 'horseId', id),
    sheet: records.get('stableSheets', stableSheetId(id)),
    vet: usualPractitioner(records, id, 'vet'),
    farrier: usualPractitioner(records, id, 'farrier'),
  };
}
