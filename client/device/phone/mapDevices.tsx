import { fromWorld, MAX_TILE_ZOOM, TILE_PIXELS, type WorldBox } from '@licol/domain/common/mercator';
import { boxOf, MAX_ZOOM, MIN_ZOOM } from '@licol/domain/map/camera';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile, type Region } from 'react-native-maps';
import type { MapDevices, MapPinProps, MapStrokeProps, MapSurfaceProps } from '../mapDevices';

const isAndroid = Platform.OS === 'android';
const MOVE_MS = 350;
const PIN_DRAWN_WITHIN_MS = 500;

/** How often Android has built the map anew. It then draws each line as it first was, unless the line is new too. */
const Rebuilds = createContext(0);

function toRegion({ minX, minY, maxX, maxY }: WorldBox): Region {
  const { lat: north, lng: west } = fromWorld({ x: minX, y: minY });
  const { lat: south, lng: east } = fromWorld({ x: maxX, y: maxY });
  return {
    latitude: (north + south) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

const toBox = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) =>
  boxOf([
    [longitude - longitudeDelta / 2, latitude - latitudeDelta / 2],
    [longitude + longitudeDelta / 2, latitude + latitudeDelta / 2],
  ]);

function Surface(props: MapSurfaceProps) {
  const { tileUrl, tileFolder, online, camera, onMoved, onDrag, onPress, children } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [rebuilds, setRebuilds] = useState(0);
  const [firstCamera] = useState(camera);
  const wanted = useRef(toRegion(camera));
  useEffect(() => {
    wanted.current = toRegion(camera);
    if (ready && camera !== firstCamera) map.current?.animateToRegion(wanted.current, MOVE_MS);
  }, [ready, camera, firstCamera]);

  function onMapReady() {
    // Android builds the map anew when its screen comes back, and loses a move ordered while it was covered.
    if (!ready) return setReady(true);
    map.current?.animateToRegion(wanted.current, MOVE_MS);
    setRebuilds((count) => count + 1);
  }

  const tiles = { urlTemplate: tileUrl, tileSize: TILE_PIXELS, maximumNativeZ: MAX_TILE_ZOOM };
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(firstCamera)}
      mapType={isAndroid ? 'none' : 'standard'}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={onMapReady}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) wanted.current = region;
        onMoved(toBox(region));
      }}
      onPanDrag={onDrag}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' && onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {/* The library only reads the folder. Filling it, Android would sleep 500 ms a tile and iOS would keep error pages. */}
      <UrlTile
        {...tiles}
        zIndex={-2}
        shouldReplaceMapContent
        offlineMode
        tileCachePath={Paths.join(Paths.document, tileFolder)}
      />
      <UrlTile {...tiles} zIndex={-1} offlineMode={!online} />
      <Rebuilds value={rebuilds}>{children}</Rebuilds>
    </MapView>
  );
}

function Stroke({ points, color, width, dash, layer }: MapStrokeProps) {
  return (
    <Polyline
      key={use(Rebuilds)}
      coordinates={points.map(([longitude, latitude]) => ({ latitude, longitude }))}
      strokeColor={color}
      strokeWidth={width}
      // Android counts a dash in pixels, and turns it into a dot under a round cap.
      lineDashPattern={dash?.map((length) => length * (isAndroid ? PixelRatio.get() : 1))}
      lineCap={dash ? 'butt' : 'round'}
      zIndex={layer}
    />
  );
}

function Pin({ at, label, onPress, layer, children }: MapPinProps) {
  // While a marker is tracked, Android takes its picture again and again.
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracked(false), PIN_DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: at.lat, longitude: at.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={label}
      tracksViewChanges={tracked}
      zIndex={layer}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export const mapDevices: MapDevices = {
  // Google's view crashes without a key, even when it shows only our tiles.
  map: !isAndroid || Constants.expoConfig?.extra?.hasAndroidMapKey ? { Surface, Stroke, Pin } : null,
};
