import { toLatLng, type LatLng } from '@licol/domain/common/geo';
import * as drawing from '@licol/domain/map/drawing';
import { MAX_WAYPOINTS } from '@licol/domain/routing/query';
import type { Waypoint } from '@licol/domain/routing/route';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawParams } from '../../app/navigation/mapParams';
import { useRuntime } from '../useStores';
import { useRideRules } from './useRideRules';
import { useDrawnRoute } from './useRouter';

const keyOf = ({ lat, lng }: LatLng) => `${lat} ${lng}`;

export type Drawing = ReturnType<typeof useDrawing>;

/** The points of a route being drawn, their history, and the route through them. */
export function useDrawing({ points, ...plan }: DrawParams) {
  const { t } = useTranslation('map');
  const { feedback } = useRuntime();
  const { setParams } = useNavigation<NavigationProp<{ DrawRoute: DrawParams }>>();
  const [history, setHistory] = useState<Waypoint[][]>([]);
  const [selected, select] = useState<number | null>(null);
  const [goesStraight, setGoesStraight] = useState(false);
  const rules = useRideRules(plan);
  const search = useDrawnRoute({ ...rules, points });
  const { route = null, points: asked = [] } = search.data ?? {};
  const answer = search.isPlaceholderData ? undefined : search.data;
  const isClosed = drawing.isClosed(points);

  const onWay = new Map(route?.waypoints.map((point, index) => [keyOf(asked[index]!), point]));
  const handles = drawing.handlesOf(points).map((point): LatLng => onWay.get(keyOf(point)) ?? point);

  function show(next: Waypoint[], past: Waypoint[][]) {
    setParams({ points: next });
    setHistory(past);
    select(null);
  }

  function edit(next: Waypoint[], thenSelect: number | null = null) {
    if (next.length > MAX_WAYPOINTS)
      return feedback.toast({ tone: 'error', message: t('draw.tooMany', { most: MAX_WAYPOINTS }) });
    show(next, [...history, points]);
    select(thenSelect);
  }

  /** The start of a closed route is reached by its last leg. That of an open one, by none. */
  const legTo = (index: number) => (index > 0 ? index : isClosed ? points.length - 1 : null);

  function middleOfLeg(leg: number): LatLng {
    const [from, to] = [leg - 1, leg].map((each) => answer?.route?.waypoints[each]);
    if (from && to && to.index - from.index > 1)
      return toLatLng(route!.geometry.coordinates[(from.index + to.index) >> 1]!);
    const [one, other] = [from ?? points[leg - 1]!, to ?? points[leg]!];
    return { lat: (one.lat + other.lat) / 2, lng: (one.lng + other.lng) / 2 };
  }

  return {
    points,
    handles,
    rules,
    search,
    route,
    unreachable: answer?.unreachable,
    /** Set once it passes through every point. */
    wholeRoute: answer && !answer.unreachable && route?.distanceM ? route : null,
    selected,
    select,
    goesStraight,
    setGoesStraight,
    isClosed,
    legTo,
    canUndo: history.length > 0,
    undo: () => show(history.at(-1)!, history.slice(0, -1)),
    setMode: (mode: DrawParams['mode']) => setParams({ mode }),
    /** Moves the selected point, or adds one. */
    tap: (at: LatLng) =>
      edit(
        selected === null
          ? drawing.withPoint(points, { ...at, straight: goesStraight })
          : drawing.withPointAt(points, selected, at),
      ),
    remove: (index: number) => edit(drawing.withoutPoint(points, index % handles.length)),
    splitLeg: (leg: number) =>
      edit(drawing.withPoint(points, { ...middleOfLeg(leg), straight: points[leg]!.straight }, leg), leg),
    setStraight: (legs: number[], straight: boolean) =>
      edit(drawing.withStraightLegs(points, legs, straight)),
    reverse: () => edit(drawing.reversed(points)),
    close: () => edit(drawing.closed(points, goesStraight)),
  };
}
