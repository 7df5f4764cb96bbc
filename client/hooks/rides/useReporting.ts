import { REPORT_REASONS } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useMemberAction } from '../useMemberAction';
import { useStores } from '../useStores';

interface Content {
  rideId: string;
  commentId: string | null;
  /** Null for a ride of the catalogue. */
  authorId: string | null;
  name: string | null;
}

/** Offers to report a ride or a comment, or to block its author. */
export function useReporting(onBlocked?: () => void) {
  const { t } = useTranslation('rides');
  const { rides } = useStores();
  const { ask, confirm, done, failed } = useFeedback();

  async function block(riderId: string, name: string | null) {
    const label = t('report.block', { name });
    const question = { title: t('report.blockTitle', { name }), body: t('report.blockBody'), label };
    if (!(await confirm({ ...question, icon: 'ban', destructive: true }))) return;
    await rides.setBlocked(riderId, true);
    done(t('report.blocked', { name }));
    onBlocked?.();
  }

  async function offer({ rideId, commentId, authorId, name }: Content) {
    const reasons = REPORT_REASONS.map((answer) => ({ answer, label: t(`report.${answer}`) }));
    const blocking = { answer: 'block' as const, label: t('report.block', { name }), destructive: true };
    const reason = await ask({
      title: t(commentId ? 'report.comment' : 'report.ride'),
      icon: 'flag',
      choices: authorId ? [...reasons, blocking] : reasons,
    });
    if (reason === 'block') return block(authorId!, name);
    if (!reason) return;
    await rides.report(rideId, { commentId, reason });
    done(t('report.sent'));
  }

  return useMemberAction()((content: Content) => offer(content).catch(failed));
}
