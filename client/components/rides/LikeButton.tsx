import type { Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useStores } from '../../hooks/useStores';
import { Icon, Text } from '../kit';

export function LikeButton({ ride: { id, liked, likeCount } }: { ride: Ride }) {
  const { t } = useTranslation('rides');
  const { rides } = useStores();
  const { failed } = useFeedback();
  const toggle = useMemberAction()(() =>
    rides.edit({ action: 'like', rideId: id, liked: !liked }).catch(failed),
  );
  return (
    <Pressable
      role="button"
      aria-label={`${t(liked ? 'detail.unlike' : 'detail.like')}, ${t('likes', { count: likeCount })}`}
      onPress={toggle}
      className={`min-h-14 flex-row items-center gap-1.5 rounded-[20px] border px-3.5 active:opacity-70 ${liked ? 'border-danger-tint bg-danger-tint' : 'border-line bg-hairline'}`}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} size={24} color={liked ? 'danger' : 'ink'} />
      <Text variant="value" color={liked ? 'danger' : 'ink'}>
        {likeCount}
      </Text>
    </Pressable>
  );
}
