import { EMERGENCY_NUMBER, formatCoordinates } from '@licol/domain/safety/rescue';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button, Figure, Text } from '../kit';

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

interface Props {
  position: { lat: number | null; lng: number | null } | null;
  detail?: string;
}

/** The first thing that rescuers ask for, right above the button that calls them. */
export function RescuePanel({ position, detail }: Props) {
  const { t } = useTranslation('safety');
  return (
    <>
      <View className="items-center">
        <Figure
          onDark
          className="items-center"
          label={t('alarm.position')}
          value={(position && formatCoordinates(position)) ?? t('alarm.unknown')}
        />
        {!!detail && (
          <Text variant="caption" color="faint">
            {detail}
          </Text>
        )}
      </View>
      <EmergencyCallButton />
    </>
  );
}
