import { haversineM } from '@licol/domain/common/geo';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import { useStore } from 'zustand';
import { describeError } from '../../utils/errors';
import { useStores } from '../useStores';
import { useMapData } from './useAtlas';

const MOVED_FROM_M = 250;

export const useHasOfflineArea = (placeId = '') =>
  useStore(useStores().offlineAreas.state, ({ areas }) => placeId in areas);

export function useOfflineArea(place: SavedPlace) {
  const { offlineAreas, i18n } = useStores();
  const area = useStore(offlineAreas.state, ({ areas }) => areas[place.id]);
  const fault = useStore(offlineAreas.faults, (faults) => faults[place.id]);
  const revision = useMapData().data?.revision ?? area?.revision;
  return {
    area,
    fault: area?.state === 'wanted' && fault ? describeError(fault, i18n) : null,
    hasMoved: !!area && haversineM(area.centre, place) > MOVED_FROM_M,
    isOutdated: revision !== area?.revision,
    keep: () => offlineAreas.keep(place),
    pause: () => offlineAreas.pause(place.id),
    resume: () => offlineAreas.resume(place.id),
    remove: () => offlineAreas.remove(place.id),
  };
}
