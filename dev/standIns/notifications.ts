import { partition, sortBy } from 'es-toolkit/array';
import type { NoticeResponse, Notifications, ScheduledNotice } from '../../client/device/notifications';
import type { Clock } from '../../client/device/system';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, permissionOf, watch, type Phone } from './phoneState';

export function notificationsStandIn(phone: Phone, clock: Clock) {
  const listeners = createListeners<NoticeResponse>();
  const pendingLimit = () => (phone.getState().os === 'ios' ? 64 : 50);

  function fire(notices: ScheduledNotice[]) {
    if (permissionOf(phone, 'notifications') !== 'granted') return;
    phone.setState(({ fired }) => ({ fired: [...fired, ...notices] }));
  }

  function fireDue() {
    const [due, scheduled] = partition(phone.getState().scheduled, ({ at }) => at <= clock.now());
    if (due.length === 0) return;
    phone.setState({ scheduled });
    fire(sortBy(due, ['at']));
  }
  watch(phone, 'clockOffset', fireDue);

  const remove = (matches: (id: string) => boolean) =>
    phone.setState(({ scheduled, fired }) => ({
      scheduled: scheduled.filter(({ id }) => !matches(id)),
      fired: fired.map((notice) => (matches(notice.id) ? { ...notice, dismissed: true } : notice)),
    }));

  const device: Notifications = {
    pendingLimit,
    permission: async () => permissionOf(phone, 'notifications'),
    requestPermission: async () => askPermission(phone, 'notifications'),
    scheduled: async () => phone.getState().scheduled,
    async schedule(notice) {
      const others = phone.getState().scheduled.filter(({ id }) => id !== notice.id);
      if (notice.at <= clock.now()) throw new Error('A trigger must be in the future.');
      if (others.length >= pendingLimit()) throw new Error('Too many pending notifications.');
      phone.setState({ scheduled: [...others, notice] });
    },
    show: async (notice) => fire([{ ...notice, at: clock.now() }]),
    cancel: async (id) => remove((each) => each === id),
    cancelAll: async () => remove(() => true),
    onResponse: listeners.add,
  };

  async function tapNotification(id: string, actionId: string | null = null) {
    const { fired } = phone.getState();
    const notice = fired.findLast((each) => each.id === id);
    if (!notice) throw new Error(`No notification ${id} has fired.`);
    phone.setState({ fired: fired.map((each) => (each === notice ? { ...each, dismissed: true } : each)) });
    await listeners.emit({ notice, actionId });
  }

  return { device, controls: { fireDue, tapNotification } };
}
