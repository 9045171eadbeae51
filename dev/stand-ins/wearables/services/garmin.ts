import { DAY_MS, addDays, type LocalDate } from '@dawnline/core/time/days';
import { localDateAt } from '@dawnline/core/time/zones';
import { newestDateOf } from '../days';
import {
  KEYS,
  revoke,
  type Answer,
  type Endpoint,
  type PlayedService,
  type Request,
} from '../service';
import { SUMMARY_TYPES, type SummaryType } from './garmin-summaries';

const API = '/wellness-api/rest';
const HISTORY_MS = 30 * DAY_MS;

function failure(status: number, errorMessage: string): Answer {
  return { status, body: { errorMessage } };
}

async function push(
  { account, history, apiUrl }: Request,
  type: SummaryType,
  from: LocalDate,
): Promise<void> {
  const records = type.list(history, { from }).map((record) => ({ userId: account.id, ...record }));
  if (records.length === 0 || !account.scopes.includes(type.permission)) return;
  await fetch(`${apiUrl}/v1/wearables/garmin/webhook/${KEYS.WEBHOOK_SECRET}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'garmin-client-id': KEYS.CLIENT_ID },
    body: JSON.stringify({ [type.name]: records }),
  });
}

/** No watch uploads anything here, so new days are pushed when the server checks on the grant. */
async function permissions(request: Request): Promise<Answer> {
  const { account, now } = request;
  const { pushedThrough } = account;
  account.pushedThrough = newestDateOf(account, now);
  if (pushedThrough) {
    for (const type of SUMMARY_TYPES) await push(request, type, addDays(pushedThrough, 1));
  }
  return { body: { permissions: account.scopes } };
}

function backfill(type: SummaryType): Endpoint {
  return {
    route: `GET ${API}/backfill/${type.name}`,
    scope: 'HISTORICAL_DATA_EXPORT',
    async answer(request) {
      const { account, fields, now } = request;
      const start = Number(fields.summaryStartTimeInSeconds) * 1000;
      if (start < now - HISTORY_MS) {
        return failure(
          400,
          `start is before min start time ${new Date(now - HISTORY_MS).toISOString()}`,
        );
      }
      const asked = [type.name, start, fields.summaryEndTimeInSeconds].join();
      if (account.backfills?.includes(asked)) return failure(409, 'duplicate backfill');
      account.backfills = [...(account.backfills ?? []), asked];
      await push(request, type, localDateAt(start, 0));
      return { status: 202 };
    },
  };
}

/** Where a ping points. Without its pull token nothing can be fetched. */
function pull(type: SummaryType): Endpoint {
  return {
    route: `GET ${API}/${type.name}`,
    scope: type.permission,
    answer({ history, fields }) {
      if (!fields.token) return failure(400, 'InvalidPullTokenException');
      const from = localDateAt(Number(fields.uploadStartTimeInSeconds) * 1000, 0);
      return { body: type.list(history, { from }) };
    },
  };
}

export const garmin: PlayedService = {
  paths: {
    AUTHORIZE_URL: '/oauth2Confirm',
    TOKEN_URL: '/di-oauth2-service/oauth/token',
    API_URL: API,
    USER_API_URL: API,
  },
  choices: {
    HEALTH_EXPORT: 'Sleep and daily health',
    ACTIVITY_EXPORT: 'Workouts',
    HISTORICAL_DATA_EXPORT: 'Past data',
  },
  clientAuth: 'body',
  needsPkce: true,
  rotation: { lifeSeconds: 86_400, oldPairEnds: 'atOnce' },
  tokenReply: (standard) => ({ body: { ...standard, refresh_token_expires_in: 7_776_000 } }),
  refusals: {
    unauthorized: failure(401, 'Token is not active'),
    scope: failure(412, 'Permission is missing'),
  },
  endpoints: [
    { route: `GET ${API}/user/id`, answer: ({ account }) => ({ body: { userId: account.id } }) },
    { route: `GET ${API}/user/permissions`, answer: permissions },
    { route: `DELETE ${API}/user/registration`, answer: revoke },
    ...SUMMARY_TYPES.map(backfill),
    ...SUMMARY_TYPES.map(pull),
  ],
};
