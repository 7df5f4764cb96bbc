import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ErrorState,
  IconTile,
  LoadingCards,
  Notice,
  Screen,
  Text,
} from '../../../components/kit';
import { HorseInvitation } from '../../../components/sharing/HorseInvitation';
import { useInvitation } from '../../../hooks/safety/useInvitation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMemberAction } from '../../../hooks/useMemberAction';

const TERMS = [
  ['alerts', 'warning-outline'],
  ['rides', 'radio-outline'],
  ['privacy', 'lock-closed-outline'],
] as const;

export function InvitationScreen({ token }: { token: string }) {
  const { t } = useTranslation('safety');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const { done } = useFeedback();
  const { preview, isGone, error, retry, accept } = useInvitation(token, () => {
    navigation.replace('EmergencyContacts');
    done(t('invitation.accepted'));
  });

  if (preview?.horseNames) return <HorseInvitation token={token} preview={preview} />;
  const riderName = preview?.riderName;
  if (!riderName) {
    return (
      <Screen title={t('invitation.title')}>
        {isGone && (
          <EmptyState
            icon="mail-open-outline"
            title={t('invitation.goneTitle')}
            body={t('invitation.goneBody')}
          />
        )}
        {!isGone && (error ? <ErrorState error={error} onRetry={retry} /> : <LoadingCards />)}
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice message={accept.error} />
      <Button label={t('invitation.accept')} busy={accept.busy} onPress={asMember(accept.run)} />
    </>
  );
  return (
    <Screen title={t('invitation.title')} footer={footer}>
      <View className="items-center gap-4 py-4">
        <Avatar name={riderName} size="large" />
        <Text variant="title" role="heading" className="text-center">
          {t('invitation.question', { name: riderName })}
        </Text>
      </View>
      <Card className="gap-4">
        {TERMS.map(([term, icon]) => (
          <View key={term} className="flex-row items-center gap-3">
            <IconTile name={icon} />
            <Text className="flex-1">{t(`invitation.${term}`)}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
