import { partition, sortBy } from 'es-toolkit/array';
import type {
  Notice,
  NoticeResponse,
  Notifications,
  ScheduledNotice,
} from '../../client/device/notifications';
import type { Clock } from '../../client/device/system';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, handOver, permissionOf, watch, type Phone } from './phoneState';

export function notificationsStandIn(phone: Phone, clock: Clock) {
  const responses = createListeners<NoticeResponse>();
  const deliveries = createListeners<Notice>();
  const upkeeps = createListeners<void>();
  // Nobody listens once the app has been swiped away.
  const listening = new Set<unknown>();
  let launchedBy: NoticeResponse | undefined;
  let upkeepAt = Infinity;
  const isAndroid = () => phone.getState().os === 'android';
  const pendingLimit = () => (isAndroid() ? 50 : 64);

  const dismiss = (matches: (id: string) => boolean) =>
    phone.setState(({ fired }) => ({
      fired: fired.map((notice) => (matches(notice.id) ? { ...notice, dismissed: true } : notice)),
    }));

  function remove(matches: (id: string) => boolean) {
    phone.setState(({ scheduled }) => ({ scheduled: scheduled.filter(({ id }) => !matches(id)) }));
    dismiss(matches);
  }

  function fire(notice: ScheduledNotice) {
    if (permissionOf(phone, 'notifications') !== 'granted') return;
    dismiss((id) => id === notice.id);
    phone.setState(({ fired }) => ({ fired: [...fired, notice] }));
    if (isAndroid() || phone.getState().inFront) void deliveries.emit(notice);
  }

  function show(notice: Notice) {
    const shown = { at: clock.now(), ...notice };
    const { fired } = phone.getState();
    const replaced = notice.quiet && fired.find(({ id, dismissed }) => id === notice.id && !dismissed);
    if (!replaced) return fire(shown);
    // New words do not take back the sound that it made.
    const reworded = { ...shown, quiet: replaced.quiet };
    phone.setState({ fired: fired.map((each) => (each === replaced ? reworded : each)) });
  }

  function onResponse(listener: (response: NoticeResponse) => unknown) {
    const stop = responses.add(listener);
    listening.add(listener);
    if (launchedBy) void Promise.resolve(launchedBy).then(listener);
    return () => {
      if (listening.delete(listener)) launchedBy = undefined;
      stop();
    };
  }

  function fireDue() {
    if (upkeepAt <= clock.now()) {
      upkeepAt = Infinity;
      void runUpkeep();
    }
    const [due, scheduled] = partition(phone.getState().scheduled, ({ at }) => at <= clock.now());
    if (due.length === 0) return;
    phone.setState({ scheduled });
    sortBy(due, ['at']).forEach(fire);
  }
  watch(phone, 'clockOffset', fireDue);

  const device: Notifications = {
    pendingLimit,
    permission: async () => permissionOf(phone, 'notifications'),
    requestPermission: async () => askPermission(phone, 'notifications'),
    restrictions: async () => ({
      inexact: isAndroid() && permissionOf(phone, 'exactAlarms') === 'denied',
      muted: [],
    }),
    openAlarmSettings: async () => handOver(phone, 'settings', 'alarms'),
    nameChannels: async () => {},
    scheduled: async () => phone.getState().scheduled,
    shown: async () => phone.getState().fired.filter(({ dismissed }) => !dismissed),
    async schedule(notice) {
      const others = phone.getState().scheduled.filter(({ id }) => id !== notice.id);
      if (notice.at <= clock.now()) throw new Error('A trigger must be in the future.');
      if (others.length >= pendingLimit()) throw new Error('Too many pending notifications.');
      phone.setState({ scheduled: [...others, notice] });
    },
    show: async (notice) => show(notice),
    cancel: async (id) => remove((each) => each === id),
    cancelAll: async () => remove(() => true),
    onResponse,
    onDelivered: deliveries.add,
    onUpkeep: upkeeps.add,
    scheduleUpkeep: async (upkeep) => void (upkeepAt = upkeep?.at ?? Infinity),
  };

  async function tapNotification(id: string, actionId: string | null = null) {
    const notice = phone.getState().fired.findLast((each) => each.id === id);
    if (!notice) throw new Error(`No notification ${id} has fired.`);
    dismiss((each) => each === id);
    if (listening.size > 0) return responses.emit({ notice, actionId });
    // iOS starts JavaScript only for a press that opens the app, and forgets the others.
    const opensApp = !actionId || notice.actions?.find((action) => action.id === actionId)?.opensApp;
    if (isAndroid() || opensApp) launchedBy = { notice, actionId };
  }

  /** The turn that Android gives a closed app now and then. */
  async function runUpkeep() {
    const { online, inFront } = phone.getState();
    if (isAndroid() && online && !inFront) await upkeeps.emit();
  }

  return { device, controls: { fireDue, tapNotification, runUpkeep } };
}
