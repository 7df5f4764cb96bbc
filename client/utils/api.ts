import { SECOND } from '@licol/domain/common/time';
import type { FieldMessages } from '@licol/domain/common/validation';
import { SERVER_WENT_BACK } from '@licol/domain/records/sync';
import {
  create,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { attempt } from 'es-toolkit/util';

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

  get code() {
    return this.body?.code;
  }
}

/** Our server said no, and would again. A 4xx without our error body comes from a proxy or a Wi-Fi portal. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  !!error.body &&
  !!error.status &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status) &&
  error.code !== SERVER_WENT_BACK;

export const hasStatus = (error: unknown, status: number | null) =>
  error instanceof ApiError && error.status === status;

/** Why the server no longer takes a session. */
export type Lapse = 'expired' | 'deleted';
const LAPSES = new Map<unknown, Lapse>([
  ['unauthorized', 'expired'],
  ['account_deleted', 'deleted'],
]);

/** Our API never answers with a page. A Wi-Fi portal does, and so does our own proxy, with a 5xx. */
const isPortal = ({ status, headers }: AxiosResponse) =>
  status === 511 || (status < 500 && String(headers['content-type']).includes('html'));

function errorBodyOf({ data, config }: AxiosResponse): ErrorBody | undefined {
  // A call for a file gets its error as bytes too.
  const [, answer] =
    config.responseType === 'arraybuffer'
      ? attempt((): unknown => JSON.parse(new TextDecoder().decode(data as ArrayBuffer)))
      : [null, data as unknown];
  const body = (answer as { error?: Partial<ErrorBody> } | null)?.error;
  return typeof body?.code === 'string' && body.message ? (body as ErrorBody) : undefined;
}

interface ApiOptions {
  serverUrl: string;
  adapter: AxiosAdapter;
  token: string | null;
  language(): string;
  onReach(reached: boolean): void;
  onUnauthorized(lapse: Lapse): void;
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
      onReach(!isPortal(response));
      if (isPortal(response)) throw new ApiError(null);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      const { response } = error;
      if (isCancel(error)) throw error;
      const isReached = !!response && !isPortal(response);
      onReach(isReached);
      if (!isReached) throw new ApiError(null);
      const body = errorBodyOf(response);
      const lapse = response.status === 401 && LAPSES.get(body?.code);
      if (token && lapse) onUnauthorized(lapse);
      throw new ApiError(response.status, body);
    },
  );
  return api;
}
