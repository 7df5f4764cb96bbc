import { useStore } from 'zustand';
import { vetsToCall } from '../../stores/care/practitioners';
import { useLivePosition } from '../map/usePosition';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

export function useVetsToCall() {
  useRecords('horses');
  useRecords('practitioners');
  useRecords('usualPractitioners');
  return vetsToCall(useStores());
}

/** During a ride, the recorder's last fix, which says how old and how good it is. */
export function useOwnPosition() {
  const fix = useStore(useStores().recorder.state, ({ lastFix }) => lastFix);
  const position = useLivePosition(false);
  return { fix, position: fix ?? position };
}
