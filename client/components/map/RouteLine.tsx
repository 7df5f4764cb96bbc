import { compassPointOf, haversineM, lineLengthM, toLatLng, type Position } from '@licol/domain/common/geo';
import { partsByKind, pointsAlong } from '@licol/domain/map/alongRoute';
import type { RouteDetails } from '@licol/domain/routing/route';
import { uniqBy } from 'es-toolkit/array';
import { Fragment, memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Color } from '../../constants/tokens';
import { ARROW_ICONS, MARK_LOOKS, ROUTE_LINES } from './looks';
import { MapLine } from './MapLine';
import { MapMarker } from './MapMarker';

/** Not half and half, where the two arrows of a ride out and back would cover each other. */
const ARROWS_AT = [0.15, 0.6];
const SAME_PLACE_M = 30;

interface Props extends Partial<Pick<RouteDetails, 'stretches' | 'marks'>> {
  line: Position[];
  /** Leaves its ends unmarked. */
  bare?: boolean;
}

/** A planned route: paths, roads and straight legs told apart, with its direction, gates, fords and crossings. */
export const RouteLine = memo(function RouteLine({ line, stretches, marks = [], bare }: Props) {
  const { t } = useTranslation('map');
  const parts = stretches ? partsByKind(stretches) : [{ from: 0, to: line.length, kind: 'path' as const }];
  const [start, end] = [toLatLng(line[0]!), toLatLng(line.at(-1)!)];
  const lengthM = lineLengthM(line);
  const arrows = pointsAlong(
    line,
    ARROWS_AT.map((share) => share * lengthM),
  );
  return (
    // iOS draws the line mounted last on top, so a new route mounts all of its own.
    <Fragment key={lengthM}>
      <MapLine points={line} color="white" width={9} layer={1} />
      {parts.map(({ from, to, kind }) => {
        const { middle, ...look } = ROUTE_LINES[kind];
        const points = line.slice(from, to + 1);
        return (
          <Fragment key={from}>
            <MapLine points={points} {...look} layer={2} />
            {middle && <MapLine points={points} {...middle} layer={3} />}
          </Fragment>
        );
      })}
      {arrows.map((at, index) => {
        const towards = compassPointOf(toLatLng(line[at.index]!), toLatLng(line[at.index + 1]!));
        const label = t('route.heading', { direction: t(`compass.${towards}`) });
        return <MapMarker key={index} tiny at={at} color="info" icon={ARROW_ICONS[towards]} label={label} />;
      })}
      {uniqBy(marks, ({ lat, lng }) => `${lat} ${lng}`).map((mark, index) => (
        <MapMarker
          key={index}
          tiny
          at={mark}
          {...MARK_LOOKS[mark.kind]}
          label={t(`route.marks.${mark.kind}`)}
        />
      ))}
      {!bare && haversineM(start, end) > SAME_PLACE_M && (
        <MapMarker small at={end} icon="flag-checkered" label={t('route.endPoint')} />
      )}
      {!bare && <MapMarker small at={start} icon="flag" label={t('loop.startPoint')} />}
    </Fragment>
  );
});

/** Picks out one part of a route. */
export function PartLine({
  line,
  from,
  to,
  color,
}: {
  line: Position[];
  from: number;
  to: number;
  color: Color;
}) {
  const points = useMemo(() => line.slice(from, to + 1), [line, from, to]);
  return <MapLine points={points} color={color} casing="ink" width={7} layer={4} />;
}
