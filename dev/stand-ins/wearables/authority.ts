import { createHash, randomUUID } from 'node:crypto';
import type { Instant } from '@dawnline/core/time/zones';
import type { Account, TokenPair } from './accounts';
import { KEYS, refusalsOf, type Answer, type Fields, type PlayedService } from './service';

/** Withings' limit, which is the tightest. */
const CODE_LIFE_MS = 30_000;

interface Consent {
  /** The query of the consent page. */
  asked: Fields;
  scopes: string[];
  expiresAt: Instant;
}

/** A service's codes and tokens. Each begins with its account's id and a dot. */
export interface Authority {
  issueCode: (account: Account, asked: Fields, scopes: string[]) => string;
  knowsClient: (fields: Fields, authorization: string | undefined) => boolean;
  exchange: (account: Account, fields: Fields) => Answer;
  refresh: (account: Account, fields: Fields) => Answer;
  admits: (account: Account, accessToken: string | undefined) => boolean;
}

export function createAuthority(service: PlayedService, now: () => Instant): Authority {
  const { rotation, clientAuth, needsPkce } = service;
  const refusals = refusalsOf(service);
  const consents = new Map<string | undefined, Consent>();
  const secretFor = ({ id }: Account): string => `${id}.${randomUUID()}`;

  function issuePair(account: Account, replaces?: string): Answer {
    const pair: TokenPair = {
      access: secretFor(account),
      refresh: rotation ? secretFor(account) : null,
      expiresAt: rotation ? now() + rotation.lifeSeconds * 1000 : null,
      replaces,
    };
    account.pairs.push(pair);
    const lasting = rotation && { refresh_token: pair.refresh, expires_in: rotation.lifeSeconds };
    return service.tokenReply(
      { token_type: 'bearer', access_token: pair.access, ...lasting },
      account,
    );
  }

  function isProven({ asked }: Consent, { redirect_uri, code_verifier = '' }: Fields): boolean {
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    return (
      redirect_uri === asked.redirect_uri && (!needsPkce || challenge === asked.code_challenge)
    );
  }

  return {
    issueCode(account, asked, scopes) {
      const code = secretFor(account);
      consents.set(code, { asked, scopes, expiresAt: now() + CODE_LIFE_MS });
      return code;
    },
    knowsClient: ({ client_id, client_secret }, authorization) =>
      clientAuth === 'basic'
        ? authorization === `Basic ${btoa(`${KEYS.CLIENT_ID}:${KEYS.CLIENT_SECRET}`)}`
        : client_id === KEYS.CLIENT_ID && client_secret === KEYS.CLIENT_SECRET,
    exchange(account, fields) {
      const consent = consents.get(fields.code);
      consents.delete(fields.code);
      if (!consent || consent.expiresAt < now() || !isProven(consent, fields)) return refusals.code;
      account.scopes = consent.scopes;
      return issuePair(account);
    },
    refresh(account, { refresh_token }) {
      const spent = account.pairs.find(({ refresh }) => refresh === refresh_token);
      if (!spent) return refusals.refresh;
      if (rotation?.oldPairEnds === 'onFirstUse') return issuePair(account, spent.access);
      account.pairs = account.pairs.filter((pair) => pair !== spent);
      return issuePair(account);
    },
    admits(account, accessToken) {
      const pair = account.pairs.find(({ access }) => access === accessToken);
      if (!pair || (pair.expiresAt ?? Infinity) <= now()) return false;
      account.pairs = account.pairs.filter(({ access }) => access !== pair.replaces);
      return true;
    },
  };
}
