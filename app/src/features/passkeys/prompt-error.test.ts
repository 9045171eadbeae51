import { expect, test } from 'vitest';
import { PasskeyPromptError } from './prompt-error';

const native = (code: string, message: string) => Object.assign(new Error(message), { code });

test.each([
  [native('ERR_USER_CANCELLED', 'Der Vorgang konnte nicht abgeschlossen werden.'), 'dismissed'],
  [native('ERR_BIOMETRIC', 'Biometrics must be enabled'), 'needsScreenLock'],
  [native('Passkey Get', 'NoCredentials'), 'dismissed'],
  [native('Passkey Create', 'UserCancelled'), 'dismissed'],
  [native('Passkey Create', 'DomError: InvalidStateError - excluded'), 'alreadyOnDevice'],
  [native('Passkey Get', 'NotSupported'), 'unsupported'],
  [native('Passkey Get', 'NotConfigured'), 'failed'],
  [new DOMException('Timed out', 'NotAllowedError'), 'dismissed'],
  [undefined, 'failed'],
])('%s is read as %s', (thrown, reason) => {
  expect(new PasskeyPromptError(thrown).reason).toBe(reason);
});
