import type { LatLng } from '@licol/domain/common/geo';
import { directionsUrl } from '@licol/domain/map/directions';
import { useOpenLink } from '../useOpenLink';
import { useDevices } from '../useStores';

export function useDirections() {
  const open = useOpenLink();
  const { system } = useDevices();
  return (to: LatLng) => open(directionsUrl(system.os(), to));
}
