import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormText } from '../kit';

/** For a form that has `product` and `batch`. */
export function ProductFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('care');
  return (
    <View className="flex-row gap-3">
      <FormText
        control={control}
        name={'product' as Path<Values>}
        label={t('event.product')}
        className="flex-1"
      />
      <FormText
        control={control}
        name={'batch' as Path<Values>}
        label={t('event.batch')}
        autoCapitalize="characters"
        autoCorrect={false}
        className="flex-1"
      />
    </View>
  );
}
