import { randomUUID } from 'node:crypto';
import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import { startSession } from '../accounts/sessions';
import { limitSignInStep } from '../accounts/sign-in-limits';
import { users } from '../accounts/tables';
import { ofLivingUser, userColumns } from '../accounts/users';
import { inTransaction } from '../db/database';
import { implement } from '../http/endpoint';
import { authenticate, beginAuthentication } from './authentication';
import { beginRegistration, verifyRegistration } from './registration';
import { addPasskey } from './stored-passkeys';

export const signInRoutes = [
  implement(passkeyRoutes.beginPasskeySignUp, async ({ services, ip }) => {
    await limitSignInStep(services, 'beginPasskeySignUp', ip);
    const id = randomUUID();
    return beginRegistration(services, { id, email: null }, { purpose: 'signUp', newUserId: id });
  }),

  implement(passkeyRoutes.finishPasskeySignUp, async ({ services, ip, body }) => {
    await limitSignInStep(services, 'finishPasskeySignUp', ip);
    const { passkey, newUserId } = await verifyRegistration(services, body, { purpose: 'signUp' });
    const user = await inTransaction(services.database, async (tx) => {
      const fields = { id: newUserId ?? undefined, createdAt: passkey.createdAt };
      const created = ofLivingUser(await tx.insert(users).values(fields).returning(userColumns));
      await addPasskey(tx, created.id, passkey);
      return created;
    });
    return startSession(services, user);
  }),

  implement(passkeyRoutes.beginPasskeySignIn, async ({ services, ip }) => {
    await limitSignInStep(services, 'beginPasskeySignIn', ip);
    return beginAuthentication(services);
  }),

  implement(passkeyRoutes.finishPasskeySignIn, async ({ services, ip, body }) => {
    await limitSignInStep(services, 'finishPasskeySignIn', ip);
    return startSession(services, await authenticate(services, body.credential));
  }),
];
