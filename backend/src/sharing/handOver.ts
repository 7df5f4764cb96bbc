import { randomUUID } from 'node:crypto';
import { leavingSharedVisits } from '@licol/domain/care/costGroups';
import { dayOf } from '@licol/domain/common/time';
import type { RecordOf } from '@licol/domain/records/collections';
import { copyForBuyer, HANDED_OVER, type HorseRecords } from '@licol/domain/sharing/handOver';
import { chunk, compact, groupBy } from 'es-toolkit';
import type { CoreServices } from '../coreServices';
import type { AccountWrite } from '../models/accountWrites';
import { takeOutOfCareLinks } from '../models/careLinks';
import type { Writer } from '../models/editOrigin';
import { takeOutOfInvitations, type HorseInvitation } from '../models/horseInvitations';
import { findMedia, requireRoom, saveMedia } from '../models/media';
import { applyWrites } from '../models/recordWrites';
import { deleteRecords, listOfHorse, saveRecords } from '../models/records';
import { eventsOfVisits } from '../models/visits';
import { found } from '../utils/httpError';
import { copyMediaFile } from '../utils/mediaFiles';
import { ownWriter } from './sharedWrites';

const SAVED_AT_ONCE = 1000;

async function copyFiles(
  storageDir: string,
  seller: AccountWrite,
  buyer: AccountWrite,
  fileIds: Map<string, string>,
) {
  const { db, ownerId } = buyer;
  for (const [soldId, id] of fileIds) {
    const media = await findMedia(db, soldId);
    if (media?.ownerId !== seller.ownerId) continue;
    await requireRoom(db, ownerId);
    await saveMedia(db, { ...media, id, ownerId });
    await copyMediaFile(storageDir, media, { ...media, id, ownerId });
  }
}

async function leaveSharedVisits(writer: Writer, events: RecordOf<'careEvents'>[]) {
  const members = await eventsOfVisits(writer.write, compact(events.map(({ visitId }) => visitId)));
  const byVisit = groupBy(members, ({ visitId }) => visitId!);
  for (const { id, changes } of leavingSharedVisits(events, (visitId) => byVisit[visitId]!))
    await applyWrites(writer, [{ collection: 'careEvents', action: 'update', id, fields: changes }]);
}

/** The buyer gets a copy under new ids. The seller's horse is archived, and shared with nobody any more. */
export async function handOver(
  services: CoreServices,
  seller: AccountWrite,
  buyer: AccountWrite,
  { horseIds, choices, zone }: HorseInvitation,
) {
  const id = horseIds[0]!;
  const writer = ownWriter(services, seller);
  const sold: HorseRecords = {};
  for (const name of HANDED_OVER) sold[name] = await listOfHorse(seller, name, id);
  const horse = found(sold.horses![0]);
  const archivedOn = (!!horse.archiveReason && (horse.archivedOn as string)) || dayOf(writer.now, zone);

  const { copies, fileIds } = copyForBuyer(sold, choices!, archivedOn, randomUUID);
  await copyFiles(writer.storageDir, seller, buyer, fileIds);
  for (const { name, records } of copies)
    for (const part of chunk(records, SAVED_AT_ONCE)) await saveRecords(buyer, name, part);

  await applyWrites(writer, [
    { collection: 'horses', action: 'update', id, fields: { archiveReason: 'sold', archivedOn } },
  ]);
  await leaveSharedVisits(writer, sold.careEvents as RecordOf<'careEvents'>[]);
  const members = await listOfHorse(seller, 'horseMembers', id);
  await deleteRecords(
    seller,
    'horseMembers',
    members.map((member) => member.id),
  );
  await takeOutOfInvitations(seller.db, seller.ownerId, id);
  await takeOutOfCareLinks(seller.db, seller.ownerId, id);
}
