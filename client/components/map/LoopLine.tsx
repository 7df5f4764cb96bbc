import { toLatLng } from '@licol/domain/common/geo';
import type { Loop } from '@licol/domain/loops/loop';
import { useTranslation } from 'react-i18next';
import { MapLine } from './MapLine';
import { MapMarker } from './MapMarker';

export function LoopLine({ loop: { geometry } }: { loop: Loop }) {
  const { t } = useTranslation('map');
  return (
    <>
      <MapLine points={geometry.coordinates} casing="white" layer={1} />
      <MapMarker at={toLatLng(geometry.coordinates[0]!)} icon="flag" label={t('loop.startPoint')} />
    </>
  );
}
