import path from 'node:path';
import { z } from 'zod';
import { accountSettings } from './accountSettings';
import { commaList } from './commaList';
import { SetupError } from './setupError';

export { SetupError };

/** npm runs scripts from the project's root; INIT_CWD is where the command was typed. */
export const fromCommandFolder = (folder: string) => path.resolve(process.env.INIT_CWD ?? '.', folder);

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be set like ${example}` });
const count = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const settingsSchema = z.object({
  DATABASE_URL: z.preprocess(
    // Beside `?host=/socket/folder`, PostgreSQL takes a user without a host, which URL does not.
    (url) => String(url).replace(/@\/(?=.*[?&]host=)/, '@localhost/'),
    address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/licol'),
  ),
  PORT: count(65535).default(4000),
  HOST: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://licol.example')
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  STORAGE_DIR: z.string().default('storage').transform(fromCommandFolder),
  DATA_DIR: z.string().transform(fromCommandFolder).optional(),
  CORS_ORIGINS: commaList,
  TRUST_PROXY: count(10).default(0),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
  ...accountSettings,
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '),
  );
}
