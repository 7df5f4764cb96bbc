import { creditIn } from '@licol/domain/places/credit';
import { startCase } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorState,
  LoadingCards,
  OfflineBanner,
  Screen,
  Section,
  SettingsRow,
  Text,
} from '../../../components/kit';
import { useMapData } from '../../../hooks/map/useMapLookup';
import { useShowOnMap } from '../../../hooks/map/useOrigin';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenLink } from '../../../hooks/useOpenLink';

const FILE_ENDING = /(-latest)?\.osm.*$/;
const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

export function DataCreditsScreen() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const openLink = useOpenLink();
  const show = useShowOnMap();
  const { data, error, refetch } = useMapData();

  return (
    <Screen title={t('credits.title')}>
      <OfflineBanner />
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingCards />)}
      {data && (
        <>
          <Section title={t('credits.regions')}>
            {data.regions.length === 0 && <Text color="subtle">{t('credits.noRegions')}</Text>}
            {data.regions.map(({ name, bounds: { west, south, east, north }, dataDate, sample }) => (
              <SettingsRow
                key={name}
                icon="map"
                label={startCase(name.replace(FILE_ENDING, ''))}
                detail={sample ? t('sample') : dataDate ? format.day(dataDate) : undefined}
                onPress={() => show({ lat: (south + north) / 2, lng: (west + east) / 2, name: null })}
              />
            ))}
          </Section>
          <Section title={t('credits.sources')}>
            {data.credits.map(({ credit, licence, files }) => (
              <Card key={`${credit} ${licence}`} className="gap-1">
                <Text variant="strong" color="ink">
                  {creditIn(credit, format.language)}
                </Text>
                <Text>
                  {licence
                    ? t('credits.licence', { licence: creditIn(licence, format.language) })
                    : t('credits.noLicence')}
                </Text>
                {files.length > 0 && <Text variant="caption">{files.join(', ')}</Text>}
              </Card>
            ))}
          </Section>
        </>
      )}
      <Text color="subtle">{t('credits.osm')}</Text>
      <Button
        variant="quiet"
        small
        icon="open-outline"
        label={t('credits.osmLink')}
        onPress={() => openLink(OSM_COPYRIGHT)}
      />
    </Screen>
  );
}
