import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { mailInbox, type ReceivedMail } from '../../dev/stand-ins/mail-inbox';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The development inbox by itself: real SMTP on a loopback port. */
export async function startInbox(chosenPort?: number) {
  const port = chosenPort ?? (await freePort());
  const addresses = { url: '', apiUrl: '' };
  const { routes, settings } = mailInbox(port);
  const host = Fastify();
  await routes(host, addresses);
  return {
    port,
    env: settings(addresses),
    newest: async () => (await host.inject('/')).json<ReceivedMail[]>()[0]!,
    close: () => host.close(),
  };
}
