import { useTranslation } from 'react-i18next';
import { IconTile, OfflineBanner, Screen } from '../../../components/kit';
import { NameSearch } from '../../../components/map/NameSearch';
import { Row } from '../../../components/map/Row';
import { useLocate } from '../../../hooks/map/useLocate';
import { useOrigin, useShowOnMap } from '../../../hooks/map/useOrigin';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MapSearchScreen() {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { origin } = useOrigin();
  const show = useShowOnMap();
  const locate = useLocate(() => show('rider'));

  return (
    <Screen white title={t('search.title')}>
      <OfflineBanner />
      <NameSearch
        autoFocus
        near={origin}
        onSavedPlace={({ id }) => show({ savedPlaceId: id })}
        onChoose={({ lat, lng, name, place }) =>
          place ? navigation.navigate('PlaceDetail', { place }) : show({ lat, lng, name })
        }
      >
        <Row
          leading={<IconTile name="locate" tone="info" />}
          title={t('nearMe')}
          details={[locate.busy && t('location.finding')]}
          onPress={locate.run}
        />
      </NameSearch>
    </Screen>
  );
}
