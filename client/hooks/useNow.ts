import { dayOf, MINUTE } from '@licol/domain/common/time';
import { useEffect, useState } from 'react';
import { useDevices } from './useStores';

/** The phone's time, renewed at each whole `step`. */
export function useNow(step = MINUTE): number {
  const { clock } = useDevices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.at(now - (now % step) + step, () => setNow(clock.now())), [clock, now, step]);
  return now;
}

export const useToday = () => dayOf(useNow(), useDevices().clock.zone());
