export const EMERGENCY_NUMBER = '112';

/** To about a metre, with decimal points in every language, as maps and rescue services take them. */
export const formatCoordinates = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
