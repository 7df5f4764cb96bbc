import { doseKey, type DoseSlot } from '@licol/domain/health/doses';
import { mealAt } from '@licol/domain/health/ration';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useTickable } from '../../hooks/health/useDoses';
import { useSingleTap } from '../../hooks/useSingleTap';
import { Button, Text } from '../kit';
import { DoseRow } from './DoseRow';

function TickAll({ doses, name }: { doses: DoseSlot[]; name: string }) {
  const { t } = useTranslation('health');
  const { markAll } = useDoseActions();
  const label = t('doses.tickAll', { count: doses.length });
  return (
    <Button
      small
      icon="checkmark-done"
      label={label}
      spokenLabel={`${label}: ${name}`}
      onPress={useSingleTap(() => markAll(doses, 'given'))}
      className="shrink"
    />
  );
}

interface Props {
  round: DoseSlot[];
  /** The part of it to list. */
  rows?: DoseSlot[];
  now: number;
  named: boolean;
  /** Whether it is time to offer the whole round in one tap. */
  isOpen: boolean;
}

export function DoseRound({ round, rows = round, now, named, isOpen }: Props) {
  const { t } = useTranslation('health');
  const name = t(`ration.parts.${mealAt(round[0]!.time)}`);
  const toGive = useTickable(round).filter(({ state }) => state === 'open');
  return (
    <>
      {isOpen && round.length > 1 && (
        // It keeps its height without the button, so that no row moves under a thumb.
        <View className="my-1 min-h-12 flex-row items-center justify-between gap-3">
          <Text variant="value">{name}</Text>
          {toGive.length > 0 && <TickAll doses={toGive} name={name} />}
        </View>
      )}
      {rows.map((dose) => (
        <DoseRow key={doseKey(dose)} dose={dose} now={now} named={named} />
      ))}
    </>
  );
}
