import { closeServices, openServices, type ServerServices } from './services';
import { readSettings } from './settings';
import { exitOnStartError } from './start-error';

export type Role = (services: ServerServices) => Promise<{ stop: () => Promise<void> }>;

/** Runs the roles on the real services until a signal comes, then lets their work finish. */
export async function runProcess(...roles: Role[]): Promise<void> {
  try {
    const services = await openServices(readSettings(process.env));
    // The listeners stay, since one Ctrl-C arrives twice: from the terminal and through npm.
    const signalled = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    const running = await Promise.all(roles.map((start) => start(services)));
    await signalled;
    services.log.info('Shutting down');
    await Promise.all(running.map((role) => role.stop()));
    await closeServices(services);
  } catch (error) {
    exitOnStartError(error);
  }
}
