import { haversineM } from '@licol/domain/common/geo';
import { savedPlaceSchema } from '@licol/domain/map/savedPlace';
import type { Place } from '@licol/domain/places/place';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/map/useLabels';
import { useShowOnMap } from '../../hooks/map/useOrigin';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useRecordsWhere } from '../../hooks/useRecords';
import { IconTile } from '../kit';
import { CATEGORY_ICONS, SAVED_PLACE_ICONS } from '../map/looks';
import { Row } from '../map/Row';

/** The rider may have moved the pin to their own gate. */
const SAME_YARD_WITHIN_M = 200;

export function YardActions({ place }: { place: Place }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  const show = useShowOnMap();
  const name = useLabels().place(place).slice(0, savedPlaceSchema.shape.name.maxLength!);
  const yard = useRecordsWhere('savedPlaces', 'kind', 'yard').find(
    (each) => haversineM(each, place) < SAME_YARD_WITHIN_M,
  );
  const { lat, lng } = place;
  const showPaths = () => show(yard ? { savedPlaceId: yard.id } : { lat, lng, name }, 'paths');

  return (
    <>
      <Row
        leading={<IconTile name={CATEGORY_ICONS.paths} tone="info" />}
        title={t('place.pathsAround')}
        onPress={showPaths}
      />
      <Row
        leading={<IconTile name={SAVED_PLACE_ICONS.yard} tone={yard ? 'brand' : 'info'} />}
        title={t(yard ? 'place.isYard' : 'place.makeYard')}
        onPress={asMember(() =>
          navigation.navigate(
            'SavedPlaceForm',
            yard ? { placeId: yard.id } : { draft: { name, kind: 'yard', lat, lng } },
          ),
        )}
      />
    </>
  );
}
