import { createSocket } from '../../utils/socket';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import { signalAlarms } from './alarmSignals';
import { createContactLinks } from './contactLinks';
import { createFallAlarm } from './fallAlarm';
import { createFallWatch } from './fallWatch';
import { createInbox } from './inbox';
import { createLapsedSession } from './lapsedSession';
import { createLiveShare } from './liveShare';
import { feedPositions } from './positionFeed';

export async function createSafetyStores(core: Core, rides: RideStores) {
  const { devices, serverUrl, token, onStop } = core;
  const socket = createSocket(serverUrl, token);
  const liveShare = await createLiveShare(core, rides);
  const fallAlarm = await createFallAlarm(core, rides, liveShare);
  const fallWatch = await createFallWatch(core, rides, fallAlarm);
  const safetyInbox = createInbox(core, socket);
  feedPositions(core, rides, liveShare, socket);
  signalAlarms(core, fallAlarm);

  if (token)
    onStop(devices.network.onChange((connected) => (connected ? socket.connect() : socket.disconnect())));
  onStop(() => socket.disconnect());

  return {
    liveShare,
    fallAlarm,
    fallWatch,
    safetyInbox,
    contactLinks: createContactLinks(core),
    lapsedSession: createLapsedSession(core, rides, fallAlarm),
  };
}
