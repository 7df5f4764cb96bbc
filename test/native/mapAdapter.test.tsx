import { boxOf } from '@licol/domain/map/camera';
import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { mapDevices } from '../../client/device/phone/mapDevices';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: true } } }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', join: (...parts) => parts.join('/') },
}));

const isAndroid = Platform.OS === 'android';
const { Surface, Stroke } = mapDevices.map;
const propsOf = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props);
const closeTo = (figures) =>
  Object.fromEntries(Object.entries(figures).map(([key, value]: any) => [key, expect.closeTo(value, 8)]));

const CAMERA = boxOf([
  [1.8, 47.5],
  [1.9, 47.7],
]);
const REGION = { latitude: 47.6, longitude: 1.85, latitudeDelta: 0.2, longitudeDelta: 0.1 };

function renderSurface() {
  const calls = { animateToRegion: jest.fn(), onMoved: jest.fn(), onPress: jest.fn() };
  const surface = (camera) => (
    <Surface
      tileUrl="http://localhost/tiles/{z}/{x}/{y}.png"
      tileFolder="guest/tiles"
      online
      camera={camera}
      {...calls}
    >
      <Stroke
        points={[
          [1.8, 47.5],
          [1.9, 47.6],
        ]}
        color="blue"
        width={3}
        dash={[8, 4]}
        layer={0}
      />
    </Surface>
  );
  render(surface(boxOf([[0, 0]])), { createNodeMock: () => calls });
  screen.rerender(surface(CAMERA));
  return calls;
}

test('our tiles replace the vendor’s map, and the library never writes to the tile folder', () => {
  renderSurface();
  const [stored, served] = propsOf('UrlTile');
  expect(propsOf('MapView')[0].mapType).toBe(isAndroid ? 'none' : 'standard');
  expect(stored).toMatchObject({
    tileCachePath: 'file:///documents/guest/tiles',
    offlineMode: true,
    shouldReplaceMapContent: true,
  });
  expect(served).toMatchObject({ tileSize: 512, maximumNativeZ: 17, offlineMode: false });
  expect(served.tileCachePath).toBeUndefined();
  expect(stored.zIndex).toBeLessThan(served.zIndex);
  expect(served.zIndex).toBeLessThan(propsOf('Polyline')[0].zIndex);
});

test('the camera waits for the map, and moves and taps come back in our terms', () => {
  const { animateToRegion, onMoved, onPress } = renderSurface();
  const [map] = propsOf('MapView');
  expect(animateToRegion).not.toHaveBeenCalled();
  act(() => map.onMapReady());
  expect(animateToRegion).toHaveBeenCalledWith(closeTo(REGION), expect.any(Number));

  map.onRegionChangeComplete(REGION, { isGesture: false });
  expect(onMoved).toHaveBeenCalledWith(closeTo(CAMERA));
  map.onPress({ nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 1 } } });
  map.onPress({ nativeEvent: { coordinate: { latitude: 47.6, longitude: 1.85 } } });
  expect(onPress.mock.calls).toEqual([[{ lat: 47.6, lng: 1.85 }]]);
});

test('a map that Android has built anew goes where it was last sent or dragged', () => {
  const { animateToRegion } = renderSurface();
  const map = () => propsOf('MapView')[0];
  const elsewhere = { ...REGION, latitude: 45 };
  act(() => map().onMapReady());
  for (const [isGesture, expected] of [
    [false, REGION],
    [true, elsewhere],
  ]) {
    animateToRegion.mockClear();
    map().onRegionChangeComplete(elsewhere, { isGesture });
    act(() => map().onMapReady());
    expect(animateToRegion).toHaveBeenCalledWith(closeTo(expected), expect.any(Number));
  }
});

test('a map that Android has built anew draws a line as it is now, not as it first was', () => {
  const lineTo = (lng: number) => (
    <Surface tileUrl="" tileFolder="" online camera={CAMERA} onMoved={jest.fn()}>
      <Stroke
        points={[
          [0, 0],
          [lng, 0],
        ]}
        color="blue"
        width={3}
        layer={0}
      />
    </Surface>
  );
  // Like MapPolyline.java, a line keeps the options that it was first added with.
  const firstOptions = new Map();
  function attachMap() {
    act(() => propsOf('MapView')[0].onMapReady());
    const line = screen.UNSAFE_getByType('Polyline' as any);
    if (!firstOptions.has(line)) firstOptions.set(line, line.props);
    return firstOptions.get(line).coordinates[1].longitude;
  }
  render(lineTo(1));
  expect(attachMap()).toBe(1);
  screen.rerender(lineTo(2));
  expect(attachMap()).toBe(2);
});

test('a dash has the same length on both systems, and is not turned into dots', () => {
  renderSurface();
  const scale = isAndroid ? PixelRatio.get() : 1;
  expect(propsOf('Polyline')[0]).toMatchObject({
    coordinates: [
      { latitude: 47.5, longitude: 1.8 },
      { latitude: 47.6, longitude: 1.9 },
    ],
    lineDashPattern: [8 * scale, 4 * scale],
    lineCap: 'butt',
  });
});

test('only Android, in a build with no Google key, goes without a map', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: false } } }));
  expect(require('../../client/device/phone/mapDevices').mapDevices.map === null).toBe(isAndroid);
});
