import { careFor, INTERVAL_UNITS, RARER_KINDS } from '@licol/domain/care/routine';
import { compact } from 'es-toolkit/array';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCareWords } from '../../hooks/care/useCareWords';
import { useLastDoneOn } from '../../hooks/care/useHorseCare';
import type { RoutinesFormState } from '../../hooks/care/useRoutinesForm';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { DateField, IconTile, SwitchRow } from '../kit';
import { CARE_ICONS } from './icons';
import { IntervalFields } from './IntervalFields';

interface Props extends Pick<RoutinesFormState, 'control'> {
  horseId: string;
  index: number;
}

export function RoutineFields({ control, horseId, index }: Props) {
  const { t } = useTranslation('care');
  const format = useFormat();
  const words = useCareWords();
  const today = useToday();
  const path = `routines.${index}` as const;
  const { kind, every, unit } = useWatch({ control, name: path });
  const { field: active } = useController({ control, name: `${path}.active` });
  const { field: lastDoneOn, fieldState } = useController({ control, name: `${path}.lastDoneOn` });
  const intervalState = useController({ control, name: `${path}.every` }).fieldState;
  const logged = useLastDoneOn(horseId, kind);
  const interval = Number(every) > 0 && words.interval({ every: Number(every), unit });
  const lastDone = logged && t('routines.lastDoneOn', { day: format.day(logged) });

  function setLastDone(day: string) {
    lastDoneOn.onChange(day);
    if (day) active.onChange(true);
  }

  return (
    <View role="group" aria-label={t(`kinds.${kind}`)} className="gap-3 rounded-3xl border border-line p-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={CARE_ICONS[careFor(kind).type]} tone={active.value ? 'brand' : 'neutral'} />
        <View className="flex-1">
          <SwitchRow
            label={t(`kinds.${kind}`)}
            detail={compact([interval, lastDone]).join('\n')}
            value={!!active.value}
            onChange={active.onChange}
          />
        </View>
      </View>
      {!logged && (active.value || !RARER_KINDS.includes(kind)) && (
        <DateField
          clearable
          label={t('routines.lastDone')}
          hint={active.value && !lastDoneOn.value ? t('routines.noDateHint') : undefined}
          error={fieldState.error?.message}
          maximumDay={today}
          value={lastDoneOn.value ?? ''}
          onChange={setLastDone}
        />
      )}
      {(active.value || intervalState.invalid) && (
        <IntervalFields
          control={control}
          everyName={`${path}.every`}
          unitName={`${path}.unit`}
          units={INTERVAL_UNITS.filter((each) => each !== 'days' || each === unit)}
        />
      )}
    </View>
  );
}
