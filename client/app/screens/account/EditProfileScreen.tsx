import { profileChangesSchema } from '@licol/domain/account/account';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormText, PhotoField } from '../../../components/kit';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores, useUser } from '../../../hooks/useStores';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { profile } = useStores();
  const user = useUser();
  const form = useAppForm({
    schema: profileChangesSchema,
    defaultValues: { displayName: user?.displayName, photoUrl: user?.photoUrl },
    onSubmit: (_values, edited) => profile.change(edited).then(navigation.goBack),
  });
  const { displayName = '', photoUrl } = useWatch({ control: form.control });
  return (
    <FormScreen title={t('profile.edit')} form={form}>
      <PhotoField
        name={displayName}
        photoUrl={photoUrl}
        onChange={(url) => form.setValue('photoUrl', url, { shouldDirty: true })}
      />
      <FormText
        control={form.control}
        name="displayName"
        label={t('name')}
        hint={t('profile.nameHint')}
        icon="person-outline"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
