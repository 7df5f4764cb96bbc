import type { LatLng } from '@licol/domain/common/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FRANCE, type MapFocus } from '../../hooks/map/useCamera';
import { useLocate } from '../../hooks/map/useLocate';
import { Button, Field, type IconName } from '../kit';
import { MapCanvas } from './MapCanvas';
import { MapMarker } from './MapMarker';
import { NameSearch } from './NameSearch';

const ZOOM = 15;
const WIDE_ZOOM = 12;

interface Props {
  value: LatLng | null;
  onChange(value: LatLng): void;
  icon: IconName;
  error?: string;
}

export function PinField({ focus, value, onChange, icon, error }: Props & { focus: MapFocus }) {
  const { t } = useTranslation('map');
  return (
    <Field label={t('saved.pin')} hint={t('saved.pinHint')} error={error}>
      <View className="h-60 overflow-hidden rounded-3xl border border-line">
        <MapCanvas focus={focus} onPress={onChange}>
          {value && <MapMarker at={value} color="brand" icon={icon} label={t('saved.pin')} />}
        </MapCanvas>
      </View>
    </Field>
  );
}

/** Sets a point by town name, by the rider's position or by a tap on the map. */
export function PointPicker({ around, ...props }: Props & { around?: LatLng | null }) {
  const { value, onChange } = props;
  const { t } = useTranslation('map');
  const [focus, setFocus] = useState<MapFocus>(
    value ? { centre: value, zoom: ZOOM } : around ? { centre: around, zoom: WIDE_ZOOM } : FRANCE,
  );
  function goTo({ lat, lng }: LatLng) {
    onChange({ lat, lng });
    setFocus(({ visit = 0 }) => ({ centre: { lat, lng }, zoom: ZOOM, visit: visit + 1 }));
  }
  const locate = useLocate(goTo);

  return (
    <>
      <NameSearch near={value} onChoose={goTo} />
      <PinField {...props} focus={focus} />
      <Button
        small
        variant="quiet"
        icon="locate"
        label={t('saved.useMyPosition')}
        busy={locate.busy}
        onPress={locate.run}
      />
    </>
  );
}
