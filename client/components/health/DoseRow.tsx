import { dayOf } from '@licol/domain/common/time';
import { doseStatus, replacedDose, type DoseSlot } from '@licol/domain/health/doses';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useAccess } from '../../hooks/useAccess';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useDevices } from '../../hooks/useStores';
import { dotted } from '../../utils/dotted';
import { Icon, Text } from '../kit';
import { TONES } from '../kit/tones';
import { SignedBy } from '../sharing/SignedBy';
import { doseLook } from './looks';

interface Props {
  dose: DoseSlot;
  now: number;
  /** Whether it says whose it is. */
  named: boolean;
  /** In place of its time. */
  when?: string;
  onMark?(): unknown;
}

/** The whole row ticks and unticks the dose, once its day has come. */
export function DoseRow({ dose, now, named, when = dose.time, onMark }: Props) {
  const { t } = useTranslation('health');
  const devices = useDevices();
  const actions = useDoseActions();
  const { failed } = useFeedback();
  const { treatment, step, state, day } = dose;
  const horse = useRecord('horses', treatment.horseId);
  const { has } = useAccess(treatment.horseId);
  const zone = devices.clock.zone();
  const status = doseStatus(dose, now, zone);
  const { tone, icon, word } = doseLook(dose, status);
  const isAhead = day > dayOf(now, zone);
  const replaced = replacedDose(dose);

  async function toggle() {
    onMark?.();
    if (await actions.toggle(dose)) devices.haptics.signal('success');
  }
  const press = useSingleTap(() => toggle().catch(failed));

  return (
    <Pressable
      role="checkbox"
      aria-checked={state === 'given'}
      disabled={isAhead || !has('log')}
      onPress={press}
      className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View className="w-11 items-center">
        <Icon
          name={isAhead && state === 'open' ? 'time-outline' : icon}
          size={isAhead ? 26 : 36}
          color={TONES[tone].text}
        />
      </View>
      <View className="flex-1">
        <Text variant="label" color={TONES[tone].text}>
          {dotted(when, status !== 'later' && t(`doses.status.${word}`))}
        </Text>
        <Text variant="strong" color="ink">
          {treatment.product}
        </Text>
        {(named || !!step.dose) && <Text variant="caption">{dotted(named && horse?.name, step.dose)}</Text>}
        <SignedBy records={dose.ticks} day={day} />
        {!!replaced && (
          <Text variant="caption" color="info">
            {t('doses.replaces', { dose: replaced })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
