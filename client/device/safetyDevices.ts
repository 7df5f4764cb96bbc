export interface SafetyDevices {}
