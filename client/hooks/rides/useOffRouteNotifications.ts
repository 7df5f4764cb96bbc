import { useQuery } from '@tanstack/react-query';
import { loggingFailure } from '../../utils/failureLog';
import { useDevices } from '../useStores';

/** With the screen locked, leaving the route can only be told by a notification. */
export function useOffRouteNotifications() {
  const { notifications } = useDevices();
  // Never fresh, so that it is read again when the rider comes back from the phone's settings.
  const { data, refetch } = useQuery({
    queryKey: ['off-route-notifications'],
    queryFn: notifications.permission,
    staleTime: 0,
  });
  return {
    areOff: !!data && data !== 'granted',
    ask: () => notifications.requestPermission().then(() => refetch(), loggingFailure('guide.askToNotify')),
  };
}
