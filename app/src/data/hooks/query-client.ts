import { QueryClient } from '@tanstack/react-query';
import type { Session } from '../session/session';
import type { SessionState } from '../session/session-state';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly string[] };
  }
}

/** A client whose queries are read again when their topics are written, and end with the account. */
export function createQueryClient(session: Session): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  function watch({ account }: SessionState): void {
    account?.store.subscribe((touched) => {
      const outdated = client.getQueryCache().findAll({
        predicate: ({ meta }) => meta?.topics?.some((topic) => touched.has(topic)) ?? false,
      });
      // Reads take turns, so the screen opened last goes ahead of those left behind it.
      for (const { queryKey } of outdated.reverse()) {
        void client.invalidateQueries({ predicate: (query) => query.queryKey === queryKey });
      }
    });
  }

  watch(session.state.getState());
  session.state.subscribe((state, previous) => {
    if (state.account === previous.account) return;
    if (previous.account) client.removeQueries();
    watch(state);
  });
  return client;
}
