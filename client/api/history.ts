import type { AxiosInstance } from 'axios';

const CALENDAR_LINK = '/api/me/calendar-link';

export const historyApi = (api: AxiosInstance) => ({
  /** Null when the account has none. */
  calendarLink: async () => (await api.get<{ url: string | null }>(CALENDAR_LINK)).data.url,
  openCalendarLink: async (zone: string) =>
    (await api.post<{ url: string }>(CALENDAR_LINK, { zone })).data.url,
  withdrawCalendarLink: () => api.delete<void>(CALENDAR_LINK),
});
