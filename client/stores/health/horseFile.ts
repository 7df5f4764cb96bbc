import { duesOf } from '@licol/domain/care/due';
import type { Horse } from '@licol/domain/care/horse';
import { mediaIdOf } from '@licol/domain/common/media';
import { SECOND, type Day } from '@licol/domain/common/time';
import { stableSheetId } from '@licol/domain/history/stableSheet';
import type { FieldsOf } from '@licol/domain/records/collections';
import { fromByteArray } from 'base64-js';
import { orderBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import { byName } from '../../utils/byName';
import { loggingFailure } from '../../utils/failureLog';
import { usualPractitioner } from '../care/practitioners';
import type { Core } from '../core';
import { tickReaders } from './doses';
import { treatmentsIn } from './treatments';

const PHOTO_WAIT = 3 * SECOND;

export type HorseFile = ReturnType<ReturnType<typeof createHorseFiles>['of']> & { photo?: string | null };

const sheetOf = (records: Core['records'], horseId: string) =>
  records.where('stableSheets', 'horseId', horseId)[0];

export const createHorseFiles = ({
  records,
  media,
  devices,
}: Pick<Core, 'records' | 'media' | 'devices'>) => ({
  /** All that is printed about a horse, newest first. */
  of(horse: Horse, today: Day) {
    const { id } = horse;
    const events = records.where('careEvents', 'horseId', id);
    const routines = records.where('routines', 'horseId', id);
    const profiles = records.where('competitionProfiles', 'horseId', id);
    return {
      ...tickReaders(records),
      horse,
      events: orderBy(events, ['scheduledAt'], ['desc']),
      dues: duesOf({ horses: [horse], routines, events, profiles }, today, devices.clock.zone()),
      treatments: orderBy(treatmentsIn(records, id), ['firstDay'], ['desc']),
      rations: records.where('rations', 'horseId', id),
      measurements: records.where('measurements', 'horseId', id),
      /** For someone else's horse. */
      ownerName: records.membershipOf(id)?.ownerName,
      sheet: sheetOf(records, id),
      vet: usualPractitioner(records, id, 'vet'),
      farrier: usualPractitioner(records, id, 'farrier'),
    };
  },
  /** For one horse, or for the yard. */
  registerSources: (horseId?: string) => ({
    ...tickReaders(records),
    horses: byName(
      records
        .list('horses')
        .filter(({ id }) => (horseId ? id === horseId : records.accessTo(id).has('manage'))),
    ),
    careEvents: horseId ? records.where('careEvents', 'horseId', horseId) : records.list('careEvents'),
    treatments: treatmentsIn(records, horseId),
  }),
  /** As a data URL, since the iPhone's printer cannot load a file. One that cannot be fetched is left out. */
  async photoOf({ photoUrl }: Horse) {
    const bytes =
      photoUrl &&
      (await withTimeout(() => media.bytes(mediaIdOf(photoUrl)), PHOTO_WAIT).catch(
        loggingFailure('print.photo'),
      ));
    return bytes ? `data:image/jpeg;base64,${fromByteArray(bytes)}` : null;
  },
  saveSheet: (sheet: FieldsOf<'stableSheets'>) =>
    records.create(
      'stableSheets',
      sheet,
      sheetOf(records, sheet.horseId)?.id ?? stableSheetId(sheet.horseId),
    ),
  /** A horse's sheet holds its owner's number. */
  savePhone: (horseIds: string[], phone: string | null) =>
    records.save((batch) => {
      for (const horseId of horseIds.filter((each) => !records.isOthersHorse(each))) {
        const sheet = sheetOf(records, horseId);
        batch.create('stableSheets', { ...sheet, horseId, phone }, sheet?.id ?? stableSheetId(horseId));
      }
    }),
});
