import { nearestOnLine, toLatLng, type LatLng } from '@licol/domain/common/geo';
import { partsByWay, pointsAlong, type RoutePart } from '@licol/domain/map/alongRoute';
import type { Viewport } from '@licol/domain/map/camera';
import { lineAt } from '@licol/domain/map/linesInView';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Notice, Text } from '../../../components/kit';
import { MapCanvas, MapLine, MapMarker, MapWithSheet } from '../../../components/map';
import { BusyBadge } from '../../../components/map/BusyBadge';
import { ProfileMarker } from '../../../components/map/HeightProfile';
import { LoopActions } from '../../../components/map/LoopActions';
import { LoopChoices } from '../../../components/map/LoopChoices';
import { LoopSettings } from '../../../components/map/LoopSettings';
import { SpotActions, SteeringChips, type Spot } from '../../../components/map/LoopSteering';
import { LoopWishBar } from '../../../components/map/LoopWishBar';
import { NoLoop } from '../../../components/map/NoLoop';
import { NoteMarkers } from '../../../components/map/NoteMarkers';
import { RouteFacts } from '../../../components/map/RouteFacts';
import { PartLine, RouteLine } from '../../../components/map/RouteLine';
import { RouteNotes } from '../../../components/map/RouteNotes';
import { RouteSteps } from '../../../components/map/RouteSteps';
import { SaveLoopButton } from '../../../components/map/SaveLoopButton';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useLabels } from '../../../hooks/map/useLabels';
import { useLoopFinder } from '../../../hooks/map/useLoopFinder';
import { useProfileCursor } from '../../../hooks/map/useProfileCursor';
import { useRedraw } from '../../../hooks/map/useRedraw';
import { useSheetLevel } from '../../../hooks/map/useSheetLevel';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFormat } from '../../../hooks/useFormat';
import { dotted } from '../../../utils/dotted';
import type { LoopsParams } from '../../navigation/mapParams';

export function LoopsScreen(params: LoopsParams) {
  const { t } = useTranslation(['map', 'common']);
  const format = useFormat();
  const labels = useLabels();
  const finder = useLoopFinder(params);
  const { start, via, day, avoid, search, loops, loop, rules } = finder;
  const { mode } = rules;
  const cursor = useProfileCursor(loop);
  const redraw = useRedraw({ mode, day, avoid });
  const level = useSheetLevel();
  const [viewport, setViewport] = useState<Viewport>();
  const [opened, setOpened] = useState<(Spot & { on: typeof loop }) | 'settings' | null>(null);
  const spot = opened && opened !== 'settings' && opened.on === loop ? opened : null;
  const hasPanel = !!spot || opened === 'settings';
  const close = () => setOpened(null);
  useBackButton(useIsFocused() && hasPanel, close);

  const line = loop?.geometry.coordinates ?? [];
  const named = loop && !search.isPlaceholderData ? { name: labels.routeName(loop), mode, loop } : null;

  function open(panel: Spot | 'settings') {
    setOpened(panel === 'settings' ? panel : { ...panel, on: loop });
    level[1]('half');
  }

  function openPart(part: RoutePart) {
    const [middle = toLatLng(line[part.from]!)] = pointsAlong(line.slice(part.from), [part.lengthM / 2]);
    open({ at: { lat: middle.lat, lng: middle.lng }, part });
  }

  function onPress(at: LatLng) {
    const touched = loop && viewport && lineAt([loop, ...loops], at, viewport.zoom);
    if (!touched) return open({ at });
    if (touched !== loop) return finder.choose(loops.indexOf(touched));
    const { point, index } = nearestOnLine(at, line);
    open({ at: point, part: partsByWay(loop.stretches).findLast(({ from }) => from <= index) });
  }

  function header() {
    const part = spot?.part;
    if (hasPanel)
      return (
        <SheetTitle
          title={part ? labels.part(part) : t(spot ? 'thisArea' : 'steer.settings')}
          detail={part && dotted(part.name && t(`route.kinds.${part.kind}`), format.distance(part.lengthM))}
        >
          <IconButton icon="close" label={t('common:close')} onPress={close} />
        </SheetTitle>
      );
    if (loop && loops.length > 1) return <LoopChoices loops={loops} chosen={loop} onChoose={finder.choose} />;
    return <SheetTitle title={loop ? labels.routeName(loop) : t('loop.title')} />;
  }

  const waiting = search.isPending && viewport ? null : { centre: start, zoom: 13 };
  return (
    <MapWithSheet
      level={level}
      page={spot ? 'spot' : hasPanel ? 'settings' : 'loops'}
      map={(insets) => (
        <MapCanvas
          focus={loop ? { fit: line } : waiting}
          insets={insets}
          overlay={search.isPlaceholderData && <BusyBadge label={t('route.searching')} />}
          onViewport={setViewport}
          onPress={onPress}
        >
          <Fragment key={loops.map(({ distanceM }) => distanceM).join()}>
            {loops.map(({ geometry }, index) => (
              <MapLine key={index} points={geometry.coordinates} color="faint" width={4} />
            ))}
            {loop ? (
              <RouteLine line={line} stretches={loop.stretches} marks={loop.marks} />
            ) : (
              <MapMarker small at={start} icon="flag" label={t('loop.startPoint')} />
            )}
          </Fragment>
          {spot?.part && <PartLine line={line} {...spot.part} color="brand" />}
          <NoteMarkers viewport={viewport} />
          {via && <MapMarker small at={via} color="brand" icon="location" label={t('steer.viaPoint')} />}
          {spot && !spot.part && <MapMarker at={spot.at} icon="location" label={t('thisArea')} />}
          <ProfileMarker cursor={cursor} />
        </MapCanvas>
      )}
      top={<LoopWishBar finder={finder} />}
      controls={
        !hasPanel && (
          <View className="gap-2">
            <IconButton
              variant="floating"
              icon="options"
              label={t('steer.settings')}
              onPress={() => open('settings')}
            />
            <IconButton
              variant="gold"
              icon="shuffle"
              label={t('steer.others')}
              disabled={!named}
              onPress={finder.showOthers}
            />
          </View>
        )
      }
      header={header()}
      footer={
        loop &&
        !hasPanel && (
          <LoopActions named={named}>
            <SaveLoopButton named={named} />
          </LoopActions>
        )
      }
    >
      {spot && <SpotActions finder={finder} spot={spot} onDone={close} />}
      {opened === 'settings' && <LoopSettings finder={finder} />}
      {!hasPanel && <SteeringChips finder={finder} />}
      {!hasPanel && !loop && <NoLoop finder={finder} />}
      {!hasPanel && loop && (
        <>
          <Notice tone="info" message={search.data?.exhausted && t('steer.noOthers')} />
          <RouteNotes line={line} day={rules.day} />
          <RouteFacts route={loop} cursor={cursor} />
          <Notice tone="neutral" message={!!search.data?.missing.length && t('route.partlyOffline')} />
          <Button
            small
            variant="quiet"
            icon="shuffle"
            label={t('steer.showOthers')}
            onPress={finder.showOthers}
          />
          <Button
            small
            variant="quiet"
            icon="vector-polyline-edit"
            label={t('draw.change')}
            busy={redraw.busy}
            onPress={() => redraw.run(loop)}
          />
          <RouteSteps stretches={loop.stretches} onChoose={openPart} />
          <Text variant="caption">{`${t(`loop.note.${mode}`)} ${t('signsPrevail')}`}</Text>
        </>
      )}
      {!hasPanel && search.data && (
        <Text variant="caption">{t(loop ? 'steer.hint' : 'steer.startHint')}</Text>
      )}
    </MapWithSheet>
  );
}
