import { formatCoordinates } from '@licol/domain/safety/rescue';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useOwnPosition } from '../../hooks/safety/useHelp';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useDevices } from '../../hooks/useStores';
import { Button, Notice } from '../kit';
import { RescuePanel } from './RescuePanel';

/** Says what keeps the phone from giving a position, and offers the way out. */
function NoPositionNotice() {
  const { t } = useTranslation(['safety', 'rides', 'common']);
  const { foreground, isOn, ask, openSettings } = useLocationAccess();
  if (!foreground) return null;
  if (foreground === 'granted') return <Notice tone="warning" message={!isOn && t('help.locationOff')} />;
  const action =
    foreground === 'denied'
      ? { label: t('common:openSettings'), onPress: openSettings }
      : { label: t('rides:record.allow'), onPress: () => ask('foreground') };
  return <Notice tone="warning" message={t('help.notAllowed')} action={action} />;
}

export function PositionCard() {
  const { t } = useTranslation('safety');
  const { sharing } = useDevices();
  const format = useFormat();
  const { fix, position } = useOwnPosition();
  const coordinates = position && formatCoordinates(position);
  const send = useAction(() => sharing.shareText(t('sms.position', { position: coordinates })));
  const detail = [fix && format.time(fix.at), fix?.accuracyM && `±\u00a0${format.distance(fix.accuracyM)}`];

  return (
    <View className="gap-3 rounded-[32px] bg-ink p-5">
      <RescuePanel position={position} detail={detail.filter(Boolean).join(' · ')} />
      {!position && <NoPositionNotice />}
      <Button
        small
        variant="quietOnDark"
        icon="share-social"
        label={t('help.sendPosition')}
        disabled={!position}
        onPress={send.run}
      />
      <Notice message={send.error} />
    </View>
  );
}
