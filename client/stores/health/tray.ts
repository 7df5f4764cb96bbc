import { dayOf, HOUR } from '@licol/domain/common/time';
import { compact, difference, orderBy, uniqBy } from 'es-toolkit/array';
import type { ScheduledNotice } from '../../device/notifications';
import { SUMMARY_ID } from './reminderNotice';

const OLD_AFTER = 2 * HOUR;

/** What these reminders would say now, as one notice. Null when nothing in them is left to do. */
export type Retell = (notices: ScheduledNotice[]) => ScheduledNotice | null;

interface Tray {
  shown: ScheduledNotice[];
  /** Those whose time has passed without the phone showing them. */
  heldBack: ScheduledNotice[];
  retell: Retell;
}

const wordsOf = (notice?: ScheduledNotice) => JSON.stringify([notice?.title, notice?.body, notice?.data]);

/** Keeps what the tray says true, and makes one summary of reminders that have piled up. */
export function trayChanges({ shown, heldBack, retell }: Tray, now: number, zone: string) {
  const open = [...shown, ...heldBack].filter((notice) => retell([notice]));
  const distinct = uniqBy(orderBy(open, ['at'], ['desc']), ({ data }) => data?.tasks);
  const old = distinct.filter(({ id, at }) => id === SUMMARY_ID || now - at > OLD_AFTER);
  const hasPiledUp = old.some(
    (notice) => heldBack.includes(notice) || dayOf(notice.at, zone) < dayOf(now, zone),
  );
  const pile = hasPiledUp ? old : [];
  const groups = [pile, ...difference(distinct, pile).map((notice) => [notice])];

  const told = compact(
    groups.map((group) => {
      const notice = retell(group);
      return notice && { ...notice, quiet: !group.some((each) => heldBack.includes(each)) };
    }),
  );
  return {
    withdrawn: shown.filter(({ id }) => !told.some((notice) => notice.id === id)),
    toShow: told.filter((notice) => wordsOf(notice) !== wordsOf(shown.find(({ id }) => id === notice.id))),
  };
}
