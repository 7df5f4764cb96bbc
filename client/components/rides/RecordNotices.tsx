import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useOffRouteNotifications } from '../../hooks/rides/useOffRouteNotifications';
import { useRecording } from '../../hooks/rides/useRecording';
import { Notice } from '../kit';

/** `isBrief` keeps only what stops the recording. */
export function RecordNotices({ route, isBrief }: { route?: RouteToFollow | null; isBrief?: boolean }) {
  const { t } = useTranslation(['rides', 'common']);
  const { foreground, background, isOn, ask, openSettings } = useLocationAccess();
  const settings = { label: t('common:openSettings'), onPress: openSettings };
  const { areOff } = useOffRouteNotifications();
  const status = useRecording('status');
  return (
    <>
      <Notice message={useRecording('storageFailing') && t('record.storageFull')} />
      <Notice tone="info" message={useRecording('interrupted') && t('record.interrupted')} />
      <Notice message={foreground === 'denied' && t('record.denied')} action={settings} />
      <Notice message={isOn === false && t('record.locationOff')} />
      <Notice
        tone="warning"
        message={!isBrief && foreground === 'granted' && background !== 'granted' && t('record.noBackground')}
        action={
          background === 'denied' ? settings : { label: t('record.allow'), onPress: () => ask('background') }
        }
      />
      <Notice
        tone="warning"
        message={!isBrief && !!route && status === 'recording' && areOff && t('follow.cannotNotify')}
        action={settings}
      />
      <Notice
        tone="neutral"
        icon="eye-off"
        message={status === 'idle' && route?.partlyHidden && t('follow.partlyHidden')}
      />
    </>
  );
}
