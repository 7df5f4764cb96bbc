import type { LatLng } from '../common/geo';

/** The address that opens the phone's own maps app. Android offers whichever are installed. */
export function directionsUrl(os: 'ios' | 'android', { lat, lng }: LatLng) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return os === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`;
}
