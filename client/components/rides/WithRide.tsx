import type { Ride } from '@licol/domain/rides/ride';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRide } from '../../hooks/rides/useRides';
import { loggingFailure } from '../../utils/failureLog';
import { EmptyState, Screen } from '../kit';
import { QueryState } from './QueryState';

/** Shows a screen once its ride is known, and until then why it is not. */
export function WithRide({ rideId, children }: { rideId: string; children(ride: Ride): ReactNode }) {
  const { t } = useTranslation('rides');
  const { ride, query } = useRide(rideId);
  const isGone = query.data === null;
  useEffect(() => {
    // The image cache cannot drop one ride's photos alone.
    if (isGone) Image.clearDiskCache().catch(loggingFailure('rides.clearPhotos'));
  }, [isGone]);
  if (ride) return children(ride);
  return (
    <Screen title={t('detail.title')}>
      <QueryState query={query}>
        <EmptyState icon="trail-sign-outline" title={t('detail.goneTitle')} body={t('detail.goneBody')} />
      </QueryState>
    </Screen>
  );
}
