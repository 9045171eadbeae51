import { z } from 'zod';

const thrownSchema = z
  .object({ name: z.unknown(), code: z.unknown(), message: z.unknown() })
  .partial()
  .catch({});

/** iOS names the cause in `code`, Android in `message` and a browser in `name`. */
const CAUSES = [
  ['dismissed', /ERR_USER_CANCELLED|UserCancelled|NoCredentials|NotAllowedError/],
  ['alreadyOnDevice', /InvalidStateError/],
  ['needsScreenLock', /ERR_BIOMETRIC/],
  ['unsupported', /ERR_NOT_SUPPORTED|NotSupported/],
] as const;

/** The system's passkey sheet closed without a passkey. */
export class PasskeyPromptError extends Error {
  /** `dismissed` includes having no passkey to offer, since only Android tells the two apart. */
  readonly reason: (typeof CAUSES)[number][0] | 'failed';

  constructor(cause: unknown) {
    super('The passkey prompt ended without a passkey', { cause });
    const words = Object.values(thrownSchema.parse(cause)).join(' ');
    this.reason = CAUSES.find(([, pattern]) => pattern.test(words))?.[0] ?? 'failed';
  }
}
