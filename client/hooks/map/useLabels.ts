import type { Loop } from '@licol/domain/loops/loop';
import type { RoutePart } from '@licol/domain/map/alongRoute';
import { isClosed } from '@licol/domain/map/drawing';
import type { NamedLoop } from '@licol/domain/map/savedLoop';
import type { NearbyPath, Path } from '@licol/domain/paths/path';
import type { Place } from '@licol/domain/places/place';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/dotted';
import { useFormat } from '../useFormat';

const BY_SURFACE = ['track', 'path'] as const;

/** Names for what the data leaves unnamed, which claim no more than it says. */
export function useLabels() {
  const { t } = useTranslation('map');
  const format = useFormat();

  function pathKind({ kind, surface }: Path) {
    const base = BY_SURFACE.find((each) => each === kind);
    const plain = t(`kinds.${kind}`);
    return base && surface !== 'unknown'
      ? t(`withSurface.${surface}`, { kind: plain, lower: plain.toLowerCase() })
      : plain;
  }

  return {
    pathKind,
    /** 0% means none at all. */
    share: (share: number) => t('percent', { value: share && Math.max(1, Math.round(share * 100)) }),
    loop: ({ mode, loop }: NamedLoop) =>
      dotted(format.distance(loop.distanceM), format.duration(loop.durationS), t(`modes.${mode}`)),
    routeName({ distanceM, towards, waypoints }: Loop) {
      const length = format.distance(distanceM);
      const name = t(!waypoints || isClosed(waypoints) ? 'loop.name' : 'route.name', { length });
      return towards ? t('route.towards', { name, town: towards.slice(0, 40) }) : name;
    },
    part: ({ name, kind }: RoutePart) => name ?? t(`route.kinds.${kind}`),
    pace: (kmh: number) => `${format.number(kmh, 1)}\u00a0km/h`,
    climb: (upM: number, downM: number) => `+${format.number(upM)} / −${format.number(downM)}\u00a0m`,
    path: (path: NearbyPath) =>
      path.unnamed
        ? `${pathKind(path)}, ${format.distance(path.lengthM)}, ${t(`compass.${path.direction}`)}`
        : path.name,
    place: ({ name, unnamed, category, town }: Place) =>
      unnamed ? [t(`unnamed.${category}`), town].filter(Boolean).join(', ') : name,
  };
}
