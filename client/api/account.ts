import type { Session, SignIn, SignInOptions, SignUp, User } from '@licol/domain/account/account';
import type { AxiosInstance } from 'axios';

export function accountApi(api: AxiosInstance) {
  const get = async <Answer>(path: string) => (await api.get<Answer>(path)).data;
  const post = async <Answer = void>(path: string, body?: object) =>
    (await api.post<Answer>(path, body)).data;
  return {
    me: () => get<User>('/api/me'),
    signInOptions: () => get<SignInOptions>('/api/auth/options'),
    signIn: (credentials: SignIn) => post<Session>('/api/auth/sign-in', credentials),
    signUp: (account: SignUp) => post<Session>('/api/auth/sign-up', account),
    providerUrl: (providerId: string, params: { challenge: string; returnUrl: string; language: string }) =>
      api.getUri({ url: `/api/auth/social/${providerId}`, params }),
    exchange: (proof: { code: string; verifier: string }) => post<Session>('/api/auth/exchange', proof),
    signOut: () => post('/api/auth/sign-out'),
    requestPasswordReset: (request: { email: string }) => post('/api/auth/password-reset', request),
    changePassword: (change: { currentPassword: string; newPassword: string }) =>
      post('/api/me/password', change),
    exportLink: () => post<{ url: string }>('/api/me/export'),
    deleteAccount: async () => void (await api.delete('/api/me')),
  };
}
