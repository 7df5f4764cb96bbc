import {
  deedsOfOthers,
  SIGNED_COLLECTIONS,
  visitShowing,
  type Deed,
  type LastVisit,
} from '@licol/domain/sharing/activity';
import type { Signature } from '@licol/domain/sharing/signature';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';

/** What other people did for the rider's horses, and how much of it this phone has shown. */
export async function createActivity({
  records,
  saved,
  devices,
  accountId,
  onStop,
}: Pick<Core, 'records' | 'saved' | 'devices' | 'accountId' | 'onStop'>) {
  const lastVisit = await saved.store<LastVisit>('activity.lastVisit', { at: null, seenKeys: [] });
  // Only the collection that changed is gone through again.
  const byList = new WeakMap<object, Deed[]>();
  let parts: Deed[][] = [];
  let all: Deed[] = [];
  let shown: LastVisit | undefined;

  /** The same array until they change. */
  function deeds() {
    const present = SIGNED_COLLECTIONS.map((name) => {
      const list = records.list(name);
      if (!byList.has(list)) byList.set(list, deedsOfOthers(name, list as readonly Signature[], accountId));
      return byList.get(list)!;
    }).filter((part) => part.length > 0);
    if (present.length !== parts.length || present.some((part, index) => part !== parts[index]))
      [parts, all] = [present, present.flat()];
    return all;
  }

  function noteShown() {
    shown = visitShowing(deeds(), devices.clock.now());
  }

  async function endVisit() {
    const visit = shown;
    shown = undefined;
    if (visit) await lastVisit.save(visit).catch(loggingFailure('activity.endVisit'));
  }

  onStop(devices.system.onFrontChange((inFront) => inFront || endVisit()));
  return { lastVisit, deeds, noteShown, endVisit };
}
