import { commentSchema, mayDeleteComment, type Ride, type RideComment } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../useAppForm';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useReporting } from './useReporting';

export function useCommentForm(rideId: string) {
  const { rides } = useStores();
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { body: '' },
    async onSubmit({ body }) {
      await rides.comment(rideId, body);
      form.reset();
    },
  });
  return form;
}

/** Offers to report a comment, and to delete it if the rider may. */
export function useCommentMenu(ride: Ride, comment: RideComment) {
  const { t } = useTranslation('rides');
  const { accountId, rides } = useStores();
  const { ask, failed } = useFeedback();
  const report = useReporting();
  const { id: commentId, authorId, authorName: name } = comment;

  return async () => {
    const remove = { answer: 'delete', label: t('comments.delete'), destructive: true };
    const choices =
      authorId === accountId ? [remove] : [{ answer: 'report', label: t('report.comment') }, remove];
    const answer = mayDeleteComment(accountId, comment, ride)
      ? await ask({ title: t('comments.by', { name }), icon: 'chatbubble', choices })
      : 'report';
    if (answer === 'report') report({ rideId: ride.id, commentId, authorId, name });
    if (answer === 'delete')
      await rides.edit({ action: 'deleteComment', rideId: ride.id, commentId }).catch(failed);
  };
}
