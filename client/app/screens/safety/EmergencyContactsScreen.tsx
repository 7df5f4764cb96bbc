import { MAX_CONTACTS } from '@licol/domain/safety/contact';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  Section,
  Text,
} from '../../../components/kit';
import { ContactCard } from '../../../components/safety/ContactCard';
import { useContactLinks, useContacts, useUnlink } from '../../../hooks/safety/useContacts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMemberAction } from '../../../hooks/useMemberAction';

export function EmergencyContactsScreen() {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const contacts = useContacts();
  const links = useContactLinks();
  const withdraw = useUnlink('withdraw');
  const add = {
    label: t('contacts.add'),
    onPress: asMember(() => navigation.navigate('EmergencyContactForm', {})),
  };
  const footer =
    contacts.length < MAX_CONTACTS ? (
      <Button {...add} icon="add" />
    ) : (
      <Text variant="caption" className="text-center">
        {t('contacts.full', { max: MAX_CONTACTS })}
      </Text>
    );

  return (
    <Screen title={t('contacts.title')} footer={contacts.length > 0 && footer}>
      <OfflineBanner />
      {contacts.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('contacts.emptyTitle')}
          body={t('contacts.emptyBody', { max: MAX_CONTACTS })}
          action={add}
        />
      ) : (
        <Text color="subtle">{t('contacts.intro')}</Text>
      )}
      {contacts.map((contact) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          links={links}
          onEdit={() => navigation.navigate('EmergencyContactForm', { contactId: contact.id })}
        />
      ))}
      {!!links?.riders.length && (
        <Section title={t('contacts.riders')}>
          <Text variant="caption">
            {t(links.sendsEmail ? 'contacts.ridersByEmail' : 'contacts.ridersInApp')}
          </Text>
          {links.riders.map((rider) => (
            <Card key={rider.contactId} className="flex-row items-center gap-3">
              <Avatar name={rider.displayName} size="small" />
              <Text variant="value" className="flex-1">
                {rider.displayName}
              </Text>
              <IconButton
                icon="unlink"
                label={`${t('withdraw.action')}, ${rider.displayName}`}
                onPress={() => withdraw(rider)}
              />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
}
