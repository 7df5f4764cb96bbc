import { SECOND, toInstant } from '@licol/domain/common/time';
import { POSITION_EVERY, type LivePosition } from '@licol/domain/safety/live';
import { noop } from 'es-toolkit/function';
import type { Fix } from '../../device/location';
import type { Statement } from '../../device/storage';
import { isRefusal } from '../../utils/api';
import type { AppSocket } from '../../utils/socket';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import { createLane } from '../sync/lane';
import type { LiveShare, Share } from './liveShare';

const ACKNOWLEDGE_WITHIN = 5 * SECOND;
/** Few enough for one bar of signal to carry. */
const POSITIONS_PER_REQUEST = 240;

/**
 * Sends a position every 15 s while a share runs, going by the fixes' own times, since timers sleep on a locked phone.
 * They wait in a table of their own, so that an hour's backlog never stands in front of an alert.
 */
export function feedPositions(
  { api, devices, ownerKey, onStop, onWake }: Core,
  { recorder }: RideStores,
  liveShare: LiveShare,
  socket: AppSocket,
) {
  const { database, system, location } = devices;
  let queuedAt = -Infinity;

  async function deliver({ id, token }: Share, positions: LivePosition[]) {
    if (positions.length === 1 && socket.connected && system.isInFront()) {
      const event = { token, ...positions[0]! };
      if ((await socket.timeout(ACKNOWLEDGE_WITHIN).emitWithAck('position', event).catch(noop)) === 'stored')
        return;
    }
    await api.post(`/api/live-sessions/${id}/positions`, { positions });
  }

  const lane = createLane(async () => {
    for (let share = liveShare.active(); share?.confirmed; share = liveShare.active()) {
      const positions = await database.read<LivePosition>(
        'SELECT lat, lng, at FROM unsent_positions WHERE session_id = ? ORDER BY at LIMIT ?',
        share.id,
        POSITIONS_PER_REQUEST,
      );
      const lastSentAt = positions.at(-1)?.at;
      if (!lastSentAt) return;
      try {
        await deliver(share, positions);
      } catch (error) {
        if (isRefusal(error)) return liveShare.stop();
        throw error;
      }
      await database.write([
        ['DELETE FROM unsent_positions WHERE session_id = ? AND at <= ?', share.id, lastSentAt],
      ]);
      await liveShare.amend(share.id, { lastSentAt });
    }
  }, POSITION_EVERY);

  async function queue(fixes: Fix[]) {
    const share = liveShare.active();
    if (!share) return;
    const statements: Statement[] = [];
    for (const { at, lat, lng } of fixes) {
      if (Math.abs(at - queuedAt) < POSITION_EVERY) continue;
      queuedAt = at;
      statements.push([
        'INSERT OR IGNORE INTO unsent_positions VALUES (?, ?, ?, ?, ?)',
        ownerKey,
        share.id,
        toInstant(at),
        lat,
        lng,
      ]);
    }
    // On a full phone nothing is sent, and the time of the last position says so at both ends.
    if (statements.length > 0) await database.write(statements).then(lane.wake, noop);
  }

  onStop(
    liveShare.state.subscribe(({ current }, { current: before }) => {
      const { lastFix } = recorder.state.getState();
      if (current?.ended) {
        database.write([['DELETE FROM unsent_positions WHERE account_id = ?', ownerKey]]).catch(noop);
      } else if (current?.id !== before?.id) {
        queuedAt = -Infinity;
        if (lastFix) void queue([lastFix]);
      } else if (!before?.confirmed) void lane.wake();
    }),
  );
  onStop(location.onFixes(queue));
  onStop(lane.stop);
  onWake(lane.wake);
  void lane.wake();
}
