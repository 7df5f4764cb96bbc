import { useTranslation } from 'react-i18next';
import { useLeaveSafely } from '../safety/useLeaveSafely';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useAccount } from './useAccount';

export function useSignOut() {
  const { t } = useTranslation('account');
  const { outbox, recorder } = useStores();
  const { signOut } = useAccount();
  const leaveSafely = useLeaveSafely();
  const { confirm, failed } = useFeedback();

  return async () => {
    const unsent = outbox.state.getState().jobs.length;
    const riding = recorder.state.getState().status !== 'idle';
    const warnings = [
      unsent > 0 && t('signOut.unsent', { count: unsent }),
      riding && t('signOut.riding'),
    ].filter(Boolean);
    const agreed = await confirm({
      icon: warnings.length > 0 ? 'warning' : 'log-out',
      title: t('signOut.title'),
      body: [...warnings, t('signOut.body')].join(' '),
      label: t(warnings.length > 0 ? 'signOut.anyway' : 'signOut.action'),
      destructive: warnings.length > 0,
    });
    if (agreed && (await leaveSafely())) await signOut().catch(failed);
  };
}
