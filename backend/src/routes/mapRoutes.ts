import type { Services } from '../services';
import type { Route } from './route';

export const mapRoutes = (_services: Services): Route[] => [];
