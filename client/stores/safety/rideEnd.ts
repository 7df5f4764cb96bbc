import type { Recorder, RecorderState } from '../rides/recorder';

export const isOnRide = ({ status }: RecorderState) => status === 'recording' || status === 'paused';

export const onRideEnd = (recorder: Recorder, listener: () => unknown) =>
  recorder.state.subscribe((state, before) => isOnRide(before) && !isOnRide(state) && listener());
