import { stageOf } from '@licol/domain/safety/alarm';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlarmOnBar } from '../../hooks/safety/useAlarms';
import { Column, Icon, Text } from '../kit';

/** Stays under every screen for as long as the contacts have reason to worry. */
export function AlarmBar() {
  const { t } = useTranslation('safety');
  const { bottom } = useSafeAreaInsets();
  const { alarm, show } = useAlarmOnBar();
  if (!alarm) return null;
  return (
    <Pressable
      role="button"
      onPress={show}
      style={{ paddingBottom: bottom }}
      className="bg-danger active:opacity-70"
    >
      <Column className="min-h-12 flex-row items-center gap-3 py-1">
        <Icon name="warning" color="white" />
        <Text variant="caption" color="white" className="flex-1">
          {t(stageOf(alarm) === 'standing' ? `alarm.${alarm.kind}.standing` : 'alarm.cancelUnsent')}
        </Text>
        <Text variant="strong" color="white" className="underline">
          {t('alarm.show')}
        </Text>
      </Column>
    </Pressable>
  );
}
