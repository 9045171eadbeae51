import { addEmailRoutes } from '@dawnline/core/api/add-email';
import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import { redeemCode } from '../accounts/email-codes';
import { limitSignInStep } from '../accounts/sign-in-limits';
import { inTransaction } from '../db/database';
import { implement } from '../http/endpoint';
import { addEmail } from './add-email';
import { beginRegistration, verifyRegistration } from './registration';
import { addPasskey, passkeysOf, removePasskey } from './stored-passkeys';

export const managingRoutes = [
  implement(passkeyRoutes.listPasskeys, async ({ services, user }) => ({
    passkeys: await passkeysOf(services.database, user.id),
  })),

  implement(passkeyRoutes.beginAddingPasskey, async ({ services, ip, user }) => {
    await limitSignInStep(services, 'beginAddingPasskey', ip);
    return beginRegistration(services, user, { purpose: 'add', userId: user.id });
  }),

  implement(passkeyRoutes.finishAddingPasskey, async ({ services, user: { id }, body }) => {
    const { passkey } = await verifyRegistration(services, body, { purpose: 'add', userId: id });
    await inTransaction(services.database, (tx) => addPasskey(tx, id, passkey));
    return { passkeys: await passkeysOf(services.database, id) };
  }),

  implement(passkeyRoutes.removePasskey, async ({ services: { database }, user, params }) => {
    await inTransaction(database, (tx) => removePasskey(tx, user.id, params.id));
    return { passkeys: await passkeysOf(database, user.id) };
  }),

  implement(addEmailRoutes.addEmail, async ({ services, ip, user, body: { email, code } }) => {
    await limitSignInStep(services, 'verifyEmailCode', ip);
    // The code comes first, so only an address's owner can learn that it has an account.
    await redeemCode(services, email, code);
    return addEmail(services.database, user.id, email);
  }),
];
