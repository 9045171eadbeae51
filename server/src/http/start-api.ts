import type { Role } from '../run-process';
import { StartError } from '../start-error';
import { buildServer } from './server';

export const startApi: Role = async (services) => {
  const { HOST: host, PORT: port } = services.settings;
  const server = await buildServer(services);
  await server.listen({ host, port }).catch(({ message }: Error) => {
    throw new StartError(`The API cannot listen at HOST and PORT (${message}).`);
  });
  return { stop: () => server.close() };
};
