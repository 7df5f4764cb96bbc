import { haversineM, type LatLng } from '@licol/domain/common/geo';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useDevices } from '../useStores';
import { useLocationAccess } from './useLocationAccess';

const queryKey = ['location', 'position'];
/** A phone at rest wanders this far, which should not move a map or reload a list. */
const DRIFT_M = 25;
/** A rider this far along is still on the smallest screen. */
const FOLLOW_EVERY_M = 300;

const unlessWithin = (metres: number, last: LatLng | undefined, { lat, lng }: LatLng) =>
  last && haversineM(last, { lat, lng }) < metres ? last : { lat, lng };

/** Where the rider was last found. It never asks for the permission by itself: `locate` does. */
export function usePosition() {
  const { location } = useDevices();
  const { foreground: permission, ask, openSettings } = useLocationAccess();
  const granted = permission === 'granted';
  const fix = useQuery({
    queryKey,
    async queryFn({ client }): Promise<LatLng> {
      const found = await location.current();
      if (!found) throw new Error('The phone found no position.');
      return unlessWithin(DRIFT_M, client.getQueryData(queryKey), found);
    },
    enabled: granted,
  });

  return {
    permission,
    position: (granted && fix.data) || null,
    locating: !permission || fix.isFetching,
    /** Null when the rider refuses, or the phone finds no position. */
    async locate() {
      if (!(await ask('foreground'))) return null;
      const { isSuccess, data } = await fix.refetch({ cancelRefetch: false });
      return isSuccess ? data : null;
    },
    openSettings,
  };
}

/** Where the rider is, step by step, while this screen is in view. With `follows`, `usePosition` keeps up with them. */
export function useLivePosition(follows: boolean) {
  const { location } = useDevices();
  const queries = useQueryClient();
  const { permission, position } = usePosition();
  const [fix, setFix] = useState<LatLng>();

  useFocusEffect(
    useCallback(() => {
      if (permission !== 'granted') return;
      const stop = location.watch(setFix);
      return () => {
        stop();
        setFix(undefined);
      };
    }, [location, permission]),
  );
  useEffect(() => {
    if (follows && fix)
      queries.setQueryData<LatLng>(queryKey, (last) => unlessWithin(FOLLOW_EVERY_M, last, fix));
  }, [follows, fix, queries]);

  return fix ?? position;
}
