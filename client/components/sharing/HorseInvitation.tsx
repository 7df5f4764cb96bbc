import type { InvitationPreview } from '@licol/domain/sharing/invitation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcceptHorses } from '../../hooks/sharing/useInvitations';
import { useTermsWords } from '../../hooks/sharing/useMembers';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAccountId } from '../../hooks/useStores';
import { FactList } from '../history/FactList';
import { Avatar, Button, Notice, Screen, Text } from '../kit';

/** An invitation to share some horses, or to take one over. */
export function HorseInvitation({ token, preview }: { token: string; preview: InvitationPreview }) {
  const { t } = useTranslation('sharing');
  const accountId = useAccountId();
  const asMember = useMemberAction();
  const termsWords = useTermsWords();
  const accept = useAcceptHorses(token);
  const { riderName: name, horseNames = [], role = 'viewer', lastDay } = preview;
  const footer = (
    <>
      <Notice message={accept.error} />
      <Button
        label={t(accountId ? 'accept.action' : 'accept.signInFirst')}
        busy={accept.busy}
        onPress={asMember(accept.run)}
      />
    </>
  );
  return (
    <Screen title={t('accept.title')} footer={footer}>
      <View className="items-center gap-4 py-4">
        <Avatar name={horseNames[0] ?? name} size="large" />
        <Text variant="title" role="heading" className="text-center">
          {t(role === 'owner' ? 'accept.handOver' : 'accept.share', { name, horses: horseNames.join(', ') })}
        </Text>
      </View>
      <FactList
        facts={[
          { icon: 'key-outline', title: termsWords({ role, lastDay }), body: t(`accept.roles.${role}`) },
          {
            icon: 'lock-closed-outline',
            title: t('accept.privacyTitle'),
            body: t(role === 'owner' ? 'accept.buyerPrivacy' : 'accept.privacy'),
          },
        ]}
      />
    </Screen>
  );
}
