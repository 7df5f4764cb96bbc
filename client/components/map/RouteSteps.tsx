import { partsByWay, type RoutePart } from '@licol/domain/map/alongRoute';
import type { Stretch } from '@licol/domain/routing/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import { useFormat } from '../../hooks/useFormat';
import { Button, Text } from '../kit';
import { ROUTE_LINES } from './looks';
import { MarkerDisc } from './MapMarker';
import { Row } from './Row';

const SHORTEST_LISTED_M = 50;

/** A route's paths and roads in order, for a rider who would rather pick one from a list than from the map. */
export function RouteSteps({
  stretches,
  onChoose,
}: {
  stretches: Stretch[];
  onChoose(part: RoutePart): void;
}) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const labels = useLabels();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return (
      <Button small variant="quiet" icon="list" label={t('route.steps')} onPress={() => setOpen(true)} />
    );
  const parts = partsByWay(stretches).filter(({ lengthM }) => lengthM >= SHORTEST_LISTED_M);
  return (
    <View>
      <Text variant="label">{t('route.steps')}</Text>
      {parts.map((part, index) => (
        <Row
          key={part.from}
          leading={<MarkerDisc small color={ROUTE_LINES[part.kind].color} text={String(index + 1)} />}
          title={labels.part(part)}
          details={[part.name && t(`route.kinds.${part.kind}`)]}
          trailing={format.distance(part.lengthM)}
          onPress={() => onChoose(part)}
        />
      ))}
    </View>
  );
}
