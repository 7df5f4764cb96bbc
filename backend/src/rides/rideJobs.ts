import { randomUUID } from 'node:crypto';
import { parseInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { rideCopySchema, rideDetailsSchema, rideSchema, SOURCE_STAMP } from '@licol/domain/rides/ride';
import { writeRideGpx } from '@licol/domain/rides/writeGpx';
import type { Db } from '../config/db';
import { readGpx } from '../importer/catalogue/readGpx';
import { claimEdit, writeAsOwner, type AccountWrite } from '../models/recordChanges';
import { mergeRideCopy } from '../models/rideCopies';
import { findDetails, findSource, saveDetails, saveRide } from '../models/rides';
import { cutRide } from '../models/rideShapes';
import { DETAILS, stampNow } from '../models/rideStamps';
import { viewRide } from '../models/rideViews';
import { found } from '../utils/httpError';
import { readJsonUpload, readUpload, type Upload } from '../utils/uploads';

interface Read {
  viewerId: string | null;
  rideId: string;
}

interface Edit {
  ownerId: string;
  rideId: string;
  editId?: string;
}

/** An edit sent again under the same Idempotency-Key changes nothing, so it cannot make a ride public again. */
async function saveAndView(
  db: Db,
  { ownerId, rideId, editId }: Edit,
  save: (write: AccountWrite) => Promise<unknown>,
) {
  await writeAsOwner(db, ownerId, async (write) => (await claimEdit(write, editId)) && save(write));
  return (await viewRide(db, ownerId, rideId)).ride;
}

/** Everything whose cost grows with a ride's points. */
const jobs = {
  read: async (db: Db, { viewerId, rideId }: Read) => (await viewRide(db, viewerId, rideId)).ride,

  source: async (db: Db, { viewerId, rideId }: Read) => found(await findSource(db, viewerId, rideId)),

  async exportGpx(db: Db, { viewerId, rideId }: Read) {
    const { ride, lines } = await viewRide(db, viewerId, rideId);
    return writeRideGpx(ride, (await findSource(db, viewerId, rideId)) ?? { segments: lines, waypoints: [] });
  },

  async put(db: Db, { upload, ...edit }: Edit & { upload: Upload }) {
    const { segments, ...details } = parseInput(rideSchema, await readJsonUpload(upload));
    const ride = { ...details, ...measureRide(segments), source: { segments, waypoints: [] } };
    return saveAndView(db, edit, async (write) => {
      await saveRide(write, edit.rideId, { ...ride, activity: 'horse' });
      await stampNow(write.db, edit.rideId, [...DETAILS, SOURCE_STAMP]);
    });
  },

  async putCopy(db: Db, { upload, ownerId, rideId }: Edit & { upload: Upload }) {
    const copy = parseInput(rideCopySchema, await readJsonUpload(upload));
    return saveAndView(db, { ownerId, rideId }, (write) => mergeRideCopy(write, rideId, copy));
  },

  patch: (db: Db, { changes, ...edit }: Edit & { changes: object }) =>
    saveAndView(db, edit, async (write) => {
      const changed = { ...found(await findDetails(write, edit.rideId)), ...changes };
      await saveDetails(write, edit.rideId, parseInput(rideDetailsSchema, changed));
      await stampNow(
        write.db,
        edit.rideId,
        DETAILS.filter((key) => key in changes),
      );
    }),

  async importFile(
    db: Db,
    { ownerId, upload, track }: { ownerId: string; upload: Upload; track: number | null },
  ) {
    const { tracks, ...ride } = readGpx(upload.fileName, await readUpload(upload), track);
    const rideId = randomUUID();
    const saved = await saveAndView(db, { ownerId, rideId }, async (write) => {
      await saveRide(write, rideId, { ...ride, visibility: 'private', horseId: null });
      await stampNow(write.db, rideId, [...DETAILS, SOURCE_STAMP]);
    });
    return { ...saved, tracks };
  },

  cut: (db: Db, { ownerId, rideId }: Edit) => writeAsOwner(db, ownerId, (write) => cutRide(write, rideId)),
};

export type RideJobName = keyof typeof jobs;
export type RideJobInput<Name extends RideJobName = RideJobName> = Parameters<(typeof jobs)[Name]>[1];
export interface RideJob {
  name: RideJobName;
  input: RideJobInput;
}

/** Gives the answer's bytes, which cost little to pass between threads. */
export async function doRideJob(db: Db, { name, input }: RideJob): Promise<Uint8Array> {
  const answer = await jobs[name](db, input as never);
  return new TextEncoder().encode(typeof answer === 'string' ? answer : JSON.stringify(answer));
}
