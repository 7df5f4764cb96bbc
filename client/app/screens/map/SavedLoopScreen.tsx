import { toLatLng } from '@licol/domain/common/geo';
import type { Viewport } from '@licol/domain/map/camera';
import type { RecordOf } from '@licol/domain/records/collections';
import { compact } from 'es-toolkit/array';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GoneScreen, IconButton, Notice, OfflineBanner, Text } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapMarker, MapWithSheet } from '../../../components/map';
import { ProfileMarker } from '../../../components/map/HeightProfile';
import { LoopActions } from '../../../components/map/LoopActions';
import { NoteMarkers } from '../../../components/map/NoteMarkers';
import { RouteFacts } from '../../../components/map/RouteFacts';
import { PartLine, RouteLine } from '../../../components/map/RouteLine';
import { RouteNotes } from '../../../components/map/RouteNotes';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useLabels } from '../../../hooks/map/useLabels';
import { useProfileCursor } from '../../../hooks/map/useProfileCursor';
import { useRedraw } from '../../../hooks/map/useRedraw';
import { useRideRules } from '../../../hooks/map/useRideRules';
import { useRouteCheck } from '../../../hooks/map/useRouter';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecords';

function SavedLoop({ saved }: { saved: RecordOf<'savedLoops'> }) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const labels = useLabels();
  const { id: loopId, name, mode, loop } = saved;
  const line = loop.geometry.coordinates;
  const rules = useRideRules({ mode });
  const cursor = useProfileCursor(loop);
  const [viewport, setViewport] = useState<Viewport>();
  const { state, closed, closedM, blockedAt, wrongWay, wrongWayM } = useRouteCheck(loopId, loop, rules);
  const { run, busy } = useRedraw({ loopId, mode });
  const redraw = () => run(loop);
  const faults = compact([
    closedM > 0 && t('check.closed', { distance: format.distance(closedM) }),
    blockedAt.length > 0 && t('check.blocked', { count: blockedAt.length }),
  ]).join(' ');
  const stop = { small: true, color: 'danger', icon: 'close', label: t('check.noWayThrough') } as const;

  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas focus={{ fit: line }} insets={insets} onViewport={setViewport}>
          <RouteLine line={line} stretches={loop.stretches} marks={loop.marks} />
          {closed.map(({ from, to }) => (
            <Fragment key={from}>
              <PartLine line={line} from={from} to={to} color="danger" />
              <MapMarker {...stop} at={toLatLng(line[(from + to) >> 1]!)} />
            </Fragment>
          ))}
          {wrongWay.map(({ from, to }) => (
            <PartLine key={from} line={line} from={from} to={to} color="danger" />
          ))}
          {blockedAt.map((at, index) => (
            <MapMarker key={index} {...stop} at={at} />
          ))}
          <NoteMarkers viewport={viewport} />
          <ProfileMarker cursor={cursor} />
        </MapCanvas>
      )}
      top={<FloatingBack />}
      header={
        <SheetTitle title={name} detail={labels.loop(saved)}>
          <IconButton
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigation.navigate('SavedLoopForm', { loopId })}
          />
        </SheetTitle>
      }
      footer={<LoopActions named={saved} />}
    >
      <Notice message={faults} action={{ label: t('check.findWayRound'), onPress: redraw }} />
      <Notice tone="warning" message={state === 'unchecked' && t('check.unchecked')} />
      <RouteNotes line={line} day={rules.day} />
      <RouteFacts route={{ ...loop, wrongWayM }} cursor={cursor} />
      <Button
        small
        variant="quiet"
        icon="vector-polyline-edit"
        label={t('draw.change')}
        busy={busy}
        onPress={redraw}
      />
      <OfflineBanner />
      <Text variant="caption">
        {state === 'checked' && !faults && !wrongWayM && `${t(`check.open.${mode}`)} `}
        {t('signsPrevail')}
      </Text>
    </MapWithSheet>
  );
}

export function SavedLoopScreen({ loopId }: { loopId: string }) {
  const { t } = useTranslation('map');
  const saved = useRecord('savedLoops', loopId);
  return saved ? <SavedLoop saved={saved} /> : <GoneScreen title={t('saved.loops')} />;
}
