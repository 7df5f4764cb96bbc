import { passwordChangeSchema } from '@licol/domain/account/account';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/account/CredentialFields';
import { FormScreen, Notice } from '../../../components/kit';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';

export function ChangePasswordScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { changePassword } = useAccount();
  const { done } = useFeedback();
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(change) {
      await changePassword(change);
      done(t('password.changed'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('rows.ChangePassword')} form={form}>
      <PasswordField control={form.control} name="currentPassword" label={t('password.current')} />
      <PasswordField control={form.control} name="newPassword" label={t('password.new')} isNew />
      <Notice tone="info" message={t('password.otherPhones')} />
    </FormScreen>
  );
}
