export { account } from './account';
export { care } from './care';
export { common } from './common';
export { health } from './health';
export { history } from './history';
export { map } from './map';
export { rides } from './rides';
export { safety } from './safety';
