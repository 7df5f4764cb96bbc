import { signInSchema, signUpSchema } from '@licol/domain/account/account';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount, useSignInOptions } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card, FormText, Notice, Segments } from '../kit';
import { EmailField, PasswordField } from './CredentialFields';

const MODES = ['signIn', 'signUp'] as const;

const schema = z.discriminatedUnion('mode', [
  signInSchema.extend({ mode: z.literal('signIn'), displayName: z.string() }),
  signUpSchema.extend({ mode: z.literal('signUp') }),
]);

export function SignInCard() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const account = useAccount();
  const options = useSignInOptions();
  const social = useAction(account.signInWith);
  const form = useAppForm({
    schema,
    guarded: false,
    defaultValues: { mode: 'signIn', displayName: '', email: '', password: '' },
    onSubmit: ({ mode: action, ...values }) => account[action](values),
  });
  const [lastTried, setLastTried] = useState<'password' | 'provider'>('password');
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  function submit() {
    setLastTried('password');
    return form.submit();
  }

  function continueWith(providerId: string) {
    setLastTried('provider');
    return social.run(providerId);
  }

  return (
    <Card className="gap-4">
      <Segments
        options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
        value={mode}
        onChange={(chosen) => form.reset({ ...form.getValues(), mode: chosen })}
      />
      {mode === 'signUp' && (
        <FormText
          control={control}
          name="displayName"
          label={t('name')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('password.label')}
        isNew={mode === 'signUp'}
        onSubmitEditing={submit}
      />
      <Notice message={lastTried === 'password' ? form.error : social.error} />
      <Button label={t(`welcome.${mode}Action`)} busy={form.busy} onPress={submit} />
      {options?.providers.map(({ id, name }) => (
        <Button
          key={id}
          small
          variant="quiet"
          label={t('social.continue', { name })}
          busy={social.busy}
          onPress={() => continueWith(id)}
        />
      ))}
      {mode === 'signIn' && options?.passwordReset && (
        <Button
          small
          variant="link"
          className="-my-2"
          label={t('reset.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
    </Card>
  );
}
