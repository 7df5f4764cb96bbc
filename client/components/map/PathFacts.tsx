import type { NearbyPath } from '@licol/domain/paths/path';
import { variesByDay } from '@licol/domain/paths/timetable';
import type { Obstacle } from '@licol/domain/paths/way';
import { blocks } from '@licol/domain/routing/wayCost';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../hooks/map/useLabels';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Figure, IconTile, Notice, Text } from '../kit';
import { ACCESS_ICONS, ACCESS_LINES, MODE_ICONS, obstacleLook } from './looks';
import { MarkerDisc } from './MapMarker';
import { Row } from './Row';
import { RouteNotes } from './RouteNotes';
import { SurfaceBar } from './SurfaceBar';

function useReason({ accessReason: reason, horseAccess }: NearbyPath) {
  const { t } = useTranslation('map');
  if (reason.rule === 'horse_route') return t('why.horseRoute');
  if (reason.rule === 'default')
    return t(`why.default.${horseAccess === 'restricted' ? 'unstated' : horseAccess}`);
  const meanings: Record<string, string | undefined> = t('why.values', { returnObjects: true });
  const meaning = reason.key.endsWith(':conditional') ? t('why.conditional') : meanings[reason.value];
  return [meaning, t('why.tag', { tag: `${reason.key}=${reason.value}` })].filter(Boolean).join(' ');
}

/** `children` are what can be done with the path. */
export function PathFacts({ path, children }: { path: NearbyPath; children: ReactNode }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const labels = useLabels();
  const today = useToday();
  const { horseAccess, terrain, routes, dataDate, slope } = path;
  function effectOf(obstacle: Obstacle) {
    const isShut = blocks(obstacle, 'horse', today);
    if (variesByDay(obstacle.timetables?.horse)) return t(isShut ? 'path.shutToday' : 'path.openToday');
    return isShut && t('path.stopsHorse');
  }
  const obstacles = Object.entries(
    groupBy(path.obstacles, (obstacle) => `${obstacle.kind} ${effectOf(obstacle)}`),
  );
  return (
    <>
      <Row
        leading={<IconTile name={ACCESS_ICONS[horseAccess]} tone={ACCESS_LINES[horseAccess].color} />}
        title={t(`access.${horseAccess}`)}
        details={[useReason(path)]}
      />
      <Notice message={path.noWayThrough && t(terrain === 'dangerous' ? 'path.dangerous' : 'path.blocked')} />
      <Notice tone="warning" message={terrain === 'demanding' && t('path.demanding')} />
      <RouteNotes line={path.geometry.coordinates} day={today} />
      {children}
      <View className="flex-row flex-wrap justify-between gap-4">
        <Figure label={t('length')} value={format.distance(path.lengthM)} />
        <Figure label={t('path.distance')} value={format.distance(path.distanceM)} />
        <Figure label={t('modes.foot')} value={t(`footAccess.${path.footAccess}`)} />
      </View>
      {slope && (
        <View className="flex-row flex-wrap justify-between gap-4">
          <Figure label={t('route.climb')} value={labels.climb(slope.ascentM, slope.descentM)} />
          <Figure
            label={t('path.steepest')}
            value={t('percent', { value: Math.round(slope.steepestPercent) })}
          />
        </View>
      )}
      <SurfaceBar surfaces={path.surfaces} />
      <View className="gap-2">
        <Text variant="label">{t('path.obstacles')}</Text>
        {obstacles.length === 0 && <Text>{t('path.noObstacles')}</Text>}
        {obstacles.map(([key, alike]) => (
          <Row
            key={key}
            leading={<MarkerDisc small {...obstacleLook(alike[0]!)} />}
            title={t(`obstacles.${alike[0]!.kind}`)}
            details={[effectOf(alike[0]!)]}
            trailing={`×\u00a0${alike.length}`}
          />
        ))}
      </View>
      {routes.length > 0 && (
        <View className="gap-2">
          <Text variant="label">{t('path.routes')}</Text>
          {routes.map(({ kind, name, ref }, index) => (
            <Row
              key={index}
              leading={
                <MarkerDisc small color="brand" icon={MODE_ICONS[kind === 'horse' ? 'horse' : 'foot']} />
              }
              title={name ?? ref ?? t(`routeKinds.${kind}`)}
              details={[(name ?? ref) && t(`routeKinds.${kind}`), name && ref]}
            />
          ))}
        </View>
      )}
      <Text variant="caption">
        {path.sample
          ? t('sampleNote')
          : dataDate
            ? t('path.dated', { date: format.day(dataDate) })
            : t('path.undated')}{' '}
        {t('signsPrevail')}
      </Text>
    </>
  );
}
