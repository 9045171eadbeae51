import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { accountFeatures } from './account-features';
import { App } from './app';
import { DataProvider } from './data/hooks/data-provider';
import { createQueryClient } from './data/hooks/query-client';
import { createSession } from './data/session/session';
import { startPublishing } from './glance/publisher';
import type { Services } from './services';

interface RunningApp {
  /** Syncs, then updates the widgets and the watch. False if the sync failed. */
  refresh: () => Promise<boolean>;
}

export function start(services: Services): RunningApp {
  const { Overlay } = services;
  const session = createSession(services, accountFeatures(services));
  const queryClient = createQueryClient(session);
  const publishGlance = startPublishing(services, session);
  session.state.subscribe(({ settings: { appearance } }, previous) => {
    if (appearance !== previous.settings.appearance) services.setAppearance(appearance);
  });
  void session.restore();

  registerRootComponent(function Root(): ReactNode {
    return (
      <DataProvider services={services} session={session} queryClient={queryClient}>
        <App>{Overlay && <Overlay />}</App>
      </DataProvider>
    );
  });

  return {
    async refresh() {
      await session.restore();
      const sync = session.state.getState().account?.sync;
      await sync?.refresh();
      await publishGlance();
      return !sync?.status.getState().failure;
    },
  };
}
