import { creditIn } from '@licol/domain/places/credit';
import type { RideSummary } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/dotted';
import { useFormat } from '../useFormat';
import { useRecord } from '../useRecords';
import { useAccountId } from '../useStores';

export function useRideWords(ride: RideSummary) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const accountId = useAccountId();
  const horse = useRecord('horses', ride.horseId);
  const isOwn = !!accountId && ride.ownerId === accountId;
  const duration = format.duration(ride.durationS);
  const who = isOwn ? horse?.name : ride.ownerName;
  return {
    isOwn,
    isPartlyHidden: !!ride.ownerId && !isOwn,
    distance: format.distance(ride.distanceM),
    duration: ride.durationEstimated ? t('figures.about', { duration }) : duration,
    byline: ride.credit ? creditIn(ride.credit, format.language) : dotted(who, format.date(ride.startedAt)),
  };
}
