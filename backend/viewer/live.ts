import { LOCALES } from '@licol/domain/common/language';
import { MINUTE, SECOND } from '@licol/domain/common/time';
import { directionsUrl } from '@licol/domain/map/directions';
import type { EventsFromServer, EventsToServer, LiveView, ViewedAlert } from '@licol/domain/safety/live';
import { minutesSince, withPosition } from '@licol/domain/safety/liveView';
import { EMERGENCY_NUMBER, formatCoordinates } from '@licol/domain/safety/rescue';
import { throttle } from 'es-toolkit/function';
import { io, type Socket } from 'socket.io-client';
import { element, language, show, showMessage, texts, token } from './page';
import { createTrailMap } from './trailMap';

const REDRAW_EVERY = 5 * SECOND;
const ASK_AGAIN_AFTER = MINUTE / 2;
const STALE_MINUTES = 2;

// Anywhere but on Android, the link that works is Apple's, which opens in a browser too.
const os = navigator.userAgent.includes('Android') ? 'android' : 'ios';
const drawMap = createTrailMap(element('map'));
const socket: Socket<EventsFromServer, EventsToServer> = io({
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
});

let view: LiveView | undefined;
/** By this device's clock, which is only ever used to measure how long ago that was. */
let heardAt = 0;
/** Events that overtake the answer to a join, which may have been read before they happened. */
let sinceJoin: ((view: LiveView) => LiveView)[] | undefined;

const pointAt = (lat: number | null, lng: number | null) =>
  lat === null || lng === null ? null : { lat, lng };
const spell = (minutes: number) =>
  minutes < 120 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

function drawAlert(alert: ViewedAlert, rider: string) {
  const { cancelled, detectedAt } = alert;
  const time = new Date(detectedAt).toLocaleTimeString(LOCALES[language], { timeStyle: 'short' });
  element('fall').classList.toggle('cleared', cancelled);
  show('fall-title', cancelled ? texts.allClear(rider) : texts.fall(rider));
  show(
    'fall-body',
    cancelled ? texts.allClearDetail(time) : texts.fallDetail(time, formatCoordinates(alert)),
  );
  show('call', cancelled ? null : texts.call, `tel:${EMERGENCY_NUMBER}`);
}

function drawRide({ riderName, lastLat, lastLng, lastAt, now, trail, fallAlert }: LiveView) {
  const fall = fallAlert && !fallAlert.cancelled ? pointAt(fallAlert.lat, fallAlert.lng) : null;
  const rider = pointAt(lastLat, lastLng) ?? fall;
  const minutes = lastAt ? minutesSince(lastAt, Date.parse(now) + Date.now() - heardAt) : null;
  const isLive = socket.connected && minutes !== null && minutes < STALE_MINUTES;
  element('badge').classList.toggle('live', isLive);
  show('badge', isLive ? texts.live : socket.connected ? texts.stale : texts.reconnecting);
  show('rider', riderName);
  show('seen', minutes === null ? texts.notSeen : texts.lastSeen(spell(minutes)));
  element('position').hidden = !rider;
  if (rider) {
    show('coordinates', formatCoordinates(rider));
    show('directions', texts.directions, directionsUrl(os, rider));
  }
  element('fall').hidden = !fallAlert;
  if (fallAlert) drawAlert(fallAlert, riderName ?? '');
  drawMap(trail, rider, fall);
}

// A backlog arrives as hundreds of events at once.
const draw = throttle(() => {
  const isActive = view?.state === 'active';
  element('ride').hidden = !isActive;
  element('message').hidden = isActive;
  if (view && isActive) return drawRide(view);
  for (const id of ['badge', 'rider', 'coordinates', 'directions', 'fall-body']) show(id, null);
  showMessage(view ? texts.ended : texts.connecting);
}, SECOND / 10);

function join() {
  const overtaking: typeof sinceJoin = (sinceJoin = []);
  socket.emit('join', token, (answer) => {
    if (sinceJoin === overtaking) sinceJoin = undefined;
    if (answer === 'retry') return;
    view = overtaking.reduce((changed, change) => change(changed), answer);
    heardAt = Date.now();
    draw();
  });
}

function apply(change: (view: LiveView) => LiveView) {
  sinceJoin?.push(change);
  view &&= change(view);
  draw();
}

socket.on('connect', join);
socket.on('disconnect', () => draw());
socket.on('position', (position) => {
  heardAt = Date.now();
  apply((before) => withPosition(before, position));
});
socket.on('fall-alert', (fallAlert) => apply((before) => ({ ...before, fallAlert })));
socket.on('ended', () => apply((before) => ({ ...before, state: 'ended' })));

setInterval(() => {
  // A link sent by SMS may arrive before the server knows it, and silence may hide an event that was lost.
  if (socket.connected && Date.now() - heardAt >= ASK_AGAIN_AFTER) join();
  draw();
}, REDRAW_EVERY);

show('position-label', texts.position);
draw();
