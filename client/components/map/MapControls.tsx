import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLocate } from '../../hooks/map/useLocate';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useHasOfflineArea } from '../../hooks/map/useOfflineArea';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useRecords } from '../../hooks/useRecords';
import { Button, IconButton } from '../kit';

/** With less room, a button with words would cover the rider's dot. */
const NARROWEST_FOR_WORDS = 350;

/** "Near me", beside the next step for this spot: save it, then keep it for when there is no signal. */
export function MapControls({
  browser: { origin, choose, category, features },
  onLegend,
}: {
  browser: MapBrowser;
  onLegend(): void;
}) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const locate = useLocate(() => choose('rider'));
  const hasPlaces = useRecords('savedPlaces').length > 0;
  const hasArea = useHasOfflineArea(origin?.savedPlace?.id);
  const save = useMemberAction()(() => navigation.navigate('SavedPlaceForm'));
  const setHome = { variant: 'gold', icon: 'home-plus', label: t('saved.setHome'), onPress: save } as const;
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-2">
      {!hasPlaces &&
        category === 'paths' &&
        (width / fontScale < NARROWEST_FOR_WORDS ? (
          <IconButton {...setHome} />
        ) : (
          <Button small {...setHome} />
        ))}
      {hasPlaces && origin && !origin.savedPlace && (
        <IconButton
          variant="floating"
          icon="bookmark-plus-outline"
          label={t('saved.saveThis')}
          onPress={save}
        />
      )}
      {origin?.savedPlace && !hasArea && (
        <IconButton
          variant="floating"
          icon="cloud-download-outline"
          label={t('area.open')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      )}
      {features[0]?.category === 'paths' && (
        <IconButton variant="floating" icon="layers-outline" label={t('legend.title')} onPress={onLegend} />
      )}
      <IconButton
        variant="floating"
        icon="locate"
        label={t('nearMe')}
        disabled={locate.busy}
        onPress={locate.run}
      />
    </View>
  );
}
