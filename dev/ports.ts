export const DEFAULT_APP_PORT = 8081;

export interface Ports {
  app: number;
  api: number;
  standIns: number;
  smtp: number;
}

/** The rest follow the app's port, so a page can find them from its own address. */
export function portsFrom(app: number): Ports {
  return { app, api: app + 1, standIns: app + 2, smtp: app + 3 };
}
