import { authController } from '../controllers/authController';
import { emailConfirmationController } from '../controllers/emailConfirmationController';
import { exportController } from '../controllers/exportController';
import { passwordController } from '../controllers/passwordController';
import { profileController } from '../controllers/profileController';
import { openIdController } from '../controllers/openIdController';
import { formBody, jsonBody } from '../middleware/bodies';
import type { Services } from '../services';
import { route, type Route } from './route';

export function accountRoutes(services: Services): Route[] {
  const auth = authController(services);
  const openId = openIdController(services);
  const password = passwordController(services);
  const confirmation = emailConfirmationController(services);
  const profile = profileController(services);
  const dataExport = exportController(services);
  return [
    route('post', '/api/auth/sign-up', 'open', jsonBody(), auth.signUp),
    route('post', '/api/auth/sign-in', 'open', jsonBody(), auth.signIn),
    route('post', '/api/auth/sign-out', 'member', auth.signOut),
    route('get', '/api/auth/options', 'open', openId.options),
    route('get', '/api/auth/social/:provider', 'open', openId.start),
    route('get', '/api/auth/social/:provider/callback', 'open', openId.callback),
    route('post', '/api/auth/exchange', 'open', jsonBody(), openId.exchange),
    route('post', '/api/auth/password-reset', 'open', jsonBody(), password.requestReset),
    route('get', '/reset-password', 'open', password.resetForm),
    route('post', '/reset-password', 'open', formBody(), password.reset),
    route('get', '/reset-password.css', 'open', password.styles),
    route('get', '/api/me', 'member', profile.read),
    route('patch', '/api/me', 'member', jsonBody(), profile.change),
    route('delete', '/api/me', 'member', profile.remove),
    route('post', '/api/me/password', 'member', jsonBody(), password.change),
    route('post', '/api/me/email/code', 'member', confirmation.sendCode),
    route('post', '/api/me/email/confirm', 'member', jsonBody(), confirmation.confirm),
    route('post', '/api/me/export', 'member', dataExport.createLink),
    route('get', '/api/exports/:token', 'open', dataExport.download),
  ];
}
