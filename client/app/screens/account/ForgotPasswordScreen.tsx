import { resetRequestSchema } from '@licol/domain/account/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/account/CredentialFields';
import { EmptyState, FormScreen, Screen, Text } from '../../../components/kit';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ForgotPasswordScreen({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { requestPasswordReset } = useAccount();
  const [sentTo, setSentTo] = useState<string>();
  const form = useAppForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    guarded: false,
    onSubmit: (request) => requestPasswordReset(request).then(() => setSentTo(request.email)),
  });

  if (sentTo) {
    return (
      <Screen title={t('reset.title')}>
        <EmptyState
          icon="mail-unread-outline"
          title={t('reset.sentTitle')}
          body={t('reset.sentBody', { email: sentTo })}
          action={{ label: t('reset.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen title={t('reset.title')} form={form} submitLabel={t('reset.send')}>
      <Text color="subtle">{t('reset.body')}</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
