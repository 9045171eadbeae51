import { z } from 'zod';
import { ProviderFault } from '../provider/fault';
import type { Reply } from '../provider/wearable';

// Withings answers HTTP 200 to nearly everything. Only `status: 0` inside the body is success.

const NOT_AUTHENTICATED = [100, 101, 102, 200, 343, 401];
const NOT_ALLOWED = [214, 277, 2553, 2555];
const TOO_MANY_REQUESTS = 601;
const BAD_PARAMETERS = 503;

const envelopeSchema = z.object({
  status: z.number(),
  body: z.unknown().optional(),
  error: z.string().catch(''),
});

export function unwrap(body: unknown): unknown {
  return envelopeSchema.parse(body).body;
}

function failureIn({ status, body }: Reply): z.infer<typeof envelopeSchema> | null {
  const { data } = envelopeSchema.safeParse(body);
  return status === 200 && data?.status ? data : null;
}

function passingFault(status: number): ProviderFault {
  return new ProviderFault(status === TOO_MANY_REQUESTS ? 'throttled' : 'unreachable');
}

export function dataFault(reply: Reply): ProviderFault | null {
  const failure = failureIn(reply);
  if (!failure) return null;
  if (NOT_AUTHENTICATED.includes(failure.status)) return new ProviderFault('accessRevoked');
  if (NOT_ALLOWED.includes(failure.status)) return new ProviderFault('partlyShared');
  return passingFault(failure.status);
}

export function tokenFault(reply: Reply): ProviderFault | null {
  const failure = failureIn(reply);
  if (!failure) return null;
  const { status, error } = failure;
  if (/client.?(id|secret)/i.test(error)) return new ProviderFault('misconfigured');
  const isRefused =
    NOT_AUTHENTICATED.includes(status) ||
    (status === BAD_PARAMETERS && /refresh.?token/i.test(error));
  return isRefused ? new ProviderFault('refreshRefused') : passingFault(status);
}
