import type { Ride } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReporting } from '../../hooks/rides/useReporting';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { IconButton, Notice } from '../kit';
import { FloatingBack } from '../map';

export function RideTopBar({ ride, isOwn }: { ride: Ride; isOwn: boolean }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { rides } = useStores();
  const exportGpx = useAction(() => rides.exportGpx(ride));
  const report = useReporting(navigation.goBack);
  const { id: rideId, ownerId: authorId, ownerName: name } = ride;
  return (
    <>
      <View pointerEvents="box-none" className="flex-row justify-between">
        <FloatingBack />
        <View className="flex-row gap-2">
          {ride.outline.length > 0 && (
            <IconButton
              icon="share-outline"
              variant="floating"
              label={t('detail.export')}
              disabled={exportGpx.busy}
              onPress={exportGpx.run}
            />
          )}
          <IconButton
            icon={isOwn ? 'pencil' : 'flag-outline'}
            variant="floating"
            label={t(isOwn ? 'form.editTitle' : 'report.ride')}
            onPress={() =>
              isOwn
                ? navigation.navigate('EditRide', { rideId })
                : report({ rideId, commentId: null, authorId, name })
            }
          />
        </View>
      </View>
      <Notice message={exportGpx.error} />
    </>
  );
}
