import { accountRoutes } from '@dawnline/core/api/accounts';
import { smtpMailer } from '@dawnline/server/mail/mailer';
import { expect, onTestFinished, test } from 'vitest';
import { createApi } from '@/data/api/api-client';
import { failureCode } from '@/data/api/api-error';
import { startInbox } from '../support/smtp-inbox';
import { startTestServer } from '../support/test-server';

test('while SMTP is stopped the user is told, and loses neither their code nor their tries', async () => {
  const inbox = await startInbox();
  const mailer = smtpMailer(inbox.env.SMTP_URL!, inbox.env.MAIL_FROM!);
  const server = await startTestServer({ services: { mailer } });
  onTestFinished(server.close);
  const api = createApi(server.url);
  const email = 'early.riser@example.com';
  const askForCode = () => api.call(accountRoutes.requestEmailCode, { body: { email } });
  const signIn = (code) => api.call(accountRoutes.verifyEmailCode, { body: { email, code } });

  await askForCode();
  const { code } = await inbox.newest();
  await inbox.close();
  for (let tries = 0; tries < 6; tries++) {
    expect(await askForCode().catch(failureCode)).toBe('mailUnavailable');
  }
  const { user } = await signIn(code);

  const restarted = await startInbox(inbox.port);
  onTestFinished(restarted.close);
  await askForCode();
  expect(await signIn((await restarted.newest()).code)).toMatchObject({ user });
  expect(server.logLines.join('')).toContain('SMTP_URL');
  expect(server.logLines.join('')).not.toContain(email);
});
