import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMembers, useTermsWords } from '../../hooks/sharing/useMembers';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Icon, Text } from '../kit';

/** Whose the horse is, or who else has it. Nothing for a horse that is the rider's alone. */
export function SharedWith({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const { userId } = useAccess(horseId);
  const termsWords = useTermsWords();
  const members = useMembers(horseId);
  const own = members.find((member) => member.userId === userId);
  if (members.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigate('People', { horseId })}
      className="min-h-12 flex-row items-center gap-3 rounded-2xl bg-page px-3 py-2 active:opacity-70"
    >
      <Icon name="people" color="ink" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {own
            ? t('ownedBy', { name: own.ownerName })
            : t('sharedWith', { names: members.map(({ displayName }) => displayName).join(', ') })}
        </Text>
        {own && <Text variant="caption">{t('yourRole', { terms: termsWords(own) })}</Text>}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}
