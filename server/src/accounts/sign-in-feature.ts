import { accountRoutes } from '@dawnline/core/api/accounts';
import { lte } from 'drizzle-orm';
import type { Feature } from '../feature';
import { implement } from '../http/endpoint';
import { mailCode, redeemCode } from './email-codes';
import { endSession, startSession } from './sessions';
import { limitCodesTo, limitSignInStep } from './sign-in-limits';
import { emailCodes, sessions } from './tables';
import { findOrCreateUser, updateUser } from './users';

export const signInFeature: Feature = {
  routes: [
    implement(accountRoutes.requestEmailCode, async ({ services, ip, body: { email } }) => {
      await limitSignInStep(services, 'requestEmailCode', ip);
      await limitCodesTo(services, email);
      await mailCode(services, email);
      return {};
    }),

    implement(accountRoutes.verifyEmailCode, async ({ services, ip, body: { email, code } }) => {
      await limitSignInStep(services, 'verifyEmailCode', ip);
      await redeemCode(services, email, code);
      const user = await findOrCreateUser(services.database, email, services.now());
      return startSession(services, user);
    }),

    implement(accountRoutes.signOut, async ({ services, tokenHash }) => {
      await endSession(services, tokenHash);
      return {};
    }),

    implement(accountRoutes.currentUser, ({ user }) => user),

    implement(accountRoutes.acceptDisclaimer, ({ services: { database, now }, user }) =>
      user.disclaimerAcceptedAt === null
        ? updateUser(database, user.id, { disclaimerAcceptedAt: now() })
        : user,
    ),
  ],

  cleanUp: async ({ database, now }) => {
    await database.delete(emailCodes).where(lte(emailCodes.expiresAt, now()));
    await database.delete(sessions).where(lte(sessions.expiresAt, now()));
  },
};
