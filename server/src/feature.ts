import type { User } from '@dawnline/core/records/user';
import type { FastifyInstance } from 'fastify';
import type { Endpoint } from './http/endpoint';
import type { Schedule, Task } from './jobs/task';
import type { ServerServices } from './services';

type UserHook = (services: ServerServices, user: User) => Promise<void>;

/** What one part of the product adds to the API and the worker. */
export interface Feature {
  routes?: Endpoint[];
  /** Routes that others than the app call, such as webhooks. Its parsers and hooks stay its own. */
  outsideRoutes?: (server: FastifyInstance, services: ServerServices) => Promise<void> | void;
  tasks?: Task[];
  cron?: Schedule[];
  /** Runs before a pull with `refresh` is read. The pull waits, so slow work belongs in a task. */
  onRefresh?: UserHook;
  beforeAccountDeletion?: UserHook;
  /** Deletes rows that have expired. Runs every hour. */
  cleanUp?: (services: ServerServices) => Promise<void>;
}
