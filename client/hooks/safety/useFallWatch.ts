import { SECOND } from '@licol/domain/common/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

const QUIETEST_VOLUME = 0.3;
const CHECK_VOLUME_EVERY = 3 * SECOND;

export function useCannotNotify(isNeeded: boolean) {
  const { permission } = useStores().devices.notifications;
  const { data } = useQuery({
    queryKey: ['safety-notifications'],
    queryFn: permission,
    enabled: isNeeded,
    staleTime: 0,
  });
  return isNeeded && data === 'denied';
}

export const useFallWatchStatus = () => useStore(useStores().fallWatch.state, ({ status }) => status);

export function usePocket() {
  const { fallWatch, devices } = useStores();
  const status = useFallWatchStatus();
  return {
    isNeeded: devices.system.os() === 'android' && status !== 'off' && status !== 'ready',
    inPocket: useStore(fallWatch.state, ({ inPocket }) => inPocket),
    cover: fallWatch.cover,
    uncover: fallWatch.uncover,
  };
}

export function useFallWatchSwitch() {
  const { t } = useTranslation('safety');
  const { fallWatch, devices } = useStores();
  const navigation = useAppNavigation();
  const { ask, failed } = useFeedback();
  const status = useFallWatchStatus();
  const isOn = status !== 'off';
  const cannotNotify = useCannotNotify(isOn);
  const { data: volume = 1 } = useQuery({
    queryKey: ['alarm-volume'],
    queryFn: devices.alarmVolume,
    enabled: isOn,
    refetchInterval: CHECK_VOLUME_EVERY,
    staleTime: 0,
  });

  const remedies = {
    noContact: { label: t('contacts.add'), run: () => navigation.navigate('EmergencyContacts') },
    denied: { label: t('openSettings', { ns: 'common' }), run: devices.system.openSettings },
    missing: null,
  };

  async function turnOn() {
    const obstacle = await fallWatch.turnOn();
    if (!obstacle) return;
    const remedy = remedies[obstacle];
    const answer = await ask({
      icon: 'shield-outline',
      title: t(`watch.${obstacle}.title`),
      body: t(`watch.${obstacle}.body`),
      choices: remedy ? [{ answer: 'mend', label: remedy.label }] : [],
      cancelLabel: t('close', { ns: 'common' }),
    });
    if (answer) await remedy?.run();
  }

  return {
    status,
    isOn,
    setOn: (on: boolean) => (on ? turnOn() : fallWatch.turnOff()).catch(failed),
    cannotNotify,
    isTooQuiet: isOn && volume < QUIETEST_VOLUME,
    openSettings: devices.system.openSettings,
  };
}
