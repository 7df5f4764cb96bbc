import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLocate } from '../../hooks/map/useLocate';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import type { MapStage } from '../../hooks/map/useMapStage';
import { useHasOfflineArea } from '../../hooks/map/useOfflineArea';
import { useAddNote } from '../../hooks/map/usePathNotes';
import { useOpenDrawing } from '../../hooks/map/usePlanRide';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useRecords } from '../../hooks/useRecords';
import { Button, IconButton } from '../kit';

/** With less room, a button with words would cover the rider's dot. */
const NARROWEST_FOR_WORDS = 350;

/** "Near me", drawing and notes, beside the next step for this spot: save it, then keep it for when there is no signal. */
export function MapControls({
  browser: { origin, choose, category },
  stage,
}: {
  browser: MapBrowser;
  stage: MapStage;
}) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const locate = useLocate(() => choose('rider'));
  const hasPlaces = useRecords('savedPlaces').length > 0;
  const hasArea = useHasOfflineArea(origin?.savedPlace?.id);
  const save = useMemberAction()(() => navigation.navigate('SavedPlaceForm'));
  const setHome = { variant: 'gold', icon: 'home-plus', label: t('saved.setHome'), onPress: save } as const;
  const { width, fontScale } = useWindowDimensions();
  const addNote = useAddNote();
  const openDrawing = useOpenDrawing();
  function draw() {
    const { centre, zoom } = stage.inView()!;
    openDrawing(centre, zoom);
  }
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
      {category === 'paths' && origin && (
        <>
          <IconButton variant="floating" icon="vector-polyline-edit" label={t('draw.title')} onPress={draw} />
          <IconButton
            variant="floating"
            icon="map-marker-alert"
            label={t('note.add')}
            onPress={() => addNote(stage.inView()!.centre)}
          />
        </>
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
