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
  const { liveShare, outbox } = useStores();
  const format = useFormat();
  const online = useOnline();
  const now = useNow(POSITION_EVERY);
  const share = useStore(liveShare.state, liveShare.active);
  const isStopUnsent = useStore(outbox.state, liveShare.isStopUnsent);

  function describe() {
    if (!share) return t(isStopUnsent ? 'share.stopUnsent' : 'share.off');
    if (!share.confirmed) return t('share.unconfirmed');
    if (!online) return t('share.noSignal');
    return share.lastSentAt
      ? t('share.lastSent', { time: format.time(share.lastSentAt) })
      : t('share.noPosition');
  }

  return {
    share,
    description: describe(),
    /** True only while positions are really getting through. */
    isLive: online && !!share?.lastSentAt && now - Date.parse(share.lastSentAt) < 2 * POSITION_EVERY,
    start: liveShare.start,
    stop: liveShare.stop,
  };
}

export function useLinkSending(share: Share) {
  const { t } = useTranslation('safety');
  const { liveShare, devices } = useStores();
  const [statuses, setStatuses] = useState<Record<string, ContactStatus>>({});
  return {
    statuses,
    toContacts: useAction(async (contacts: EmergencyContact[]) =>
      setStatuses({ ...statuses, ...(await liveShare.sendLink(share, contacts)) }),
    ),
    toAnyone: useAction(() => devices.sharing.shareText(t('sms.share', { url: share.url }))),
  };
}

export const useHasLapsed = () => useStore(useStores().lapsedSession.state, ({ hasLapsed }) => hasLapsed);
