import type { EmergencyContact } from '@licol/domain/safety/contact';
import { POSITION_EVERY } from '@licol/domain/safety/live';
import type { ContactStatus } from '@licol/domain/safety/notice';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Share } from '../../stores/safety/liveShare';
import { useAction } from '../useAction';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useOnline, useStores } from '../useStores';

export function useLiveShare() {
  const { t } = useTranslation('safety');
  const { liveShare, alarms } = useStores();
  const format = useFormat();
  const online = useOnline();
  const now = useNow(POSITION_EVERY);
  const session = useStore(liveShare.state, liveShare.active);
  const isStopUnsent = !!useStore(liveShare.state, liveShare.stillWorking);
  const isHeld = useStore(alarms.state, liveShare.isHeld);
  const isCancelUnsent = useStore(alarms.state, alarms.isCancelUnsent);
  /** A session that runs for a Back by time alone has a link that nobody has been given. */
  const share = session?.wanted || isHeld ? session : null;

  function progress() {
    if (!share && (isStopUnsent || isCancelUnsent)) return t('share.stopUnsent');
    if (!share) return t(session ? 'share.onlyIfLate' : 'share.off');
    if (!share.confirmed) return t('share.unconfirmed');
    if (!online) return t('share.noSignal');
    return share.lastSentAt
      ? t('share.lastSent', { time: format.time(share.lastSentAt) })
      : t('share.noPosition');
  }

  return {
    share,
    isHeld,
    progress: progress(),
    description: isHeld && !share?.wanted ? t('share.held') : progress(),
    /** True only while positions are really getting through. */
    isLive: online && !!share?.lastSentAt && now - Date.parse(share.lastSentAt) < 2 * POSITION_EVERY,
    start: liveShare.start,
    /** Only the all-clear closes the link of an alert that stands, so its card comes up. */
    stop: () => Promise.all([liveShare.stop(), isHeld && alarms.bringBack()]),
  };
}

export function useLinkSending(share: Share) {
  const { t } = useTranslation('safety');
  const { contactLinks, devices } = useStores();
  const [statuses, setStatuses] = useState<Record<string, ContactStatus>>({});
  return {
    statuses,
    toContacts: useAction(async (contacts: EmergencyContact[]) =>
      setStatuses({ ...statuses, ...(await contactLinks.sendLink(share, contacts)) }),
    ),
    toAnyone: useAction(() => devices.sharing.shareText(t('sms.share', { url: share.url }))),
  };
}

export function useLapsedWarning() {
  const { t } = useTranslation('safety');
  const { warning } = useStore(useStores().lapsedSession.state);
  return warning && `${t(`notification.${warning}.title`)}. ${t(`notification.${warning}.body`)}`;
}
