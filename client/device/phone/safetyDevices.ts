import type { SafetyDevices } from '../safetyDevices';

export const safetyDevices: SafetyDevices = {};
