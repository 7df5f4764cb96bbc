import type { AppSocket } from '../../utils/socket';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import { openAlarmTexts } from './alarmTexts';
import { createAlarms } from './alarms';
import { createBackBy } from './backBy';
import { signalBackBy } from './backBySignals';
import { createContactLinks } from './contactLinks';
import { createFallAlarm } from './fallAlarm';
import { signalFalls } from './fallSignals';
import { createFallWatch } from './fallWatch';
import { createInbox } from './inbox';
import { createLapsedSession } from './lapsedSession';
import { createLiveShare } from './liveShare';
import { feedPositions } from './positionFeed';

export async function createSafetyStores(core: Core, { recorder }: RideStores, socket: AppSocket) {
  const { devices, token, onStop, onWake } = core;
  const alarms = await createAlarms(core);
  const liveShare = await createLiveShare(core, recorder, alarms);
  const backBy = createBackBy(core, recorder, alarms, liveShare);
  const fallAlarm = createFallAlarm(core, recorder, alarms, liveShare);
  feedPositions(core, recorder, liveShare, socket);
  signalFalls(core, alarms, fallAlarm);
  signalBackBy(core, alarms, backBy);
  openAlarmTexts(core, alarms);

  if (token) {
    onStop(devices.network.onChange((connected) => (connected ? socket.connect() : socket.disconnect())));
    // A socket that the server had no room for does not try again by itself.
    onWake(() => core.connection.getState().online && !socket.active && socket.connect());
  }
  onStop(() => socket.disconnect());

  return {
    alarms,
    liveShare,
    backBy,
    fallAlarm,
    safetyInbox: createInbox(core, socket),
    contactLinks: createContactLinks(core),
    lapsedSession: createLapsedSession(core, recorder, alarms, fallAlarm),
    fallWatch: await createFallWatch(core, recorder, fallAlarm),
  };
}
