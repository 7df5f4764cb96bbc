import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormText, IconButton } from '../kit';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof FormText<Values, Output>>;

export function EmailField<Values extends FieldValues, Output>(props: Omit<Props<Values, Output>, 'label'>) {
  const { t } = useTranslation('account');
  return (
    <FormText
      {...props}
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormText
      {...props}
      icon="lock-closed-outline"
      hint={isNew ? t('password.hint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <View className="-mr-3">
          <IconButton
            variant="bare"
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'password.hide' : 'password.show')}
            onPress={() => setShown(!shown)}
          />
        </View>
      }
    />
  );
}
