import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { PortalAnswer } from './answer';

export interface LoopbackSite {
  origin: string;
  close: () => Promise<void>;
}

export function sendAnswer(response: ServerResponse, { status, headers, body }: PortalAnswer): void {
  response.writeHead(status, headers).end(body);
}

/** Serves on loopback, by default on any free port. */
export async function listenOnLoopback(
  handle: (request: { path: string; origin: string }, response: ServerResponse) => Promise<void>,
  port = 0,
): Promise<LoopbackSite> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  server.on('request', (request, response: ServerResponse) => {
    handle({ path: request.url ?? '/', origin }, response).catch((error: Error) => response.destroy(error));
  });
  return {
    origin,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
