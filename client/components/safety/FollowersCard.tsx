import type { EmergencyContact } from '@licol/domain/safety/contact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkSending } from '../../hooks/safety/useLiveShare';
import type { Share } from '../../stores/safety/liveShare';
import { Button, Card, MultiChoiceChips, Text } from '../kit';
import { ContactStatusRow } from './ContactStatusRow';

export function FollowersCard({ share, contacts }: { share: Share; contacts: EmergencyContact[] }) {
  const { t } = useTranslation('safety');
  const { statuses, toContacts } = useLinkSending(share);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const picked = contacts.filter(({ id }) => pickedIds.includes(id));

  return (
    <Card className="gap-3">
      <Text variant="caption">{t('share.pickHint')}</Text>
      <MultiChoiceChips
        label={t('share.contacts')}
        options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
        value={pickedIds}
        onChange={setPickedIds}
      />
      <Button
        small
        icon="paper-plane"
        label={t('share.send')}
        disabled={picked.length === 0}
        busy={toContacts.busy}
        onPress={() => toContacts.run(picked).then(() => setPickedIds([]))}
      />
      {contacts.map(
        ({ id, name }) => statuses[id] && <ContactStatusRow key={id} name={name} status={statuses[id]} />,
      )}
    </Card>
  );
}
