import { collectionNames, collections, fileIdsOf, type Fields } from '@licol/domain/records/collections';
import { hasStatus } from '../../utils/api';
import { logFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { createLane } from './lane';

/** After each sync, downloads the papers that must open with no signal. */
export function fetchFilesAhead({
  records,
  media,
  outbox,
  onStop,
}: Pick<Core, 'records' | 'media' | 'outbox' | 'onStop'>) {
  let onPhone = new Set<string>();
  let isStopped = false;

  const wanted = () =>
    collectionNames.flatMap((name) => {
      const rule = collections[name].fetchesFilesAhead;
      if (!rule) return [];
      const isWanted = (record: Fields) => rule === true || rule.oneOf.includes(record[rule.field]);
      return records.list(name).flatMap((record) => (isWanted(record) ? fileIdsOf(name, record) : []));
    });

  const lane = createLane(async () => {
    const mediaIds = wanted();
    // The papers of a shared horse leave with it, and it may come back.
    onPhone = new Set(mediaIds.filter((each) => onPhone.has(each)));
    for (const mediaId of mediaIds.filter((each) => !onPhone.has(each))) {
      if (isStopped) return;
      try {
        await media.uri(mediaId);
        onPhone.add(mediaId);
      } catch (error) {
        if (hasStatus(error, null)) return;
        // A file travels apart from its record, and may be there at the next sync.
        if (!hasStatus(error, 404)) logFailure('files.fetchAhead', error);
      }
    }
  });

  outbox.afterRecords(() => void lane.wake());
  // That pass runs beside the pull, so it misses what the pull brings.
  onStop(
    records.subscribe((names) => names.some((name) => collections[name].fetchesFilesAhead) && lane.wake()),
  );
  onStop(() => {
    isStopped = true;
    lane.stop();
  });
}
