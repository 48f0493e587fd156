import { addressesOf, listenOnLoopback, PORTALS, sendAnswer, type LoopbackSite } from '@haabaan/sample-market';
import type { Services } from '../../services';
import { parseSources, type Source } from '../sources';
import { answerFor, portalState } from './portal-state';
import { relocate, storedOrigin } from './relocate';

/** The portals are this same process, so there is nobody to be gentle with. */
const REQUESTS_PER_SECOND = 1000;

/** A command has no server, so it serves the portals itself: where they last were if it can, which keeps photos cached. */
async function openPortals(services: Services): Promise<LoopbackSite> {
  const { publicUrl } = services.settings;
  if (portalState(services).mounted) return { origin: publicUrl, close: async () => {} };
  const listen = (port: number): Promise<LoopbackSite> =>
    listenOnLoopback(async (request, response) => sendAnswer(response, await answerFor(services, request)), port);
  return listen(Number(new URL((await storedOrigin(services)) ?? publicUrl).port)).catch(() => listen(0));
}

/** Serves the sample portals as they are at `at` for as long as `work` reads them. */
export function withSampleSources<Result>(
  services: Services,
  work: (sources: Source[]) => Promise<Result>,
  at: Date = services.now(),
): Promise<Result> {
  return services.exclusively('sample-market', async () => {
    const state = portalState(services);
    const { origin, close } = await openPortals(services);
    const entries = PORTALS.map((portal) => ({
      portal: portal.name,
      format: portal.format,
      location: addressesOf(portal, origin).feed,
      requestsPerSecond: REQUESTS_PER_SECOND,
    }));
    try {
      state.heldAt = at;
      await relocate(services, origin);
      return await work(parseSources(entries, services.settings.dataDir));
    } finally {
      state.heldAt = undefined;
      await close();
    }
  });
}
