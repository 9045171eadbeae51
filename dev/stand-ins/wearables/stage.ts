import type { WearableProvider } from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';
import type { Account, Accounts } from './accounts';
import type { Authority } from './authority';
import type { Fault } from './controls';
import type { Fields, PlayedService } from './service';

export interface SeenCall {
  account: Account;
  path: string;
  fields: Fields;
}

/** Sees each call before it is answered, and can delay it or give it a fault of its own. */
export type Intercept = (call: SeenCall) => Promise<Fault | undefined> | Fault | undefined;

/** All that one service's routes work with. */
export interface Stage {
  provider: WearableProvider;
  service: PlayedService;
  accounts: Accounts;
  authority: Authority;
  apiUrl: string;
  now: () => Instant;
  intercept?: Intercept;
}
