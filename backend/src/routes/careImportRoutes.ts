import type { Services } from '../services';
import type { Route } from './route';

export const careImportRoutes = (_services: Services): Route[] => [];
