import type { Role } from '../run-process';
import { StartError } from '../start-error';
import { buildServer } from './server';

export const startApi: Role = async (services) => {
  const { HOST: host, PORT: port } = services.settings;
  const server = await buildServer(services);
  // Otherwise a request that ends during the shutdown holds it up for the whole keep-alive time.
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
  await server.listen({ host, port }).catch(({ message }: Error) => {
    throw new StartError(`The API cannot listen at HOST and PORT (${message}).`);
  });
  return { stop: () => server.close() };
};
