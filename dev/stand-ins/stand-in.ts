import type { FastifyInstance } from 'fastify';

export interface StandInAddresses {
  /** Where this stand-in's routes are served, prefix included. */
  url: string;
  /** The Dawnline API, for stand-ins that call it back. */
  apiUrl: string;
}

/** An outside HTTP service, played locally. */
export interface StandIn {
  prefix: string;
  routes: (server: FastifyInstance, addresses: StandInAddresses) => Promise<void> | void;
  /** The server settings that point the API at it. */
  settings: (addresses: StandInAddresses) => Record<string, string>;
}
