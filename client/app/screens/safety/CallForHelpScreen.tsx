import { formatPhone } from '@licol/domain/common/phone';
import { useTranslation } from 'react-i18next';
import { Screen, Section, SettingsRow } from '../../../components/kit';
import { PositionCard } from '../../../components/safety/PositionCard';
import { usePhoneLink } from '../../../hooks/care/usePractitioners';
import { useContacts } from '../../../hooks/safety/useContacts';
import { useVetsToCall } from '../../../hooks/safety/useHelp';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMemberAction } from '../../../hooks/useMemberAction';

export function CallForHelpScreen() {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const phoneLink = usePhoneLink();
  const contacts = useContacts();
  const vets = useVetsToCall();
  const callRow = (id: string, name: string, phone: string, detail: string) => (
    <SettingsRow
      key={id}
      icon="call"
      tone="success"
      label={t('help.call', { name })}
      detail={detail}
      onPress={() => phoneLink('tel', phone)}
    />
  );

  return (
    <Screen title={t('help.title')}>
      <PositionCard />
      <Section title={t('contacts.title')}>
        {contacts.map(({ id, name, phoneE164 }) => callRow(id, name, phoneE164, formatPhone(phoneE164)))}
        {contacts.length === 0 && (
          <SettingsRow
            icon="person-add"
            label={t('contacts.add')}
            onPress={asMember(() => navigation.navigate('EmergencyContactForm', {}))}
          />
        )}
      </Section>
      <Section title={t('help.vets')}>
        {vets.map(({ id, name, phone, horseNames }) =>
          callRow(id, name, phone, horseNames.join(', ') || phone),
        )}
        {vets.length === 0 && (
          <SettingsRow
            icon="person-add"
            label={t('help.addVet')}
            onPress={asMember(() => navigation.navigate('PractitionerForm', { trade: 'vet' }))}
          />
        )}
      </Section>
    </Screen>
  );
}
