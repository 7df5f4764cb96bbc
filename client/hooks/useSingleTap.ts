import { useEffect, useState } from 'react';
import { useDevices } from './useStores';

const DOUBLE_TAP_MS = 400;
const shownTargets = new WeakSet<object>();
let lastTap = { at: -Infinity, target: {} };

function isFirstTap(target: object, now: number) {
  const isSamePlace = target === lastTap.target || !shownTargets.has(lastTap.target);
  if (isSamePlace && Math.abs(now - lastTap.at) < DOUBLE_TAP_MS) return false;
  lastTap = { at: now, target };
  return true;
}

/** Drops the second half of a double tap, on the same row or on the one that moved up in its place. */
export function useSingleTap(action: () => unknown) {
  const { clock } = useDevices();
  const [target] = useState({});
  useEffect(() => {
    shownTargets.add(target);
    return () => void shownTargets.delete(target);
  }, [target]);
  return () => isFirstTap(target, clock.now()) && action();
}
