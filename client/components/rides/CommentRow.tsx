import { type Ride, type RideComment } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommentMenu } from '../../hooks/rides/useCommentActions';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, IconButton, Text } from '../kit';

export function CommentRow({ ride, comment }: { ride: Ride; comment: RideComment }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const offerActions = useCommentMenu(ride, comment);
  const { authorName: name } = comment;

  if (comment.deleted) {
    return (
      <Text variant="caption" className="py-2 italic">
        {t('comments.removed')}
      </Text>
    );
  }
  return (
    <View className="gap-2 rounded-3xl border border-hairline bg-page p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="small" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption">{format.date(comment.createdAt)}</Text>
        </View>
        <IconButton icon="ellipsis-horizontal" label={t('comments.by', { name })} onPress={offerActions} />
      </View>
      <Text className="px-1">{comment.body}</Text>
    </View>
  );
}
