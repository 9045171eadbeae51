import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { accountFeatures } from './account-features';
import { App } from './app';
import { DataProvider } from './data/hooks/data-provider';
import { createQueryClient } from './data/hooks/query-client';
import { createSession, type Session } from './data/session/session';
import type { Services } from './services';

/** Registers the app. The session is returned for work that the system starts with no screen. */
export function start(services: Services): Session {
  const { Overlay } = services;
  const session = createSession(services, accountFeatures(services));
  const queryClient = createQueryClient(session);
  void session.restore();

  registerRootComponent(function Root(): ReactNode {
    return (
      <DataProvider services={services} session={session} queryClient={queryClient}>
        <App>{Overlay && <Overlay />}</App>
      </DataProvider>
    );
  });
  return session;
}
