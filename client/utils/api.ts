import { SECOND } from '@licol/domain/common/time';
import type { FieldMessages } from '@licol/domain/common/validation';
import { create, isAxiosError, isCancel, type AxiosAdapter, type AxiosInstance } from 'axios';

const TIMEOUT = 15 * SECOND;
/** For files, which one bar of signal cannot carry within the usual limit. */
export const TRANSFER_TIMEOUT = 180 * SECOND;

interface ErrorBody {
  code: string;
  /** Already in the rider's language. */
  message: string;
  fields?: FieldMessages;
}

export class ApiError extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? `HTTP ${status ?? 'request failed'}`);
  }
}

/** Our server said no, and would again. A 4xx without our error body comes from a proxy or a Wi-Fi portal. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  !!error.body &&
  !!error.status &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

interface ApiOptions {
  serverUrl: string;
  adapter: AxiosAdapter;
  token: string | null;
  language(): string;
  onReach(reached: boolean): void;
  onUnauthorized(): void;
}

/** Bound to one token, so that an account's unsent edits can never go out under another's. */
export function createApi({
  serverUrl,
  adapter,
  token,
  language,
  onReach,
  onUnauthorized,
}: ApiOptions): AxiosInstance {
  const api = create({ baseURL: serverUrl, allowAbsoluteUrls: false, timeout: TIMEOUT, adapter });
  api.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', language());
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  api.interceptors.response.use(
    (response) => {
      // Our API never answers with a page. A Wi-Fi portal does, and nothing has been saved.
      const isPortal = String(response.headers['content-type']).includes('html');
      onReach(!isPortal);
      if (isPortal) throw new ApiError(null);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError<{ error?: ErrorBody } | undefined>(error)) throw error;
      const { response } = error;
      if (isCancel(error)) throw error;
      onReach(!!response);
      if (token && response?.status === 401) onUnauthorized();
      throw new ApiError(response?.status ?? null, response?.data?.error);
    },
  );
  return api;
}
