export { FloatingBack } from './FloatingBack';
export { MapCanvas } from './MapCanvas';
export { MapLine } from './MapLine';
export { MapMarker, RiderMarker } from './MapMarker';
export { MapWithSheet } from './MapWithSheet';
