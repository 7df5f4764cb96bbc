import { contactSchema, type EmergencyContact } from '@licol/domain/safety/contact';
import { formatPhone } from '@licol/domain/common/phone';
import { invalidFields } from '@licol/domain/common/validation';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addContact } from '../../stores/safety/contacts';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

export function useContactForm(contact?: EmergencyContact) {
  const { t } = useTranslation('safety');
  const stores = useStores();
  const { records, devices, contactLinks } = stores;
  const navigation = useAppNavigation();
  const { confirmDeletion, failed } = useFeedback();
  const schema = useMemo(() => contactSchema(devices.sms.region()), [devices]);

  const form = useAppForm({
    schema,
    defaultValues: { name: contact?.name ?? '', phoneE164: contact ? formatPhone(contact.phoneE164) : '' },
    async onSubmit(values, edited) {
      const isNewNumber = values.phoneE164 !== contact?.phoneE164;
      const holder =
        isNewNumber &&
        records.list('emergencyContacts').find(({ phoneE164 }) => phoneE164 === values.phoneE164);
      if (holder) throw invalidFields({ phoneE164: t('form.numberTaken', { name: holder.name }) });
      if (contact) await records.update('emergencyContacts', contact.id, edited);
      else await addContact(stores, values);
      if (contact && isNewNumber) contactLinks.forgetLink(contact.id);
      navigation.goBack();
    },
  });
  const { data: number } = schema.shape.phoneE164.safeParse(
    useWatch({ control: form.control, name: 'phoneE164' }),
  );

  async function remove({ id, name }: EmergencyContact) {
    const question = { title: t('form.deleteTitle', { name }), body: t('form.deleteBody') };
    if (!(await confirmDeletion(question))) return;
    await records.remove('emergencyContacts', id).then(navigation.goBack, failed);
  }

  /** `understoodNumber` lets the rider see which country a short number was taken to be in. */
  return {
    form,
    remove,
    understoodNumber: number && formatPhone(number),
    hasNewNumber: !!number && number !== contact?.phoneE164,
  };
}
