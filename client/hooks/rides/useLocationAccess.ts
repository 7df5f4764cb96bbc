import { useQuery } from '@tanstack/react-query';
import type { LocationScope } from '../../device/location';
import { useStores } from '../useStores';

/** What recording needs from the phone. It is read again when the rider comes back from the settings. */
export function useLocationAccess() {
  const { devices, queries } = useStores();
  const { location, system } = devices;
  const { data } = useQuery({
    queryKey: ['location', 'access'],
    queryFn: async () => ({
      foreground: await location.permission('foreground'),
      background: await location.permission('background'),
      isOn: await location.isOn(),
    }),
    staleTime: 0,
  });

  async function ask(scope: LocationScope) {
    const answer = await location.requestPermission(scope);
    void queries.invalidateQueries({ queryKey: ['location'] });
    return answer === 'granted' && location.isOn();
  }

  return { ...data, ask, openSettings: system.openSettings };
}
