import { groupBy } from 'es-toolkit/array';
import { useStore } from 'zustand';
import { useHorses } from '../care/useHorses';
import { usePractitioners } from '../care/usePractitioners';
import { useLivePosition } from '../map/usePosition';
import { useStores } from '../useStores';

/** The vets who can be called, each with the horses whose usual vet they are. Those who have one come first. */
export function useVetsToCall() {
  const { book, usualFor } = usePractitioners();
  const { horses } = useHorses();
  const horsesOf = groupBy(horses, ({ id }) => usualFor([id], 'vet')?.id ?? '');
  return book
    .flatMap(({ id, name, trade, phone }) =>
      phone && (trade === 'vet' || horsesOf[id]) ? [{ id, name, phone, horses: horsesOf[id] ?? [] }] : [],
    )
    .sort((a, b) => b.horses.length - a.horses.length);
}

/** During a ride, the recorder's last fix, which says how old and how good it is. */
export function useOwnPosition() {
  const fix = useStore(useStores().recorder.state, ({ lastFix }) => lastFix);
  const position = useLivePosition(false);
  return { fix, position: fix ?? position };
}
