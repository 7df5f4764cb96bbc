import { MINUTE, SECOND } from '@licol/domain/common/time';
import type { RouteToFollow } from '@licol/domain/rides/guidance';
import { MAX_POINTS, possibleHeight, possibleSpeed, type RidePhoto } from '@licol/domain/rides/ride';
import { roundDegrees } from '@licol/domain/rides/shape';
import { isWorthRecording } from '@licol/domain/rides/track';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../device/location';
import type { Statement } from '../../device/storage';
import { logFailure, loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { createLiveTrack, type LiveFigures } from './liveTrack';
import { createRecordingLog, type RecordedPoint, type Recording } from './recordingLog';

const WORST_ACCURACY_M = 50;
/** After a longer silence, a ride found at launch was cut short and not merely restarted. */
const INTERRUPTED_AFTER = 2 * MINUTE;
const STALE_AFTER = 30 * SECOND;

const IDLE: Recording = {
  status: 'idle',
  rideId: null,
  segment: 0,
  activeMs: 0,
  resumedAt: 0,
  interrupted: false,
  follow: null,
  photos: [],
};

export interface RecorderState extends Recording, LiveFigures {
  lastFix: Fix | null;
  /** When the last fix good enough to record arrived, by the phone's clock. */
  goodFixAt: number;
  storageFailing: boolean;
}

export type Recorder = Awaited<ReturnType<typeof createRecorder>>;

export const isAccurate = (fix: Fix) => (fix.accuracyM ?? 0) <= WORST_ACCURACY_M;

export const elapsedMs = ({ status, activeMs, resumedAt }: Recording, now: number) =>
  activeMs + (status === 'recording' ? Math.max(0, now - resumedAt) : 0);

export async function createRecorder(
  core: Pick<Core, 'devices' | 'saved' | 'ownerKey' | 'media' | 'i18n' | 'onStop'>,
) {
  const { location, clock, system, database } = core.devices;
  const log = createRecordingLog(core);
  const stored = await log.read();
  let recording = stored.recording ?? IDLE;
  let track = createLiveTrack();
  stored.points.forEach(track.add);

  const fresh = () => ({
    ...recording,
    ...track.figures(),
    lastFix: null,
    goodFixAt: 0,
    storageFailing: false,
  });
  const state = createStore<RecorderState>(fresh);
  let awaitsFirstFix = true;

  /** A full disk must not stop the ride: it goes on in memory, and the rider is told. */
  const noteOutcome = (writing: Promise<void>) =>
    writing.then(
      () => state.setState({ storageFailing: false }),
      (error: unknown) => {
        if (!state.getState().storageFailing) logFailure('recorder.store', error);
        state.setState({ storageFailing: true });
      },
    );

  function change(changes: Partial<Recording>) {
    state.setState((recording = { ...recording, ...changes }));
    return noteOutcome(log.note(recording));
  }

  const halt = (changes: Partial<Recording>, at = clock.now()) =>
    change({ ...changes, activeMs: elapsedMs(recording, at), segment: recording.segment + 1 });

  // Tracking goes on through a pause, for the live share and because Android cannot restart it from the background.
  const needsTracking = () => ['recording', 'paused'].includes(recording.status) && !recording.interrupted;
  const startTracking = () =>
    location.startTracking({ title: 'Licol', body: core.i18n.t('rides:record.notification') });
  /** A failure shows as a ride without GPS, and is tried again when the app next comes to the front. */
  const matchTracking = () =>
    (needsTracking() ? startTracking() : location.stopTracking()).catch(loggingFailure('recorder.tracking'));

  function record(fix: Fix): RecordedPoint[] {
    const { status, segment, resumedAt } = recording;
    const isRemembered = awaitsFirstFix && fix.at < resumedAt - STALE_AFTER;
    awaitsFirstFix = false;
    const isWanted = status === 'recording' && track.count() < MAX_POINTS && !isRemembered;
    if (!isWanted || !isWorthRecording(track.lastIn(segment), fix)) return [];
    const point = {
      segment,
      lat: roundDegrees(fix.lat),
      lng: roundDegrees(fix.lng),
      at: fix.at,
      ele: possibleHeight(fix.ele),
      speed: possibleSpeed(fix.speed),
    };
    track.add(point);
    return [point];
  }

  async function onFixes(fixes: Fix[]) {
    if (!needsTracking() || fixes.length === 0) return;
    const accurate = fixes.filter(isAccurate);
    const points = accurate.flatMap(record);
    state.setState({
      lastFix: fixes.at(-1),
      ...(accurate.length > 0 && { goodFixAt: clock.now() }),
      ...(points.length > 0 && track.figures()),
    });
    if (points.length > 0) await noteOutcome(log.append(points));
    if (track.count() >= MAX_POINTS) await stop();
  }

  async function stop() {
    await halt({ status: 'stopped' });
    await matchTracking();
  }

  async function finish(store: (statements: Statement[]) => Promise<unknown>) {
    await log.clear(store);
    recording = IDLE;
    track = createLiveTrack();
    state.setState(fresh());
    await matchTracking();
  }

  // In the background, the phone has started the app to hand it fixes, so the ride is still on.
  const lastAliveAt = Math.max(recording.resumedAt, stored.points.at(-1)?.at ?? 0);
  if (recording.status === 'recording' && clock.now() - lastAliveAt > INTERRUPTED_AFTER) {
    if (system.isInFront()) await halt({ status: 'paused', interrupted: true }, lastAliveAt);
    else await change({ segment: recording.segment + 1 });
  }
  core.onStop(location.onFixes(onFixes));
  core.onStop(system.onFrontChange((inFront) => inFront && needsTracking() && matchTracking()));
  await matchTracking();

  return {
    state,
    stop,
    finish,
    segments: () => track.segments,
    /** Starts a ride, or goes on with the one that is paused or stopped, which keeps its own route. */
    async start(route: RouteToFollow | null = null) {
      if (recording.status === 'recording') return;
      const follow = recording.status === 'idle' ? route : recording.follow;
      await startTracking();
      awaitsFirstFix = true;
      const rideId = recording.rideId ?? system.newId();
      await change({ status: 'recording', rideId, resumedAt: clock.now(), interrupted: false, follow });
    },
    pause: () => halt({ status: 'paused' }),
    follow: (follow: RouteToFollow | null) => change({ follow }),
    addPhoto: (photo: RidePhoto) => change({ photos: [...recording.photos, photo] }),
    async removePhoto({ id, mediaId }: RidePhoto) {
      await change({ photos: recording.photos.filter((photo) => photo.id !== id) });
      await core.media.forget(mediaId);
    },
    async discard() {
      const { photos } = recording;
      await finish(database.write);
      await Promise.all(photos.map(({ mediaId }) => core.media.forget(mediaId)));
    },
  };
}
