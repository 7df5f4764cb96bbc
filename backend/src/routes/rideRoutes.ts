import type { Services } from '../services';
import type { Route } from './route';

export const rideRoutes = (_services: Services): Route[] => [];
