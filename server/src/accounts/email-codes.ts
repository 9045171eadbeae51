import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@dawnline/core/api/accounts';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { and, eq, gt, sql } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import type { Mail } from '../mail/mailer';
import { keyedHash } from '../secrets';
import type { ServerServices } from '../services';
import { refundCodesTo } from './sign-in-limits';
import { emailCodes } from './tables';

const CODE_LIFE_MIN = 10;
const TRIES_PER_CODE = 5;

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Dawnline code`,
    text: [
      `Enter ${code} in Dawnline to sign in.`,
      `The code works once, for ${CODE_LIFE_MIN} minutes. If you did not ask for it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

/** Once sent, it replaces any earlier code. No account is looked up, so none is given away. */
export async function mailCode(services: ServerServices, email: string): Promise<void> {
  const { settings, database, mailer, now, log } = services;
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  try {
    await mailer.send(codeMail(email, code));
  } catch (err) {
    log.error({ err }, 'The server at SMTP_URL did not take a sign-in code');
    await refundCodesTo(services, email);
    throw new ApiError(503, 'mailUnavailable', 'The code could not be mailed. Try again shortly.');
  }
  const fresh = {
    codeHash: keyedHash(settings.SECRET_KEY, email, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: now() + CODE_LIFE_MIN * MINUTE_MS,
  };
  await database
    .insert(emailCodes)
    .values({ emailHash: keyedHash(settings.SECRET_KEY, email), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.emailHash, set: fresh });
}

/** One statement checks the code and uses up a try, so parallel guesses gain nothing. */
export async function redeemCode(
  { settings, database, now }: ServerServices,
  email: string,
  code: string,
): Promise<void> {
  const isRight = eq(emailCodes.codeHash, keyedHash(settings.SECRET_KEY, email, code));
  const [attempt] = await database
    .update(emailCodes)
    .set({ triesLeft: sql`case when ${isRight} then 0 else ${emailCodes.triesLeft} - 1 end` })
    .where(
      and(
        eq(emailCodes.emailHash, keyedHash(settings.SECRET_KEY, email)),
        gt(emailCodes.triesLeft, 0),
        gt(emailCodes.expiresAt, now()),
      ),
    )
    .returning({ isRight });
  if (!attempt?.isRight) throw new ApiError(400, 'wrongCode', 'The code is wrong or has expired.');
}

export async function forgetCode(
  { settings, database }: ServerServices,
  email: string,
): Promise<void> {
  await database
    .delete(emailCodes)
    .where(eq(emailCodes.emailHash, keyedHash(settings.SECRET_KEY, email)));
}
