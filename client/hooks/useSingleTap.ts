import { useDevices } from './useStores';

const DOUBLE_TAP_MS = 400;
let lastTapAt = -Infinity;

function isFirstTap(now: number) {
  if (Math.abs(now - lastTapAt) < DOUBLE_TAP_MS) return false;
  lastTapAt = now;
  return true;
}

/** For rows that leave once ticked, where the second half of a double tap would tick the row that moves up. */
export function useSingleTap(action: () => unknown) {
  const { clock } = useDevices();
  return () => isFirstTap(clock.now()) && action();
}
