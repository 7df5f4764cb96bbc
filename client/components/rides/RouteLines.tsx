import { toLatLng, type Position } from '@licol/domain/common/geo';
import { useTranslation } from 'react-i18next';
import { MapLine, MapMarker } from '../map';

/** A route on a map, with its two ends. */
export function RouteLines({ lines }: { lines: Position[][] }) {
  const { t } = useTranslation('rides');
  if (lines.length === 0) return null;
  return (
    <>
      {lines.map((line, index) => (
        <MapLine key={index} points={line} casing="white" layer={2} />
      ))}
      <MapMarker small at={toLatLng(lines.at(-1)!.at(-1)!)} icon="flag-checkered" label={t('detail.end')} />
      <MapMarker small at={toLatLng(lines[0]![0]!)} icon="play" color="success" label={t('detail.start')} />
    </>
  );
}
