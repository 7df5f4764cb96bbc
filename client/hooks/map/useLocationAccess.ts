import { useQuery } from '@tanstack/react-query';
import type { LocationScope } from '../../device/location';
import { useDevices } from '../useStores';

/** What the phone lets Licol know of its position. Each answer is undefined for the moment that it takes to read. */
export function useLocationAccess() {
  const { location, system } = useDevices();
  const { data, refetch } = useQuery({
    queryKey: ['location', 'access'],
    queryFn: async () => ({
      foreground: await location.permission('foreground'),
      background: await location.permission('background'),
      isOn: await location.isOn(),
    }),
    // Never fresh, so that it is read again when the rider comes back from the phone's settings.
    staleTime: 0,
  });

  async function ask(scope: LocationScope) {
    const answer = await location.requestPermission(scope);
    await refetch();
    return answer === 'granted';
  }

  return { ...data, ask, openSettings: system.openSettings };
}
