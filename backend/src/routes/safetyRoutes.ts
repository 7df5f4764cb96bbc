import type { Services } from '../services';
import type { Route } from './route';

export const safetyRoutes = (_services: Services): Route[] => [];
