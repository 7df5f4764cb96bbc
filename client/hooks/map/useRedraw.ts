import type { Loop } from '@licol/domain/loops/loop';
import { editablePoints } from '@licol/domain/map/editablePoints';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useRideRules, type RidePlan } from './useRideRules';

/** Opens a route on the drawing screen. With `loopId`, saving there changes that saved route. */
export function useRedraw(plan: RidePlan & { loopId?: string }) {
  const { router } = useStores();
  const navigation = useAppNavigation();
  const { failed } = useFeedback();
  const rules = useRideRules(plan);
  return useAction((route: Loop) =>
    editablePoints(router, route, rules).then(
      (points) => navigation.isFocused() && navigation.navigate('DrawRoute', { ...plan, points }),
      failed,
    ),
  );
}
