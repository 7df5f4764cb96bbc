import { authController } from '../controllers/authController';
import { exportController } from '../controllers/exportController';
import { passwordController } from '../controllers/passwordController';
import { profileController } from '../controllers/profileController';
import { socialController } from '../controllers/socialController';
import { formBody, jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function accountRoutes(services: Services): Route[] {
  const auth = authController(services);
  const social = socialController(services);
  const password = passwordController(services);
  const profile = profileController(services);
  const dataExport = exportController(services);
  return [
    route('post', '/api/auth/sign-up', 'open', jsonBody(), auth.signUp),
    route('post', '/api/auth/sign-in', 'open', jsonBody(), auth.signIn),
    route('post', '/api/auth/sign-out', 'member', auth.signOut),
    route('get', '/api/auth/options', 'open', social.options),
    route('get', '/api/auth/social/:provider', 'open', social.start),
    route('get', '/api/auth/social/:provider/callback', 'open', social.callback),
    route('post', '/api/auth/exchange', 'open', jsonBody(), social.exchange),
    route('post', '/api/auth/password-reset', 'open', jsonBody(), password.requestReset),
    route('get', '/reset-password', 'open', password.resetForm),
    route('post', '/reset-password', 'open', formBody(), password.reset),
    route('get', '/reset-password.css', 'open', password.styles),
    route('get', '/api/me', 'member', profile.read),
    route('patch', '/api/me', 'member', jsonBody(), profile.change),
    route('delete', '/api/me', 'member', profile.remove),
    route('post', '/api/me/password', 'member', jsonBody(), password.change),
    route('post', '/api/me/export', 'member', dataExport.createLink),
    route('get', '/api/exports/:token', 'open', dataExport.download),
  ];
}
