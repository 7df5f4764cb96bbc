import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../constants/tokens';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  className,
  icon,
  unit,
  trailing,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, hideLabel, className }}>
      <View className={fieldBox(error, focused)}>
        {icon && <Icon name={icon} color={focused ? 'ink' : 'muted'} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // iOS brings a field above the keyboard only if the field does not scroll by itself.
          scrollEnabled={!input.multiline}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`min-w-0 flex-1 py-3 text-[16px] font-semibold text-ink web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-[52px]'}`}
        />
        {!!unit && (
          <Text variant="strong" color="subtle">
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}
