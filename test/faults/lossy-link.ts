import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Passes requests on to the API, and hangs up instead of passing back the replies that it loses. */
export async function startLossyLink(apiUrl: string, losesReply: (path: string) => boolean) {
  const link = createServer((incoming, outgoing) => {
    const { url: path = '', method, headers } = incoming;
    const onward = request(apiUrl + path, { method, headers }, (reply) => {
      if (losesReply(path)) reply.resume().on('end', () => outgoing.destroy());
      else reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
    });
    incoming.pipe(onward);
  }).listen(0, '127.0.0.1');
  await once(link, 'listening');
  return {
    url: `http://127.0.0.1:${(link.address() as AddressInfo).port}`,
    close: () => link.close().closeAllConnections(),
  };
}
