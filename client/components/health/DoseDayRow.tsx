import { doseStatus, type DoseSlot } from '@licol/domain/health/doses';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { Icon, Text } from '../kit';
import { TONES } from '../kit/tones';
import { DOSE_LOOKS } from './looks';

const STATES = ['given', 'skipped', 'open'] as const;

/** One day of a treatment's log. A tap on a dose asks what became of it. */
export function DoseDayRow({ day, doses, now }: { day: string; doses: DoseSlot[]; now: number }) {
  const { t } = useTranslation('health');
  const { treatments } = useStores();
  const { ask, failed } = useFeedback();
  const format = useFormat();
  const dayName = format.day(day, 'weekday');

  async function mark(dose: DoseSlot) {
    const choices = STATES.filter((state) => state !== dose.state).map((answer) => ({
      answer,
      label: t(`doses.mark.${answer}`),
    }));
    const { product, dose: amount } = dose.treatment;
    const state = await ask({
      title: `${dayName}, ${dose.time}`,
      body: `${product} · ${amount}`,
      icon: 'pill',
      choices,
    });
    if (state) await treatments.mark(dose, state);
  }

  return (
    <View className="flex-row gap-2">
      <View accessible className="min-h-14 min-w-[72px] justify-center self-start px-1">
        <Text variant="strong" color="ink">
          {format.day(day, 'short')}
        </Text>
        <Text variant="caption">{day.slice(0, 4)}</Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-2">
        {doses.map((dose) => {
          const status = doseStatus(dose, now, format.zone);
          const { fill, text } = TONES[DOSE_LOOKS[status].tone];
          return (
            <Pressable
              key={dose.time}
              role="button"
              aria-label={`${dayName}, ${dose.time} ${t(`doses.status.${status}`)}`}
              onPress={() => mark(dose).catch(failed)}
              className={`min-h-14 grow basis-[126px] flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1.5 active:opacity-70 ${fill}`}
            >
              <Icon name={DOSE_LOOKS[status].icon} size={24} color={text} />
              <View className="flex-1">
                <Text variant="strong" color="ink">
                  {dose.time}
                </Text>
                <Text variant="caption" color={text}>
                  {t(`doses.status.${status}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
