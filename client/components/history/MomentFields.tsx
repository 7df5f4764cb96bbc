import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { FormDate } from '../kit';

/** For a form built with `useMomentFields`. */
export function MomentFields<Values extends FieldValues & { day: string; time: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('history');
  const bound = (name: 'day' | 'time') => ({ control, name: name as Path<Values>, className: 'grow' });
  return (
    <View className="flex-row flex-wrap gap-3">
      <FormDate {...bound('day')} label={t('columns.date')} maximumDay={useToday()} />
      <FormDate {...bound('time')} mode="time" label={t('measurements.time')} />
    </View>
  );
}
