import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const REQUEST_GRACE_MS = 5000;
/** Under the 30 seconds after which Kubernetes kills a process. */
const STOP_LIMIT_MS = 25_000;

/** Resolves on SIGINT or SIGTERM. A repeat is ignored, since under npm one Ctrl-C arrives twice. */
export async function stopRequested(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => {
    console.error(
      `Could not stop cleanly in ${STOP_LIMIT_MS / 1000} seconds. The next start takes up any unfinished run.`,
    );
    process.exit(1);
  }, STOP_LIMIT_MS).unref();
}

/** Returns a way to close the app that answers the requests under way, but waits for no stalled client. */
export function gentleCloser(app: FastifyInstance): () => Promise<void> {
  // Node's own list leaves out WebSockets.
  const connections = new Set<Socket>();
  app.server.on('connection', (socket) => connections.add(socket.once('close', () => connections.delete(socket))));
  return async () => {
    const timers = [
      setInterval(() => app.server.closeIdleConnections(), 50),
      setTimeout(() => connections.forEach((socket) => socket.destroy()), REQUEST_GRACE_MS),
    ];
    await app.close().finally(() => timers.forEach(clearTimeout));
  };
}
