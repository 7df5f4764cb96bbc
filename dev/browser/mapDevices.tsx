import 'leaflet/dist/leaflet.css';
import './map.css';
import { toLatLng } from '@licol/domain/common/geo';
import { MAX_TILE_ZOOM, toWorld } from '@licol/domain/common/mercator';
import { centreOf, MAX_ZOOM, MIN_ZOOM, zoomOf } from '@licol/domain/map/camera';
import * as Leaflet from 'leaflet';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type {
  MapDevices,
  MapPinProps,
  MapStrokeProps,
  MapSurfaceProps,
} from '../../client/device/mapDevices';
import { StoredTiles } from './storedTiles';

const OVERLAY_Z_INDEX = 400;
/** Leaflet adds a pin's distance from the top of the map, in pixels. */
const PIN_LAYER_STEP = 1000;
const TILES = { maxNativeZoom: MAX_TILE_ZOOM, maxZoom: MAX_ZOOM };
const MapContext = createContext<Leaflet.Map | null>(null);

function useLayer(map: Leaflet.Map | null, create: () => Leaflet.Layer | false) {
  useEffect(() => {
    const layer = map && create();
    if (!layer) return;
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, create]);
}

function Surface(props: MapSurfaceProps) {
  const { tileUrl, tileFolder, online, camera, onMoved, onDrag, onPress, children } = props;
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const mount = useCallback((element: HTMLDivElement) => {
    const created = Leaflet.map(element, {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      trackResize: false,
      preferCanvas: true,
      // Leaflet drops a move asked for during this animation, and throws if the map is removed under it.
      zoomAnimation: false,
      zoomSnap: 0,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    // A screen under another has no size, and keeps the one that it had.
    const sizes = new ResizeObserver(() => element.clientWidth > 0 && setMap(created.invalidateSize()));
    sizes.observe(element);
    return () => {
      sizes.disconnect();
      // Leaflet can lose track of a redraw that it has asked for, which throws if the map is gone by then.
      requestAnimationFrame(() => created.remove());
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    const handlers: Leaflet.LeafletEventHandlerFnMap = {
      click: ({ latlng: { lat, lng } }) => onPress?.({ lat, lng }),
      dragstart: () => onDrag?.(),
      moveend() {
        const bounds = map.getBounds();
        const [first, last] = [toWorld(bounds.getNorthWest()), toWorld(bounds.getSouthEast())];
        if (last.x > first.x) onMoved({ minX: first.x, minY: first.y, maxX: last.x, maxY: last.y });
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onPress, onDrag, onMoved]);

  useEffect(() => {
    const animate = matchMedia('(prefers-reduced-motion)').matches ? false : undefined;
    map?.setView(centreOf(camera), zoomOf(camera, map.getSize().x), { animate });
  }, [map, camera]);

  useLayer(
    map,
    useCallback(() => new StoredTiles(tileFolder, { ...TILES, zIndex: 1 }), [tileFolder]),
  );
  useLayer(
    map,
    useCallback(() => online && Leaflet.tileLayer(tileUrl, { ...TILES, zIndex: 2 }), [online, tileUrl]),
  );

  return (
    <div
      ref={mount}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none' }}
    >
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}

function Stroke({ points, color, width, dash, layer }: MapStrokeProps) {
  const map = use(MapContext)!;
  const dashArray = dash?.join();
  const create = useCallback(() => {
    const pane = `strokes-${layer}`;
    if (!map.getPane(pane))
      map.createPane(pane).style.setProperty('z-index', String(OVERLAY_Z_INDEX + layer));
    const look = { color, weight: width, dashArray, lineCap: dashArray ? 'butt' : 'round' } as const;
    return Leaflet.polyline(points.map(toLatLng), { ...look, pane, interactive: false });
  }, [map, points, color, width, dashArray, layer]);
  useLayer(map, create);
  return null;
}

function Pin({ at: { lat, lng }, label, onPress, layer, children }: MapPinProps) {
  const [element] = useState(() => document.createElement('div'));
  const create = useCallback(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return Leaflet.marker({ lat, lng }, { icon, keyboard: false, zIndexOffset: layer * PIN_LAYER_STEP });
  }, [element, lat, lng, layer]);
  useLayer(use(MapContext), create);
  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onClick={(event) => {
        // As on a phone, a tap on a pin is none on the map.
        event.stopPropagation();
        onPress?.();
      }}
      style={{ position: 'absolute', display: 'flex', transform: 'translate(-50%, -50%)' }}
    >
      {children}
    </div>,
    element,
  );
}

export const browserMapDevices: MapDevices = { map: { Surface, Stroke, Pin } };
