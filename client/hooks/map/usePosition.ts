import { haversineM, type LatLng } from '@licol/domain/common/geo';
import { useQuery } from '@tanstack/react-query';
import { useDevices } from '../useStores';

/** A phone at rest wanders this far, which should not move a map or reload a list. */
const DRIFT_M = 25;

/** Where the rider is. It never asks for the permission by itself: `locate` does. */
export function usePosition() {
  const { location, system } = useDevices();
  // Never fresh, so that it is read again when the rider comes back from the phone's settings.
  const permission = useQuery({
    queryKey: ['location', 'permission'],
    queryFn: () => location.permission('foreground'),
    staleTime: 0,
  });
  const granted = permission.data === 'granted';
  const fix = useQuery({
    queryKey: ['location', 'position'],
    async queryFn({ client, queryKey }): Promise<LatLng> {
      const found = await location.current();
      if (!found) throw new Error('The phone found no position.');
      const last = client.getQueryData<LatLng>(queryKey);
      return last && haversineM(last, found) < DRIFT_M ? last : { lat: found.lat, lng: found.lng };
    },
    enabled: granted,
  });

  return {
    /** Undefined for the moment that it takes to read. */
    permission: permission.data,
    position: (granted && fix.data) || null,
    locating: permission.isPending || fix.isFetching,
    /** Null when the rider refuses, or the phone finds no position. */
    async locate() {
      const answer = await location.requestPermission('foreground');
      await permission.refetch();
      if (answer !== 'granted') return null;
      const { isSuccess, data } = await fix.refetch({ cancelRefetch: false });
      return isSuccess ? data : null;
    },
    openSettings: system.openSettings,
  };
}
