import type { ImportedRide } from '@licol/domain/rides/ride';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useStores } from '../useStores';

/** More tracks than this are stages, and not variants to choose from. */
const MOST_VARIANTS = 3;

/** Picks a file, makes a ride of it and opens that. */
export function useRideImport() {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { rides, devices } = useStores();
  const { ask } = useFeedback();

  const askWhichTrack = ({ tracks, distanceM }: ImportedRide) =>
    ask({
      icon: 'git-branch',
      title: t('mine.tracksTitle', { count: tracks.length }),
      body: t('mine.tracksBody', { distance: format.distance(distanceM) }),
      cancelLabel: t('mine.keepAll'),
      choices: (tracks.length > MOST_VARIANTS ? [] : tracks).map((track, index) => ({
        answer: String(index),
        label: t('mine.keepOnly', {
          name: track.name ?? t('mine.track', { number: index + 1 }),
          distance: format.distance(track.distanceM),
        }),
      })),
    });

  return async () => {
    // Phones give these files no type that can be relied on.
    const file = await devices.pickers.document(['*/*']);
    if (!file) return;
    const whole = await rides.importFile(file);
    const track = whole.tracks.length > 1 ? await askWhichTrack(whole) : null;
    const ride = track === null ? whole : await rides.importFile(file, Number(track));
    if (ride !== whole) await rides.deleteRide(whole);
    navigation.navigate('RideDetail', { rideId: ride.id });
  };
}
