import { z } from 'zod';

export const accountSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().optional(),
};
