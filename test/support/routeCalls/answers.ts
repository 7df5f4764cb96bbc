// What a guest, a stranger and the owner get.
export const OK = 'ok';
export const ANYONE = [OK, OK, OK];
export const MEMBERS = [401, OK, OK];
export const OWNER = [401, 404, OK];
export const HIDDEN = [404, 404, OK];
export const NOBODY = [404, 404, 404];
