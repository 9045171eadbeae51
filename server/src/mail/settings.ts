import { z } from 'zod';

export const mailSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@'),
};
