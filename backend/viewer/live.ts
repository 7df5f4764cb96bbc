import { LOCALES } from '@licol/domain/common/language';
import { MINUTE, SECOND } from '@licol/domain/common/time';
import { directionsUrl } from '@licol/domain/map/directions';
import type { EventsFromServer, EventsToServer, LiveView } from '@licol/domain/safety/live';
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

const timeOf = (instant: string) =>
  new Date(instant).toLocaleTimeString(LOCALES[language], { timeStyle: 'short' });

/** A fall comes before a delay, and the rider is OK only when neither stands. */
function bannerOf({ fallAlert: fall, lateAlert: late, riderName }: LiveView) {
  const rider = riderName ?? '';
  if (fall && !fall.cancelled)
    return {
      title: texts.fall(rider),
      body: texts.fallDetail(timeOf(fall.detectedAt), formatCoordinates(fall)),
      stands: true,
    };
  if (late && !late.cancelled)
    return { title: texts.late(rider), body: texts.lateDetail(timeOf(late.backBy)), stands: true };
  const body = fall
    ? texts.allClearDetail(timeOf(fall.detectedAt))
    : late && texts.lateClearedDetail(timeOf(late.backBy));
  return body ? { title: texts.allClear(rider), body, stands: false } : null;
}

function drawBanner(banner: ReturnType<typeof bannerOf>) {
  element('alert').hidden = !banner;
  element('alert').classList.toggle('cleared', !banner?.stands);
  show('alert-title', banner?.title);
  show('alert-body', banner?.body);
  show('call', banner?.stands ? texts.call : null, `tel:${EMERGENCY_NUMBER}`);
}

function drawRide(ride: LiveView) {
  const { riderName, lastLat, lastLng, lastAt, now, trail, fallAlert, lateAlert } = ride;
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
  show('route', lateAlert?.route && texts.plannedRoute(lateAlert.route.title));
  drawBanner(bannerOf(ride));
  drawMap({ trail, rider, fall, planned: lateAlert?.route?.lines ?? [] });
}

// A backlog arrives as hundreds of events at once.
const draw = throttle(() => {
  const isActive = view?.state === 'active';
  element('ride').hidden = !isActive;
  element('message').hidden = isActive;
  if (view && isActive) return drawRide(view);
  for (const id of ['badge', 'rider', 'coordinates', 'directions', 'alert-title', 'alert-body', 'route'])
    show(id, null);
  showMessage(view ? texts.closed[view.reason ?? 'ended'] : texts.connecting);
}, SECOND / 10);

function join() {
  const overtaking: typeof sinceJoin = (sinceJoin = []);
  socket.emit('join', token, (answer) => {
    if (sinceJoin === overtaking) sinceJoin = undefined;
    if (answer === 'retry') return;
    // A link that was known and no longer is belonged to an account that has been deleted.
    if (answer.reason === 'unknown' && view && view.reason !== 'unknown') delete answer.reason;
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
socket.on('late-alert', (lateAlert) => apply((before) => ({ ...before, lateAlert })));
socket.on('ended', () => {
  apply((before) => ({ ...before, state: 'ended' }));
  // Asks how it ended.
  join();
});

setInterval(() => {
  // A link sent by SMS may arrive before the server knows it, and silence may hide an event that was lost.
  if (socket.connected && (view?.reason === 'unknown' || Date.now() - heardAt >= ASK_AGAIN_AFTER)) join();
  // A socket that the server had no room for does not try again by itself.
  if (!socket.active) socket.connect();
  draw();
}, REDRAW_EVERY);

show('position-label', texts.position);
draw();
