import type { LatLng } from '@licol/domain/common/geo';
import { lineAt } from '@licol/domain/map/linesInView';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/kit';
import { MapCanvas, MapLine, MapMarker, MapWithSheet } from '../../../components/map';
import { LoopActions } from '../../../components/map/LoopActions';
import { LoopChoices } from '../../../components/map/LoopChoices';
import { LoopFacts } from '../../../components/map/LoopFacts';
import { LoopLine } from '../../../components/map/LoopLine';
import { LoopWishBar } from '../../../components/map/LoopWishBar';
import { NoLoop } from '../../../components/map/NoLoop';
import { SaveLoopButton } from '../../../components/map/SaveLoopButton';
import { SheetTitle } from '../../../components/map/SheetTitle';
import { useLoops } from '../../../hooks/map/useLoops';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import type { LoopsParams } from '../../navigation/mapParams';

export function LoopsScreen({ start, wish, chosen = 0 }: LoopsParams) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { setParams } = useNavigation<NavigationProp<{ Loops: LoopsParams }>>();
  const { done } = useFeedback();
  const [zoom, setZoom] = useState(0);
  const search = useLoops({ lat: start.lat, lng: start.lng, distance: wish.distance, mode: wish.mode });
  const loops = search.data?.items ?? [];
  const loop = loops[chosen] ?? loops[0];
  const length = format.distance(loop?.distanceM ?? wish.distance);
  const name = start.name
    ? t('loop.nameFrom', { length, start: start.name.slice(0, 50) })
    : t('loop.name', { length });

  function onPress(at: LatLng) {
    const touched = lineAt(loops, at, zoom);
    if (touched) return setParams({ chosen: loops.indexOf(touched) });
    setParams({ start: { ...at, name: null }, chosen: 0 });
    done(t('loop.startMoved'), async () => setParams({ start, chosen }));
  }

  const waiting = search.isPending && zoom > 0 ? null : { centre: start, zoom: 13 };
  return (
    <MapWithSheet
      map={(insets) => (
        <MapCanvas
          focus={loop ? { fit: loop.geometry.coordinates } : waiting}
          insets={insets}
          onViewport={(viewport) => setZoom(viewport.zoom)}
          onPress={onPress}
        >
          <Fragment key={search.dataUpdatedAt}>
            {loops.map(({ geometry }, index) => (
              <MapLine key={index} points={geometry.coordinates} color="faint" width={4} />
            ))}
            {loop ? (
              <LoopLine key={`chosen ${chosen}`} loop={loop} />
            ) : (
              <MapMarker at={start} icon="flag" label={t('loop.startPoint')} />
            )}
          </Fragment>
        </MapCanvas>
      )}
      top={<LoopWishBar wish={wish} onChange={(next) => setParams({ wish: next, chosen: 0 })} />}
      header={
        loop && loops.length > 1 ? (
          <LoopChoices loops={loops} chosen={loop} onChoose={(index) => setParams({ chosen: index })} />
        ) : (
          <SheetTitle title={loop ? t('loop.name', { length }) : t('loop.title')} />
        )
      }
      footer={
        loop && (
          <LoopActions name={name} loop={loop}>
            <SaveLoopButton name={name} mode={wish.mode} loop={loop} />
          </LoopActions>
        )
      }
    >
      {loop ? (
        <LoopFacts loop={loop} mode={wish.mode} />
      ) : (
        <NoLoop
          search={search}
          distance={wish.distance}
          onDistance={(distance) => setParams({ wish: { ...wish, distance } })}
        />
      )}
      {search.data && <Text variant="caption">{t('loop.moveStart')}</Text>}
    </MapWithSheet>
  );
}
