import { mayDeleteComment, type Ride, type RideComment } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReporting } from '../../hooks/rides/useReporting';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { Avatar, IconButton, Text } from '../kit';

export function CommentRow({ ride, comment }: { ride: Ride; comment: RideComment }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const { accountId, rides } = useStores();
  const { ask, failed } = useFeedback();
  const report = useReporting();
  const { id: commentId, authorId, authorName: name } = comment;

  async function offerActions() {
    const remove = { answer: 'delete', label: t('comments.delete'), destructive: true };
    const choices =
      authorId === accountId ? [remove] : [{ answer: 'report', label: t('report.comment') }, remove];
    const answer = mayDeleteComment(accountId, comment, ride)
      ? await ask({ title: t('comments.by', { name }), icon: 'chatbubble', choices })
      : 'report';
    if (answer === 'report') report({ rideId: ride.id, commentId, authorId, name });
    if (answer === 'delete')
      await rides.edit({ action: 'deleteComment', rideId: ride.id, commentId }).catch(failed);
  }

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
