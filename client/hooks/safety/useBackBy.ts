import {
  BACK_BY_STEP,
  backByRange,
  expectedDuration,
  GRACE,
  proposeBackBy,
  sunsetAt,
  type PlannedRoute,
} from '@licol/domain/safety/backBy';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePosition } from '../map/usePosition';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useStores } from '../useStores';
import { useContacts } from './useContacts';
import { useCannotNotify } from './useFallWatch';

export function useBackBy(route?: PlannedRoute | null) {
  const { t } = useTranslation('safety');
  const { backBy, alarms, contactLinks, devices } = useStores();
  const navigation = useAppNavigation();
  const { confirm, failed } = useFeedback();
  const format = useFormat();
  const now = useNow();
  useStore(backBy.state);
  const alarm = useStore(alarms.state, () => alarms.pending('late'));
  const time = backBy.time(now);
  const hasContact = useContacts().length > 0;
  const { data: links, refetch } = useQuery(contactLinks.query);
  const isAlone = links ? links.contacts.length === 0 : !hasContact;
  const cannotNotify = useCannotNotify(time !== null);
  const { data: restrictions } = useQuery({
    queryKey: ['safety-restrictions'],
    queryFn: devices.notifications.restrictions,
    enabled: time !== null,
    staleTime: 0,
  });
  const openContacts = () => navigation.navigate('EmergencyContacts');

  function describe() {
    if (time === null) return t('backBy.off');
    const deadline = format.time(alarm?.heldDeadline ?? time + GRACE);
    if (!alarm) return t('backBy.planned', { deadline });
    if (!alarm.heldDeadline) return t('backBy.unsent');
    return t(alarm.heldDeadline === alarm.deadline ? 'backBy.held' : 'backBy.changeUnsent', { deadline });
  }

  function obstacle() {
    if (time === null) return null;
    if (isAlone) return 'nobody';
    if (cannotNotify) return 'cannotNotify';
    if (restrictions?.inexact) return 'inexact';
    return links && !links.sendsEmail ? 'appOnly' : null;
  }

  async function turnOn() {
    // An invitation may have been accepted since this screen asked.
    if (isAlone && !(await refetch()).data?.contacts.length) {
      const question = t('backBy.needsLink', { returnObjects: true });
      if (await confirm({ ...question, icon: 'people', label: t('contacts.title') })) openContacts();
      return;
    }
    await devices.notifications.requestPermission();
    await backBy.set(proposeBackBy(devices.clock.now(), expectedDuration(route)));
  }

  return {
    time,
    description: describe(),
    obstacle: obstacle(),
    remedies: {
      nobody: { label: t('contacts.title'), onPress: openContacts },
      cannotNotify: { label: t('openSettings', { ns: 'common' }), onPress: devices.system.openSettings },
      inexact: {
        label: t('openSettings', { ns: 'common' }),
        onPress: devices.notifications.openAlarmSettings,
      },
      appOnly: undefined,
    },
    setOn: (on: boolean) => (on ? turnOn() : backBy.turnOff()).catch(failed),
  } as const;
}

export function useBackByTime(time: number) {
  const { backBy } = useStores();
  const now = useNow();
  const { position } = usePosition();
  const { earliest, latest } = backByRange(now);
  const moveTo = (at: number) => ({ onPress: () => backBy.set(at), disabled: at < earliest || at > latest });
  const steps = time / BACK_BY_STEP;
  return {
    sunset: position && sunsetAt(now, position),
    earlier: moveTo((Math.ceil(steps) - 1) * BACK_BY_STEP),
    later: moveTo(Math.max(earliest, (Math.floor(steps) + 1) * BACK_BY_STEP)),
  };
}
