export interface MapDevices {}
