import Fastify from 'fastify';
import type { Behaviour } from '../../dev/stand-ins/model/behaviours';
import { scriptedModel } from '../../dev/stand-ins/model/scripted-model';

/** The scripted model on a loopback port, with every request that reached it. */
export async function startModelServer() {
  const server = Fastify({ forceCloseConnections: true });
  const requests: { body: unknown; authorization?: string }[] = [];
  server.addHook('preHandler', async ({ method, body, headers: { authorization } }) => {
    if (method === 'POST') requests.push({ body, authorization });
  });
  await scriptedModel().routes(server, { url: '', apiUrl: '' });
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${address}/v1`,
    requests,
    /** Also forgets the requests so far. */
    async behave(behaviour: Behaviour) {
      requests.length = 0;
      await server.inject({ method: 'PUT', url: '/behaviour', body: { behaviour } });
    },
    close: () => server.close(),
  };
}

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;
