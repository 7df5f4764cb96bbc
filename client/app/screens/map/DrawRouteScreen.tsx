import { toPosition } from '@licol/domain/common/geo';
import type { Viewport } from '@licol/domain/map/camera';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, IconButton, Notice, Text } from '../../../components/kit';
import { FloatingBack, MapCanvas, MapMarker, MapWithSheet } from '../../../components/map';
import { BusyBadge } from '../../../components/map/BusyBadge';
import { DrawingFault, PointActions } from '../../../components/map/DrawingPanels';
import { ProfileMarker } from '../../../components/map/HeightProfile';
import { ExportButton } from '../../../components/map/LoopActions';
import { ModeChips } from '../../../components/map/ModeChips';
import { NoteMarkers } from '../../../components/map/NoteMarkers';
import { PathsInView } from '../../../components/map/PathLines';
import { RouteFacts } from '../../../components/map/RouteFacts';
import { RouteLine } from '../../../components/map/RouteLine';
import { RouteNotes } from '../../../components/map/RouteNotes';
import { SavedPlaceMarkers } from '../../../components/map/SavedPlaceMarkers';
import { SheetTitle } from '../../../components/map/SheetTitle';
import type { MapFocus } from '../../../hooks/map/useCamera';
import { useDrawing } from '../../../hooks/map/useDrawing';
import { useLabels } from '../../../hooks/map/useLabels';
import { useProfileCursor } from '../../../hooks/map/useProfileCursor';
import { useSaveDrawing } from '../../../hooks/map/useSavedLoops';
import { useSheetLevel } from '../../../hooks/map/useSheetLevel';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useRecord } from '../../../hooks/useRecords';
import { useSettled } from '../../../hooks/useSettled';
import type { DrawParams } from '../../navigation/mapParams';

export function DrawRouteScreen(params: DrawParams) {
  const { t } = useTranslation(['map', 'common']);
  const format = useFormat();
  const labels = useLabels();
  const asMember = useMemberAction();
  const saved = useRecord('savedLoops', params.loopId);
  const drawing = useDrawing(params);
  const { points, handles, route, wholeRoute, selected, select, unreachable, rules } = drawing;
  const { mode } = rules;
  const cursor = useProfileCursor(route);
  const level = useSheetLevel();
  const [viewport, setViewport] = useState<Viewport>();
  const [focus] = useState<MapFocus>(points.length > 0 ? { fit: points.map(toPosition) } : params.around!);
  const isSlow = useSettled(drawing.search.isFetching) && drawing.search.isFetching;
  useBackButton(useIsFocused() && selected !== null, () => select(null));

  const named = wholeRoute && { name: saved?.name ?? labels.routeName(wholeRoute), mode, loop: wholeRoute };
  const save = useSaveDrawing(saved?.id, drawing.canUndo && points.length > 1);

  function toggle(index: number) {
    select(index === selected ? null : index);
    level[1]('half');
  }

  const faulty = unreachable ? unreachable.index % handles.length : null;
  const hint = t(points.length === 0 ? 'draw.tapStart' : 'draw.tapNext');
  const tool = { variant: 'floating', disabled: points.length < 2 } as const;
  return (
    <MapWithSheet
      level={level}
      page={selected === null ? 'route' : 'point'}
      map={(insets) => (
        <MapCanvas
          focus={focus}
          insets={insets}
          overlay={isSlow && <BusyBadge label={t('route.searching')} />}
          onViewport={setViewport}
          onPress={drawing.tap}
        >
          <PathsInView viewport={viewport} />
          {route && (
            <RouteLine
              bare
              line={route.geometry.coordinates}
              stretches={route.stretches}
              marks={route.marks}
            />
          )}
          <NoteMarkers isBackdrop viewport={viewport} />
          {points.length === 0 && <SavedPlaceMarkers onPress={({ lat, lng }) => drawing.tap({ lat, lng })} />}
          {handles.map((at, index) => (
            <MapMarker
              key={index}
              at={at}
              small={index !== selected}
              color={index === selected ? 'brand' : index === faulty ? 'danger' : 'ink'}
              text={String(index + 1)}
              label={t('draw.point', { number: index + 1 })}
              onPress={() => toggle(index)}
            />
          ))}
          <ProfileMarker cursor={cursor} />
        </MapCanvas>
      )}
      top={
        <View pointerEvents="box-none" className="flex-row gap-2">
          <FloatingBack />
          <View pointerEvents="none" className="flex-1" />
          <IconButton
            {...tool}
            icon="arrow-undo"
            label={t('draw.undo')}
            disabled={!drawing.canUndo}
            onPress={drawing.undo}
          />
          <IconButton {...tool} icon="swap-horizontal" label={t('draw.reverse')} onPress={drawing.reverse} />
          {!tool.disabled && !drawing.isClosed && (
            <Button small variant="gold" label={t('draw.closeShort')} onPress={drawing.close} />
          )}
        </View>
      }
      header={
        selected === null ? (
          <SheetTitle
            title={route ? format.distance(route.distanceM) : t('draw.title')}
            detail={faulty === null ? hint : t('draw.stopsShort')}
          />
        ) : (
          <SheetTitle title={t('draw.point', { number: selected + 1 })} detail={t('draw.tapToMove')}>
            <IconButton icon="close" label={t('common:close')} onPress={() => select(null)} />
          </SheetTitle>
        )
      }
      footer={
        selected === null &&
        faulty === null &&
        route && (
          <>
            <Notice message={save.error} />
            <View className="flex-row items-center gap-2">
              <Button
                small
                className="flex-1"
                label={t('draw.save')}
                disabled={!named}
                busy={save.busy}
                onPress={asMember(() => save.run(named!))}
              />
              <ExportButton named={named} />
            </View>
          </>
        )
      }
    >
      {selected === null ? (
        <>
          <DrawingFault drawing={drawing} />
          <ChipRow scroll label={t('filters.label')}>
            <Chip
              role="checkbox"
              icon="vector-line"
              label={t('draw.straight')}
              chosen={drawing.goesStraight}
              onPress={() => drawing.setGoesStraight(!drawing.goesStraight)}
            />
            <ModeChips mode={mode} onChange={drawing.setMode} />
          </ChipRow>
          {route && <RouteNotes line={route.geometry.coordinates} day={rules.day} />}
          {route && <RouteFacts route={route} cursor={cursor} />}
          <Text variant="caption">{`${t(`draw.rule.${mode}`)} ${t('signsPrevail')}`}</Text>
        </>
      ) : (
        <PointActions drawing={drawing} index={selected} />
      )}
    </MapWithSheet>
  );
}
