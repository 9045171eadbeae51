import type { FastifyInstance } from 'fastify';
import { signInBrowser } from './consent-routes';
import { controlsSchema } from './controls';
import { revoke } from './service';
import type { Stage } from './stage';

interface OfAccount {
  Params: { id: string };
}

export function addControlRoutes(server: FastifyInstance, { provider, accounts }: Stage): void {
  server.get<OfAccount>('/accounts/:id', ({ params }) =>
    controlsSchema.parse(accounts.open(provider, params.id)),
  );

  server.put<OfAccount>('/accounts/:id', ({ params, body }) => {
    const changed = controlsSchema.partial().parse(body);
    return controlsSchema.parse(Object.assign(accounts.open(provider, params.id), changed));
  });

  // As its owner would, signed in at the service.
  server.post<OfAccount>('/accounts/:id/revoke', ({ params }, reply) => {
    const account = accounts.open(provider, params.id);
    revoke({ account });
    return signInBrowser(reply, account)
      .header('access-control-allow-credentials', 'true')
      .send({});
  });
}
