import { dayOf } from '@licol/domain/common/time';
import { doseStatus, type DoseSlot } from '@licol/domain/health/doses';
import { weekdayOf } from '@licol/domain/health/schedule';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useTreatmentWords } from '../../hooks/health/useTreatments';
import { useSignature } from '../../hooks/sharing/useSignature';
import { useAccess } from '../../hooks/useAccess';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/dotted';
import { Icon, Text } from '../kit';
import { TONES } from '../kit/tones';
import { SignedBy } from '../sharing/SignedBy';
import { doseLook } from './looks';

/** One day of a treatment's log. A tap on a dose asks what became of it. */
export function DoseDayRow({ day, doses, now }: { day: string; doses: DoseSlot[]; now: number }) {
  const { t } = useTranslation('health');
  const { askState } = useDoseActions();
  const format = useFormat();
  const words = useTreatmentWords();
  const { has } = useAccess(doses[0]?.treatment.horseId);
  const signed = useSignature();
  const dayName = format.day(day, 'weekday');
  const today = dayOf(now, format.zone);
  const year = day.slice(0, 4);

  return (
    <View className="flex-row gap-2">
      <View accessible className="min-h-14 min-w-[72px] justify-center self-start px-1">
        <Text variant="strong" color="ink">
          {format.day(day, 'short')}
        </Text>
        <Text variant="caption">{today.startsWith(year) ? words.weekday(weekdayOf(day)) : year}</Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-2">
        {doses.map((dose) => {
          const { tone, icon, word } = doseLook(dose, doseStatus(dose, now, format.zone));
          const { fill, text } = TONES[tone];
          return (
            <Pressable
              key={dose.time}
              role="button"
              disabled={!has('log')}
              aria-label={dotted(
                `${dayName}, ${dose.time} ${t(`doses.status.${word}`)}`,
                ...dose.ticks.map((tick) => signed(tick, day)),
              )}
              onPress={() => askState(dose, today)}
              className={`min-h-14 grow basis-[126px] flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1.5 active:opacity-70 ${fill}`}
            >
              <Icon name={icon} size={24} color={text} />
              <View className="flex-1">
                <Text variant="strong" color="ink">
                  {dose.time}
                </Text>
                <Text variant="caption" color={text}>
                  {t(`doses.status.${word}`)}
                </Text>
                {dose.treatment.steps.length > 1 && !!dose.step.dose && (
                  <Text variant="caption" color="body" numberOfLines={2}>
                    {dose.step.dose}
                  </Text>
                )}
                <SignedBy records={dose.ticks} day={day} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
