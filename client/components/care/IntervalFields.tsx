import type { Interval } from '@licol/domain/care/routine';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormChoice, FormText } from '../kit';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  everyName: Path<Values>;
  unitName: Path<Values>;
  units: readonly Interval['unit'][];
}

export function IntervalFields<Values extends FieldValues, Output>({
  control,
  everyName,
  unitName,
  units,
}: Props<Values, Output>) {
  const { t } = useTranslation('care');
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <FormText
        hideLabel
        icon="repeat"
        control={control}
        name={everyName}
        label={t('routines.every')}
        keyboardType="number-pad"
        className="grow basis-20"
      />
      <FormChoice
        hideLabel
        control={control}
        name={unitName}
        label={t('routines.unit')}
        className="pt-1"
        options={units.map((value) => ({ value, label: t(`routines.${value}`) }))}
      />
    </View>
  );
}
