import type { Drafts } from '@dawnline/core/records/collections';
import type { User } from '@dawnline/core/records/user';
import { cleanup } from '@testing-library/react-native';
import merge from 'lodash/merge.js';
import type { ReactNode } from 'react';
import { DataProvider } from '@/data/hooks/data-provider';
import { createQueryClient } from '@/data/hooks/query-client';
import { createSession } from '@/data/session/session';
import type { Services } from '@/services';
import { UiProvider } from '@/ui/ui-provider';
import { nodeServices, type NodeServices } from '../../dev/device/node-services';
import { startMemoryApi } from './memory-api/memory-api';
import { memoryPhotoFiles } from './memory-photo-files';

export const api = startMemoryApi();
const closers: (() => Promise<void>)[] = [];

afterEach(async () => {
  cleanup();
  for (const close of closers.splice(0)) await close();
  api.reset();
});
afterAll(api.close);

/** The app's real providers, session and database over the in-memory API. Render with `wrapper`. */
export async function signedOutApp(standIns: Partial<Services> = {}) {
  const services = {
    ...nodeServices(api.url),
    photoFiles: memoryPhotoFiles(),
    billing: null,
    sharing: { download: async () => async () => {}, discard: () => {} },
    ...standIns,
  } as Services & NodeServices;
  const session = createSession(services, []);
  const queryClient = createQueryClient(session);
  // A timer for collecting old queries would keep Jest from ending.
  const keep = { gcTime: Infinity };
  queryClient.setDefaultOptions(
    merge(queryClient.getDefaultOptions(), { queries: keep, mutations: keep }),
  );
  await session.restore();
  closers.push(session.wipe);

  const wrapper = ({ children }: { children: ReactNode }) => (
    <DataProvider services={services} session={session} queryClient={queryClient}>
      <UiProvider appearance="light">{children}</UiProvider>
    </DataProvider>
  );
  return { services, session, wrapper };
}

interface Setup {
  user?: Partial<Omit<User, 'id'>>;
  /** Already on the server, and pulled before this resolves. */
  records?: Drafts;
  services?: Partial<Services>;
}

export async function signedInApp({ user, records = {}, services }: Setup = {}) {
  const app = await signedOutApp(services);
  const server = api.signIn({ disclaimerAcceptedAt: Date.now(), ...user });
  server.records.save(records);
  await app.session.signIn({ token: server.token, user: { ...server.user } });
  const account = app.session.state.getState().account!;
  await account.sync.run();
  return { ...app, account, server };
}
