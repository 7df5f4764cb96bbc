import * as english from './en';
import * as french from './fr';

export const en = { ...english };
export const fr: typeof en = { ...french };
