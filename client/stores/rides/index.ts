import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../device/location';
import type { Core } from '../core';

export interface RecorderState {
  status: 'idle' | 'recording' | 'paused' | 'stopped';
  rideId: string | null;
  lastFix: Fix | null;
}

export type RideStores = Awaited<ReturnType<typeof createRideStores>>;

export async function createRideStores(_core: Core) {
  const state = createStore<RecorderState>(() => ({ status: 'idle', rideId: null, lastFix: null }));
  return { recorder: { state } };
}
