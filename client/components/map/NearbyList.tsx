import type { Feature } from '@licol/domain/map/nearby';
import { TRAVEL_MODES } from '@licol/domain/paths/way';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/map/useLabels';
import type { MapBrowser } from '../../hooks/map/useMapBrowser';
import { useFormat } from '../../hooks/useFormat';
import { Button, Chip, ChipRow, IconButton, IconTile, List, OfflineBanner } from '../kit';
import { HorseRouteRows } from '../places/HorseRoutes';
import { OwnPractitioners } from '../places/OwnPractitioners';
import { PlaceListFooter } from '../places/PlaceListFooter';
import { AccessSwatch } from './Legend';
import { CATEGORY_ICONS, MODE_ICONS } from './looks';
import { NearbyEmpty } from './NearbyEmpty';
import { Row } from './Row';

function FeatureRow({ feature, onPress }: { feature: Feature; onPress(): void }) {
  const { t } = useTranslation(['map', 'places']);
  const format = useFormat();
  const labels = useLabels();
  const row = { onPress, trailing: t('away', { distance: format.distance(feature.distanceM) }) };
  if (feature.category === 'paths') {
    const { unnamed, horseAccess, noWayThrough, lengthM } = feature;
    return (
      <Row
        {...row}
        leading={<AccessSwatch access={horseAccess} />}
        title={labels.path(feature)}
        details={[
          t(`access.${horseAccess}`),
          noWayThrough && horseAccess !== 'forbidden' && t('path.noWayThrough'),
          !unnamed && format.distance(lengthM),
        ]}
      />
    );
  }
  const where = feature.address ?? feature.town;
  const isEquineVet = feature.category === 'vet' && feature.equine;
  return (
    <Row
      {...row}
      leading={<IconTile name={CATEGORY_ICONS[feature.category]} tone={isEquineVet ? 'brand' : 'neutral'} />}
      title={labels.place(feature)}
      details={[
        isEquineVet && t('place.equine'),
        feature.category === 'instructor' && !feature.unnamed && t('unnamed.instructor'),
        (!feature.unnamed || where !== feature.town) && where,
        !!feature.rangeKm && t('places:travels', { km: feature.rangeKm }),
      ]}
    />
  );
}

interface Props {
  browser: MapBrowser;
  onLegend(): void;
}

function Filters({ browser: { category, filter, setFilter, equine, refine }, onLegend }: Props) {
  const { t } = useTranslation('map');
  if (category !== 'paths' && category !== 'vet') return null;
  return (
    <ChipRow scroll label={t('filters.label')}>
      {category === 'vet' ? (
        <Chip
          role="checkbox"
          icon="horse-variant"
          label={t('filters.equine')}
          chosen={equine}
          onPress={() => refine({ equine: !equine })}
        />
      ) : (
        <>
          <IconButton icon="layers-outline" label={t('legend.title')} onPress={onLegend} />
          {TRAVEL_MODES.map((mode) => (
            <Chip
              key={mode}
              role="checkbox"
              icon={MODE_ICONS[mode]}
              label={t(`modes.${mode}`)}
              chosen={filter.mode === mode}
              onPress={() => setFilter({ ...filter, mode: filter.mode === mode ? undefined : mode })}
            />
          ))}
          <Chip
            role="checkbox"
            label={t('filters.unpaved')}
            chosen={filter.unpaved}
            onPress={() => setFilter({ ...filter, unpaved: !filter.unpaved })}
          />
        </>
      )}
    </ChipRow>
  );
}

export function NearbyList({ browser, onLegend, onOpen }: Props & { onOpen(feature: Feature): void }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { features, widerRadius, category, origin, answer } = browser;
  return (
    <List
      items={features}
      keyOf={({ sourceId }) => sourceId}
      renderItem={(feature) => <FeatureRow feature={feature} onPress={() => onOpen(feature)} />}
      header={
        <>
          <OfflineBanner />
          {browser.origin && browser.answer?.covered !== false && (
            <Filters browser={browser} onLegend={onLegend} />
          )}
          {category === 'paths' && origin && browser.filter.mode !== 'foot' && (
            <HorseRouteRows lat={origin.lat} lng={origin.lng} radius={browser.radius} />
          )}
        </>
      }
      empty={
        <>
          {answer && <OwnPractitioners category={category} />}
          <NearbyEmpty browser={browser} />
        </>
      }
      footer={
        <>
          {features.length > 0 && !!widerRadius && (
            <Button
              variant="quiet"
              small
              label={t('widen', { radius: format.distance(widerRadius) })}
              onPress={() => browser.refine({ radius: widerRadius })}
            />
          )}
          {category !== 'paths' && answer && (
            <PlaceListFooter
              category={category}
              isOfferedAbove={features.length === 0 && !browser.fromPhone}
            />
          )}
        </>
      }
    />
  );
}
