import type { GlanceSurface } from './snapshot';

/** The part of react-native-watch-connectivity that the app uses. */
interface WatchLink {
  updateApplicationContext: (context: { snapshot: string }) => void;
  watchEvents: {
    on(event: 'installed', listener: () => void): unknown;
    on(event: 'reachability', listener: () => void): unknown;
  };
}

/** The system keeps the latest context and delivers it when the watch is next in reach. */
export function watchSurface({ updateApplicationContext, watchEvents }: WatchLink): GlanceSurface {
  let latest: string | null = null;
  function send(): void {
    if (latest) updateApplicationContext({ snapshot: latest });
  }

  // A context is refused until the link is up and the watch has the app.
  watchEvents.on('installed', send);
  watchEvents.on('reachability', send);

  return (snapshot) => {
    latest = JSON.stringify(snapshot);
    send();
  };
}
