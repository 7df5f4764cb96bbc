import { EMERGENCY_NUMBER, formatCoordinates } from '@licol/domain/safety/rescue';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Alarm } from '../../stores/safety/fallAlarm';
import { Button, Figure } from '../kit';

export function EmergencyCallButton() {
  const { t } = useTranslation('safety');
  const openLink = useOpenLink();
  return (
    <Button
      variant="destructive"
      icon="call"
      label={t('alarm.call', { number: EMERGENCY_NUMBER })}
      onPress={() => openLink(`tel:${EMERGENCY_NUMBER}`)}
    />
  );
}

/** The first thing that rescuers ask for, right above the button that calls them. */
export function RescuePanel({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('safety');
  return (
    <View className="gap-3 rounded-3xl bg-body p-3">
      <Figure
        onDark
        className="items-center"
        label={t('alarm.position')}
        value={formatCoordinates(alarm) ?? t('alarm.unknown')}
      />
      <EmergencyCallButton />
    </View>
  );
}
