import type { LatLng } from '@licol/domain/common/geo';
import { changeWish, type LoopWish } from '@licol/domain/map/loopWish';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { omit } from 'es-toolkit/object';
import type { LoopsParams } from '../../app/navigation/mapParams';
import { loggingFailure } from '../../utils/failureLog';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { usePaces, useRideRules } from './useRideRules';
import { useLoops } from './useRouter';

export type LoopFinder = ReturnType<typeof useLoopFinder>;

export function useLoopFinder(params: LoopsParams) {
  const { start, wish, chosen = 0, variant = 0, via, day, avoid } = params;
  const { setParams } = useNavigation<NavigationProp<{ Loops: LoopsParams }>>();
  const { loopChoices } = useStores();
  const { failed } = useFeedback();
  const pace = usePaces();
  const rules = useRideRules({ mode: wish.mode, day, avoid });
  const search = useLoops({
    ...rules,
    lat: start.lat,
    lng: start.lng,
    distance: wish.distance,
    variant,
    via,
  });
  const loops = search.data?.items ?? [];

  /** A new question starts again from its best loops. */
  const steer = (changes: Partial<LoopsParams>) => setParams({ chosen: 0, variant: 0, ...changes });

  function setWish(next: LoopWish) {
    steer({ wish: next });
    loopChoices.save({ wish: next }).catch(loggingFailure('map.wish'));
  }

  return {
    ...params,
    ...pace,
    rules,
    search,
    loops,
    loop: loops[chosen] ?? loops[0],
    steer,
    setWish,
    choose: (index: number) => setParams({ chosen: index }),
    showOthers: () => steer({ variant: search.data?.exhausted ? 1 : variant + 1 }),
    /** Null goes back to the usual pace. */
    setPace(kmh: number | null) {
      const byHand = kmh ? { ...pace.byHand, [wish.mode]: kmh } : omit(pace.byHand, [wish.mode]);
      loopChoices.save({ paces: byHand }).catch(failed);
      if (wish.byTime) setWish(changeWish(wish, {}, pace.paces, { ...pace.usual, ...byHand }));
    },
  };
}

/** Opens the loop finder on the length last asked for. */
export function useOpenLoopFinder() {
  const { loopChoices, mapView } = useStores();
  const navigation = useAppNavigation();
  return ({ lat, lng, name = null }: LatLng & { name?: string | null }, via?: LatLng) => {
    const { wish } = loopChoices.getState();
    const mode = mapView.getState().filter.mode ?? wish.mode;
    navigation.navigate('Loops', { start: { lat, lng, name }, wish: { ...wish, mode }, via });
  };
}
