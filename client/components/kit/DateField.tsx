import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateInputProps } from '../../device/pickers';
import { useFormat } from '../../hooks/useFormat';
import { useDevices } from '../../hooks/useStores';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface DateFieldProps extends FieldProps, Omit<DateInputProps, 'children' | 'mode'> {
  mode?: DateInputProps['mode'];
  clearable?: boolean;
}

export function DateField({
  hint,
  error,
  hideLabel,
  className,
  clearable,
  mode = 'date',
  ...input
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DateInput } = useDevices();
  const format = useFormat();
  const { label, value, onChange } = input;
  const shown = value && mode === 'date' ? format.day(value) : value;
  return (
    <Field {...{ label, hint, error, hideLabel, className }}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DateInput {...input} mode={mode}>
            <View className={fieldBox(error)}>
              <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="muted" />
              <Text variant="strong" color={shown ? 'ink' : 'muted'} className="shrink">
                {shown || t('choose')}
              </Text>
            </View>
          </DateInput>
        </View>
        {clearable && !!value && (
          <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange('')} />
        )}
      </View>
    </Field>
  );
}
