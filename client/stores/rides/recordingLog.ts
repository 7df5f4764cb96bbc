import type { RouteToFollow } from '@licol/domain/rides/guidance';
import type { RidePhoto } from '@licol/domain/rides/ride';
import type { TrackPoint } from '@licol/domain/rides/track';
import type { Statement } from '../../device/storage';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';

const KEY = 'rides.recording';

export interface Recording {
  status: 'idle' | 'recording' | 'paused' | 'stopped';
  rideId: string | null;
  /** Counts the pauses. */
  segment: number;
  /** Time ridden before `resumedAt`. */
  activeMs: number;
  resumedAt: number;
  /** Paused because the app was closed, and not by the rider. */
  interrupted: boolean;
  follow: RouteToFollow | null;
  photos: RidePhoto[];
}

export type RecordedPoint = TrackPoint & { at: number; segment: number };

/** The ride under way, on disk. What cannot be written waits in memory and goes with the next write. */
export function createRecordingLog({
  devices: { database },
  saved,
  ownerKey,
}: Pick<Core, 'devices' | 'saved' | 'ownerKey'>) {
  const inTurn = oneAtATime();
  const unwritten: Statement[] = [];

  function write(statements: Statement[]) {
    for (const statement of statements) unwritten.push(statement);
    return inTurn(async () => {
      const batch = [...unwritten];
      if (batch.length > 0) await database.write(batch);
      unwritten.splice(0, batch.length);
    });
  }

  return {
    read: async () => ({
      recording: await saved.read<Recording>(KEY),
      points: await database.read<RecordedPoint>(
        'SELECT segment, lat, lng, at, ele, speed FROM ride_points WHERE account_id = ? ORDER BY position',
        ownerKey,
      ),
    }),
    note: (recording: Recording) => write([saved.statement(KEY, recording)]),
    append: (points: RecordedPoint[]) =>
      write(
        points.map(({ segment, lat, lng, at, ele, speed }) => [
          'INSERT INTO ride_points (account_id, segment, lat, lng, at, ele, speed) VALUES (?, ?, ?, ?, ?, ?, ?)',
          ...[ownerKey, segment, lat, lng, at, ele ?? null, speed ?? null],
        ]),
      ),
    /** `store` runs the statements that empty the log, in one transaction with whatever replaces it. */
    clear: (store: (statements: Statement[]) => Promise<unknown>) =>
      inTurn(async () => {
        await store([saved.statement(KEY, null), ['DELETE FROM ride_points WHERE account_id = ?', ownerKey]]);
        unwritten.length = 0;
      }),
  };
}
