import { setTimeout } from 'node:timers/promises';

/** Lets a test make API calls answer 401, 429 or 500, or stall. It is no part of the built server. */
export function createFaults() {
  let faults = [];
  return {
    /** `fault` is a status, or 'stall' to answer nothing for longer than the app waits. */
    add: (path, fault, { times = Infinity, method = undefined, body = {} } = {}) =>
      void faults.push({ path, fault, times, method, body }),
    clear: () => void (faults = []),
    feature: {
      routes(api, { stopping }) {
        api.addHook('onRequest', async (request, reply) => {
          const due = faults.find(
            ({ path, times, method }) =>
              times > 0 && request.url.startsWith(`/api${path}`) && (method ?? request.method) === request.method,
          );
          if (!due) return;
          due.times--;
          if (due.fault === 'stall') await setTimeout(12_000, null, { signal: stopping }).catch(() => {});
          const status = due.fault === 'stall' ? 504 : due.fault;
          const code = { 401: 'unauthorized', 429: 'rate_limited' }[status] ?? 'server_error';
          return reply.status(status).send({ code, message: 'A fault that the test asked for.', ...due.body });
        });
      },
    },
  };
}
