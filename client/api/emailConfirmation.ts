import type { User } from '@licol/domain/account/account';
import type { AxiosInstance } from 'axios';

export const emailConfirmationApi = (api: AxiosInstance) => ({
  sendCode: () => api.post<void>('/api/me/email/code'),
  confirm: (code: string) => api.post<User>('/api/me/email/confirm', { code }),
});
