import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useRecording } from '../../hooks/rides/useRecording';
import { Notice } from '../kit';

export function RecordNotices() {
  const { t } = useTranslation(['rides', 'common']);
  const { foreground, background, isOn, ask, openSettings } = useLocationAccess();
  const settings = { label: t('common:openSettings'), onPress: openSettings };
  return (
    <>
      <Notice message={useRecording('storageFailing') && t('record.storageFull')} />
      <Notice tone="info" message={useRecording('interrupted') && t('record.interrupted')} />
      <Notice message={foreground === 'denied' && t('record.denied')} action={settings} />
      <Notice message={isOn === false && t('record.locationOff')} />
      <Notice
        tone="warning"
        message={foreground === 'granted' && background !== 'granted' && t('record.noBackground')}
        action={
          background === 'denied' ? settings : { label: t('record.allow'), onPress: () => ask('background') }
        }
      />
    </>
  );
}
