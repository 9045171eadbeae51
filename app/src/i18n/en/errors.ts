/** Keyed by the code of an API refusal, or of a failure on the device. */
export const errors = {
  unreachable: 'Dawnline could not be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  storageFull: 'This device is out of storage. Free some space and try again.',
  unexpected: 'Something went wrong. Please try again.',
  unauthorized: 'You were signed out. Sign in again to carry on; nothing was lost.',
  accountDeleted: 'This account was deleted, so you were signed out.',
  invalidRequest: 'That was not accepted. Check it and try again.',
  wrongCode: 'That code is wrong or has expired. Check it, or send a new one.',
  premiumRequired: 'This needs Premium.',
  notFound: 'That is no longer there.',
  tooLarge: 'That is too large to send.',
  rateLimited: 'Too many tries. Wait a while, then try again.',
  internal: 'Something went wrong on our side. Please try again.',
  unavailable: 'Dawnline is unavailable just now. Try again in a moment.',
  mailUnavailable: 'The email could not be sent. Try again in a moment.',
  passkeyRefused: 'That passkey was not accepted. Please try again.',
  unknownPasskey:
    'That passkey no longer belongs to an account. Use your email, or create an account.',
  passkeyTaken: 'That passkey is already in use.',
  tooManyPasskeys: 'Your account cannot hold more passkeys. Remove one first.',
  lastSignInMethod: 'This is your only way in. Add an email or another passkey first.',
  emailTaken: 'That address already has its own Dawnline account. Use another address.',
  emailAlreadySet: 'Your account already has an email address.',
  downloadFailed:
    'The download did not finish. Check your connection and free space, then try again.',
} as const;
