import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefusedJobs, useUnsentCount } from '../../hooks/useOutbox';
import { useOnline } from '../../hooks/useStores';
import { Notice } from './Notice';

/** Says when there is no signal, and when the server has refused a change. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const waiting = useUnsentCount();
  const refused = useRefusedJobs().jobs.length;
  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={!online && (waiting > 0 ? t('unsent.waiting', { count: waiting }) : t('offline'))}
      />
      <Notice
        message={refused > 0 && t('unsent.refused', { count: refused })}
        action={{ label: t('unsent.review'), onPress: () => navigation.navigate('RefusedChanges') }}
      />
    </>
  );
}
