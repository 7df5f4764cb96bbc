import type { MapDevices } from '../mapDevices';

export const mapDevices: MapDevices = {};
