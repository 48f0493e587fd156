import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApplication } from '../application';
import type { Feature } from '../feature';
import { prepareSampleMarket, sampleMarketFeature } from '../features/sample-market';
import { Refusal } from '../http/refusal';
import { startSchedule } from '../jobs/schedule';
import { OperatorError } from '../operator-error';
import { openRuntime } from '../runtime';
import { lesserFaults, readSettings, requireProductionSettings, type Settings } from '../settings';
import { ownStore } from './ownership';
import { withProgress } from './progress-bar';
import { gentleCloser, stopRequested } from './shutdown';
import { taskRunner } from './tasks';

async function listen(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.listen({ port: settings.port, host: settings.host }).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message;
    throw new OperatorError(`Could not listen on ${settings.host}:${settings.port}: ${reason}. Set PORT or HOST.`);
  });
  settings.port = (app.server.address() as AddressInfo).port;
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${settings.port}`);
}

export async function serve({ jobs, lan }: { jobs: boolean; lan?: boolean }): Promise<void> {
  const settings = readSettings(process.env, { lan });
  requireProductionSettings(settings);
  const claim = await ownStore(settings, async (owner) => owner.destroy());
  if ('answer' in claim)
    throw new OperatorError(`Another haabaan process is using ${settings.dataDir}. Stop it or let it finish.`);

  const stopped = stopRequested();
  const closers: (() => Promise<unknown>)[] = [claim.ownership.release];
  try {
    const runtime = await openRuntime(settings, claim.ownership.location);
    const { services } = runtime;
    closers.push(runtime.close);
    void stopped.then(runtime.drain);

    const sampleMarket = settings.sourcesFile === null;
    let ready = !sampleMarket;
    const notYetReady: Feature = {
      routes: (api) =>
        void api.addHook('onRequest', async () => {
          if (!ready) throw new Refusal(503, 'starting', 'The sample market is still loading.');
        }),
    };
    const app = await createApplication(runtime, sampleMarket ? [notYetReady, sampleMarketFeature] : []);
    closers.push(gentleCloser(app));
    await listen(app, settings);
    if (sampleMarket) {
      await withProgress((report) => prepareSampleMarket(services, report)).catch((error: unknown) => {
        if (!services.stopping.aborted) throw error;
      });
    }
    if (services.stopping.aborted) return;
    ready = true;

    claim.ownership.accept(taskRunner(runtime.forJobs));
    if (jobs) closers.push(await startSchedule(runtime.forJobs));
    for (const fault of lesserFaults(settings)) services.log.warn(fault);
    console.log(`Haabaan is at ${settings.publicUrl}${sampleMarket ? ' with sample data' : ''}`);
    await stopped;
    claim.ownership.accept(null);
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
