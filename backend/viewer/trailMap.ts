import { toLatLng, type LatLng, type Position } from '@licol/domain/common/geo';
import { MAX_TILE_ZOOM } from '@licol/domain/common/mercator';
import { circleMarker, control, map as createMap, polyline, tileLayer, type CircleMarker } from 'leaflet';
import { texts } from './page';

const RIDING_ZOOM = 15;

interface Scene {
  trail: LatLng[];
  rider: LatLng | null;
  fall: LatLng | null;
  planned: Position[][];
}

/** Returns the function that draws. The map keeps the rider in its middle until the viewer drags it. */
export function createTrailMap(container: HTMLElement) {
  const map = createMap(container, { zoomControl: false, center: [46.6, 2.4], zoom: 5 });
  const tiles = tileLayer('tiles/{z}/{x}/{y}.png', { maxZoom: MAX_TILE_ZOOM, attribution: texts.credit });
  map.attributionControl.setPrefix(false);
  control.zoom({ position: 'topright', zoomInTitle: texts.zoomIn, zoomOutTitle: texts.zoomOut }).addTo(map);
  const plannedLine = polyline([], { className: 'planned', interactive: false }).addTo(map);
  const lines = ['casing', 'trail'].map((className) =>
    polyline([], { className, interactive: false }).addTo(map),
  );
  const fallMarker = circleMarker([0, 0], { className: 'fall-marker', radius: 22, interactive: false });
  const riderMarker = circleMarker([0, 0], { className: 'rider-marker', radius: 10, interactive: false });
  let isFollowing = true;
  map.on('dragstart', () => (isFollowing = false));

  const place = (marker: CircleMarker, at: LatLng | null) =>
    at ? marker.setLatLng(at).addTo(map).bringToFront() : marker.remove();

  return ({ trail, rider, fall, planned }: Scene) => {
    map.invalidateSize();
    const hadRoute = plannedLine.getBounds().isValid();
    const routeBounds = plannedLine.setLatLngs(planned.map((line) => line.map(toLatLng))).getBounds();
    if (!hadRoute && routeBounds.isValid()) {
      // A late rider may be anywhere along it.
      isFollowing = false;
      map.fitBounds(rider ? routeBounds.extend(rider) : routeBounds, {
        padding: [32, 48],
        maxZoom: RIDING_ZOOM,
        animate: false,
      });
    } else if (rider && !map.hasLayer(riderMarker)) map.setView(rider, RIDING_ZOOM, { animate: false });
    else if (rider && isFollowing) map.panTo(rider);
    tiles.addTo(map);
    for (const line of lines) line.setLatLngs(trail);
    place(fallMarker, fall);
    place(riderMarker, rider);
  };
}
