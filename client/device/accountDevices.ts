export interface AccountDevices {}
