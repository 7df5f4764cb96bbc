import type { EmergencyContact } from '@licol/domain/safety/contact';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, FormText, GoneScreen, Notice } from '../../../components/kit';
import { useContactForm } from '../../../hooks/safety/useContactForm';
import { useContactLinks, useUnlink } from '../../../hooks/safety/useContacts';
import { useRecord } from '../../../hooks/useRecords';

function ContactForm({ contact }: { contact?: EmergencyContact }) {
  const { t } = useTranslation('safety');
  const { form, remove, understoodNumber, hasNewNumber } = useContactForm(contact);
  const link = useContactLinks()?.contacts.find(({ contactId }) => contactId === contact?.id);
  const unlink = useUnlink('unlink');

  return (
    <FormScreen title={t(contact ? 'form.editTitle' : 'form.newTitle')} form={form}>
      <FormText
        control={form.control}
        name="name"
        label={t('form.name')}
        icon="person-outline"
        autoCapitalize="words"
      />
      <FormText
        control={form.control}
        name="phoneE164"
        label={t('form.phone')}
        icon="call-outline"
        inputMode="tel"
        hint={understoodNumber ? t('form.savedAs', { number: understoodNumber }) : t('form.phoneHint')}
      />
      {link && hasNewNumber && (
        <Notice tone="warning" message={t('form.willUnlink', { name: link.displayName })} />
      )}
      {link && !hasNewNumber && (
        <Notice
          tone="success"
          icon="link"
          message={t('form.linked', { name: link.displayName })}
          action={{ label: t('unlink.action'), onPress: () => unlink(link) }}
        />
      )}
      {contact && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('form.delete')}
          onPress={() => remove(contact)}
          className="mt-4"
        />
      )}
    </FormScreen>
  );
}

export function EmergencyContactFormScreen({ contactId }: { contactId?: string }) {
  const { t } = useTranslation('safety');
  const contact = useRecord('emergencyContacts', contactId);
  return contactId && !contact ? (
    <GoneScreen title={t('form.editTitle')} />
  ) : (
    <ContactForm contact={contact} />
  );
}
