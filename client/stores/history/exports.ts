import { careCalendar } from '@licol/domain/history/careCalendar';
import { careCsv, type ExportScope } from '@licol/domain/history/careCsv';
import type { CollectionName, RecordOf } from '@licol/domain/records/collections';
import type { Records } from '../sync/records';

type Lists = Pick<Records, 'list'>;

export const listsOf = <Name extends CollectionName>(records: Lists, names: readonly Name[]) =>
  Object.fromEntries(names.map((name) => [name, records.list(name)])) as {
    [Each in Name]: readonly RecordOf<Each>[];
  };

const CARE_LOG = ['horses', 'practitioners', 'careEvents'] as const;

export const spreadsheetFile = (records: Lists, scope: ExportScope) =>
  careCsv(listsOf(records, [...CARE_LOG, 'expenses', 'measurements', 'journalEntries']), scope);

export function calendarFile(records: Lists, { horseId, ...scope }: ExportScope) {
  const sources = listsOf(records, [...CARE_LOG, 'routines', 'competitionProfiles']);
  const horses = sources.horses.filter(({ id }) => !horseId || id === horseId);
  return careCalendar({ ...sources, horses }, { ...scope, as: 'file' });
}
