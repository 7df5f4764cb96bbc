import { authController } from '../controllers/authController';
import { profileController } from '../controllers/profileController';
import { jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function accountRoutes(services: Services): Route[] {
  const auth = authController(services);
  const profile = profileController(services);
  return [
    route('post', '/api/auth/sign-up', 'open', jsonBody(), auth.signUp),
    route('post', '/api/auth/sign-in', 'open', jsonBody(), auth.signIn),
    route('post', '/api/auth/sign-out', 'member', auth.signOut),
    route('get', '/api/me', 'member', profile.read),
    route('patch', '/api/me', 'member', jsonBody(), profile.change),
  ];
}
