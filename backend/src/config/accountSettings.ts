import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { commaList } from './commaList';

const providerSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: z.string().min(1),
  issuer: z.url().regex(/^(https:|http:\/\/localhost[:/])/),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
});

export type Provider = z.output<typeof providerSchema>;

const providers = z
  .string()
  .default('[]')
  .transform((json) => attempt(() => z.array(providerSchema).parse(JSON.parse(json)))[1])
  .pipe(
    z.custom<Provider[]>(
      Array.isArray,
      'must be a JSON list of {id, name, issuer (https), clientId, clientSecret}',
    ),
  );

export const accountSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().optional(),
  OIDC_PROVIDERS: providers,
  AUTH_RETURN_URLS: commaList.transform((urls) => ['licol://auth', ...urls]),
};
