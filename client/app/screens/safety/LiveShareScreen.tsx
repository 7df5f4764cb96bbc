import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Section, SettingsRow } from '../../../components/kit';
import { FollowersCard } from '../../../components/safety/FollowersCard';
import { LinkCard } from '../../../components/safety/LinkCard';
import { useContacts } from '../../../hooks/safety/useContacts';
import { useLiveShare } from '../../../hooks/safety/useLiveShare';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function LiveShareScreen() {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const contacts = useContacts();
  const { share, description, start, stop } = useLiveShare();

  if (!share) {
    return (
      <Screen title={t('share.title')}>
        <EmptyState
          icon="radio-outline"
          title={t('share.offTitle')}
          body={description}
          action={{ label: t('share.start'), onPress: start }}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      variant="destructive"
      icon="stop-circle"
      label={t('share.stop')}
      onPress={() => stop().then(navigation.goBack)}
    />
  );
  return (
    <Screen title={t('share.title')} footer={footer}>
      <LinkCard share={share} />
      <Section title={t('share.contacts')}>
        {contacts.length > 0 ? (
          <FollowersCard share={share} contacts={contacts} />
        ) : (
          <SettingsRow
            icon="person-add"
            label={t('contacts.add')}
            onPress={() => navigation.navigate('EmergencyContacts')}
          />
        )}
      </Section>
    </Screen>
  );
}
