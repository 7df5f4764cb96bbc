import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncCounts } from '../../hooks/useOutbox';
import { useOnline } from '../../hooks/useStores';
import { Notice } from './Notice';

const CAUSES = ['refused', 'stuck', 'lost'] as const;

/** Says when changes are waiting for the signal or the server, and when some need the rider. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const counts = useSyncCounts();
  const toReview = CAUSES.filter((cause) => counts[cause] > 0);
  const offline = counts.unsent > 0 ? t('unsent.waiting', { count: counts.unsent }) : t('offline');
  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={online ? counts.failing > 0 && t('unsent.failing', { count: counts.unsent }) : offline}
      />
      <Notice
        tone={counts.refused + counts.stuck > 0 ? 'danger' : 'warning'}
        message={toReview.map((cause) => t(`unsent.${cause}`, { count: counts[cause] })).join(' ')}
        action={{ label: t('unsent.review'), onPress: () => navigation.navigate('RefusedChanges') }}
      />
    </>
  );
}

/** For what cannot wait on the phone, so that the rider knows before filling anything in. */
export function NeedsSignalBanner() {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="cloud-offline" message={!useOnline() && t('needsSignal')} />;
}
