import { SECOND, toInstant } from '@licol/domain/common/time';
import { POSITION_EVERY, type LivePosition } from '@licol/domain/safety/live';
import { noop } from 'es-toolkit/function';
import { safetyApi } from '../../api/safety';
import type { Fix } from '../../device/location';
import type { Statement } from '../../device/storage';
import { isRefusal } from '../../utils/api';
import { logFailure, loggingFailure } from '../../utils/failureLog';
import type { AppSocket } from '../../utils/socket';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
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
  {
    api,
    devices,
    ownerKey,
    onStop,
    onWake,
  }: Pick<Core, 'api' | 'devices' | 'ownerKey' | 'onStop' | 'onWake'>,
  recorder: Recorder,
  liveShare: LiveShare,
  socket: AppSocket,
) {
  const { database, system, location, clock } = devices;
  const sentAt = () => toInstant(clock.now());
  let queuedAt = -Infinity;

  async function deliver({ id, token }: Share, positions: LivePosition[]) {
    if (positions.length === 1 && socket.connected && system.isInFront()) {
      const event = { token, ...positions[0]!, sentAt: sentAt() };
      if ((await socket.timeout(ACKNOWLEDGE_WITHIN).emitWithAck('position', event).catch(noop)) === 'stored')
        return;
    }
    await safetyApi(api).addPositions(id, positions, sentAt());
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
      const { id } = share;
      const discard = () =>
        database.write([['DELETE FROM unsent_positions WHERE session_id = ? AND at <= ?', id, lastSentAt]]);
      try {
        await deliver(share, positions);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        logFailure('liveShare.positions', error);
        await discard();
        return liveShare.recheck(share.id);
      }
      await discard();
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
    if (statements.length > 0)
      await database.write(statements).then(lane.wake, loggingFailure('liveShare.queue'));
  }

  let followed = liveShare.active();
  function followShare() {
    const [before, share] = [followed, (followed = liveShare.active())];
    if (share?.id === before?.id) return share?.confirmed && !before?.confirmed && lane.wake();
    database
      .write([['DELETE FROM unsent_positions WHERE account_id = ?', ownerKey]])
      .catch(loggingFailure('liveShare.discard'));
    const { lastFix } = recorder.state.getState();
    queuedAt = -Infinity;
    return lastFix && queue([lastFix]);
  }

  onStop(liveShare.state.subscribe(followShare));
  onStop(location.onFixes(queue));
  onStop(lane.stop);
  onWake(lane.wake);
  void lane.wake();
}
