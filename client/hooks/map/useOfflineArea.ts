import { haversineM, type LatLng } from '@licol/domain/common/geo';
import { AREA_RADIUS_M, wholeSince } from '@licol/domain/map/offlineArea';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { hasStatus } from '../../utils/api';
import { describeError } from '../../utils/errors';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useStores } from '../useStores';
import { useMapData } from './useMapLookup';

const MOVED_FROM_M = 250;

export const useHasOfflineArea = (placeId = '') =>
  useStore(useStores().offlineAreas.state, ({ areas }) => placeId in areas);

export const useIsInKeptArea = (point: LatLng | null) =>
  useStore(useStores().offlineAreas.state, ({ areas }) =>
    Object.values(areas).some(
      (area) => point && wholeSince(area) && haversineM(area.centre, point) < AREA_RADIUS_M,
    ),
  );

/** How far along the download under way is, if there is one. */
export function useDownloadShare() {
  const { offlineAreas } = useStores();
  const faults = useStore(offlineAreas.faults);
  const { areas } = useStore(offlineAreas.state);
  return Object.entries(areas).find(([id, { state }]) => state === 'wanted' && !faults[id])?.[1].share;
}

export function useOfferArea() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { offlineAreas } = useStores();
  const { confirm, failed } = useFeedback();
  return async (place: LatLng & { id: string }) => {
    const question = {
      title: t('area.offerTitle'),
      body: t('area.offer', { radius: format.distance(AREA_RADIUS_M) }),
      label: t('area.keep'),
      cancelLabel: t('area.notNow'),
    };
    if (await confirm({ ...question, icon: 'cloud-download' })) await offlineAreas.keep(place).catch(failed);
  };
}

export function useOfflineArea(place: SavedPlace) {
  const { offlineAreas, i18n } = useStores();
  const area = useStore(offlineAreas.state, ({ areas }) => areas[place.id]);
  const fault = useStore(offlineAreas.faults, (faults) => area?.state === 'wanted' && faults[place.id]);
  const revision = useMapData().data?.revision ?? area?.revision;
  return {
    area,
    fault: fault ? describeError(fault, i18n) : null,
    lacksSignal: hasStatus(fault, null),
    hasMoved: !!area && haversineM(area.centre, place) > MOVED_FROM_M,
    isOutdated: revision !== area?.revision,
    keep: () => offlineAreas.keep(place),
    pause: () => offlineAreas.pause(place.id),
    resume: () => offlineAreas.resume(place.id),
    remove: () => offlineAreas.remove(place.id),
  };
}
