import type { Services } from '../services';
import type { Route } from './route';

export const placeRoutes = (_services: Services): Route[] => [];
