import { useRecording } from '../../hooks/rides/useRecording';
import { MapLine } from '../map/MapLine';

/** The line of the ride under way, if there is one. */
export function RideTrail({ layer = 4 }: { layer?: number }) {
  return useRecording('trail').map((line, index) => (
    <MapLine key={index} points={line} color="brand" casing="ink" width={4} layer={layer} />
  ));
}
