export type Permission = 'granted' | 'denied' | 'undetermined';
