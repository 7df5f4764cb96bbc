import { formatPhone } from '@licol/domain/common/phone';
import type { ContactLinks, EmergencyContact } from '@licol/domain/safety/contact';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvite } from '../../hooks/safety/useInvitation';
import { Avatar, Badge, Button, Card, IconButton, Notice, Text } from '../kit';

interface Props {
  contact: EmergencyContact;
  /** Undefined until this phone has heard of them. */
  links: ContactLinks | undefined;
  onEdit(): void;
}

export function ContactCard({ contact: { id, name, phoneE164 }, links, onEdit }: Props) {
  const { t } = useTranslation('safety');
  const invite = useInvite();
  const link = links?.contacts.find(({ contactId }) => contactId === id);
  const reach = !link ? 'sms' : links?.sendsEmail ? 'automatic' : 'appOnly';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="small" />
        <View className="flex-1">
          <Text variant="value">{name}</Text>
          <Text variant="caption">{formatPhone(phoneE164)}</Text>
        </View>
        <IconButton icon="pencil" label={t('contacts.edit', { name })} onPress={onEdit} />
      </View>
      <View className="gap-2 border-t border-hairline pt-3">
        <Badge
          tone={reach === 'automatic' ? 'success' : 'warning'}
          icon={link ? 'notifications' : 'chatbubble'}
          label={t(`reach.${reach}.label`)}
        />
        <Text variant="caption">{t(`reach.${reach}.detail`, { name: link?.displayName })}</Text>
      </View>
      <Notice message={invite.error} />
      {!link && (
        <Button
          small
          variant="quiet"
          icon="paper-plane"
          label={t('contacts.invite')}
          spokenLabel={`${t('contacts.invite')}, ${name}`}
          busy={invite.busy}
          onPress={() => invite.run(id)}
        />
      )}
    </Card>
  );
}
