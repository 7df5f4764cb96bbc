import type { RideSummary } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useIsNotYetPrivate, useIsUnsent } from '../../hooks/rides/useRides';
import { Badge } from '../kit';

const ACTIVITY_ICONS = {
  horse: 'horseshoe',
  walking: 'walk',
  cycling: 'bicycle',
  unstated: 'trail-sign',
} as const;
export const VISIBILITY_ICONS = { private: 'lock-closed', public: 'earth' } as const;

/** Who can see one of the rider's own rides, or what another was made for. */
export function RideBadge({ ride, isOwn }: { ride: RideSummary; isOwn: boolean }) {
  const { t } = useTranslation('rides');
  const { id, activity, visibility } = ride;
  const isNotYetPrivate = useIsNotYetPrivate(id) && visibility === 'private';
  if (useIsUnsent(id)) return <Badge tone="warning" icon="cloud-upload" label={t('unsent')} />;
  if (isNotYetPrivate) return <Badge tone="warning" icon="earth" label={t('notYetPrivate')} />;
  if (isOwn) {
    const tone = visibility === 'public' ? 'info' : 'neutral';
    return <Badge tone={tone} icon={VISIBILITY_ICONS[visibility]} label={t(`visibility.${visibility}`)} />;
  }
  const tone = activity === 'horse' ? 'success' : 'neutral';
  return <Badge tone={tone} icon={ACTIVITY_ICONS[activity]} label={t(`activity.${activity}`)} />;
}
