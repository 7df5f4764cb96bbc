import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ShownDose } from '../../hooks/health/useDoses';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import { dotted } from '../../utils/dotted';
import { Icon, Text } from '../kit';
import { TONES } from '../kit/tones';
import { DOSE_LOOKS } from './looks';

/** The whole row ticks and unticks the dose. */
export function DoseRow({ dose, named, yesterday }: { dose: ShownDose; named: boolean; yesterday: boolean }) {
  const { t } = useTranslation('health');
  const { treatments, devices } = useStores();
  const { done, failed } = useFeedback();
  const { treatment, time, status } = dose;
  const horse = useRecord('horses', treatment.horseId);
  const { tone, icon } = DOSE_LOOKS[status];
  const when = yesterday ? t('doses.yesterday', { time }) : time;

  async function toggle() {
    await treatments.mark(dose, status === 'given' ? 'open' : 'given');
    // Yesterday's row leaves the list once it is ticked, so the toast is the way back.
    if (yesterday) done(t('doses.ticked'), () => treatments.mark(dose, 'open'));
    else devices.haptics.signal('success');
  }
  const press = useSingleTap(() => toggle().catch(failed));

  return (
    <Pressable
      role="checkbox"
      aria-checked={status === 'given'}
      onPress={press}
      className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View className="w-11 items-center">
        <Icon name={icon} size={36} color={TONES[tone].text} />
      </View>
      <View className="flex-1">
        <Text variant="label" color={TONES[tone].text}>
          {dotted(when, status !== 'later' && t(`doses.status.${status}`))}
        </Text>
        <Text variant="strong" color="ink">
          {treatment.product}
        </Text>
        <Text variant="caption">{dotted(named && horse?.name, treatment.dose)}</Text>
      </View>
    </Pressable>
  );
}
