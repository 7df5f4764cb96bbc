import { lineLengthM, toLatLng } from '@licol/domain/common/geo';
import { SECOND } from '@licol/domain/common/time';
import type { Homeward, RouteToFollow } from '@licol/domain/rides/guidance';
import { sunsetAt } from '@licol/domain/safety/backBy';
import { useTranslation } from 'react-i18next';
import { useRideRules } from '../map/useRideRules';
import { useAction } from '../useAction';
import { useNow } from '../useNow';
import { useRuntime, useStores } from '../useStores';
import { useGuidance, useRecording } from './useRecording';

export function useWayHome(onStarted: () => void) {
  const { t } = useTranslation('map');
  const { wayHome } = useStores();
  const { feedback } = useRuntime();
  const rules = useRideRules({ mode: useRecording('follow')?.mode ?? 'horse' });
  const { run: start, ...status } = useAction(async (by: Homeward['by']) => {
    if (await wayHome.start(by, rules)) onStarted();
    else feedback.toast({ tone: 'error', message: t('home.noPosition') });
  });
  return { ...status, start, end: wayHome.end };
}

export function useArrival({ lines: [line] }: RouteToFollow, { secondsPerM }: Homeward) {
  const now = useNow();
  const leftM = useGuidance()?.leftM ?? lineLengthM(line!);
  const leftS = leftM * secondsPerM;
  return { leftM, leftS, arrival: now + leftS * SECOND, sunset: sunsetAt(now, toLatLng(line![0]!)) };
}
