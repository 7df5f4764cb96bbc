import { isOwn } from '@licol/domain/care/horse';
import {
  collectionNames,
  collections,
  fileIdsOf,
  type CollectionName,
  type Fields,
} from '@licol/domain/records/collections';
import { difference, union, xor } from 'es-toolkit/array';
import type { Core } from '../core';
import type { Records } from './records';

const KEY = 'sharing.files';
const WITH_FILES = collectionNames.filter((name) => collections[name].files);

const filesOf = (records: Records, isWanted: (name: CollectionName, record: Fields) => unknown) =>
  WITH_FILES.flatMap((name) =>
    records.list(name).flatMap((each) => (isWanted(name, each) ? fileIdsOf(name, each) : [])),
  );

/** After a restore. The other files of a shared horse are for its owner to send. */
export const filesToSendAgain = ({ records, accountId }: Pick<Core, 'records' | 'accountId'>) =>
  filesOf(records, (name, record) => !records.sharedHorseOf(name, record) || record.addedBy === accountId);

/** A file of someone else's horse leaves the phone with its record, unless it is still to be sent. */
export async function dropWithdrawnFiles({
  records,
  media,
  saved,
}: Pick<Core, 'records' | 'media' | 'saved'>) {
  let known = (await saved.read<string[]>(KEY)) ?? [];

  const stillNeeded = () => [
    ...filesOf(records, () => true),
    ...records
      .queuedEdits()
      .flatMap((edit) => ('fields' in edit ? fileIdsOf(edit.collection, edit.fields ?? {}) : [])),
    ...media.unsentIds(),
  ];

  records.onUpToDate(async () => {
    if (known.length === 0 && records.list('horses').every(isOwn)) return;
    const shared = filesOf(records, records.sharedHorseOf);
    const left = difference(known, shared);
    const dropped = left.length > 0 ? difference(left, stillNeeded()) : [];
    for (const mediaId of dropped) await media.forget(mediaId);
    const kept = union(shared, difference(left, dropped));
    if (xor(kept, known).length > 0) await saved.write(KEY, kept);
    known = kept;
  });
}
