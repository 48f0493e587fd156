import type { Services } from '../../services';
import { clearUnneeded } from './clearing';
import { fetchAhead } from './fetch-ahead';

export { PREVIEW } from './renditions';
export { mediaFeature } from './routes';

/** One server at a time, so that a host's rate holds. It never fails a run. */
function chore(services: Services, work: () => Promise<void>): Promise<void> {
  return services.exclusively('media', work).catch((err: unknown) => {
    if (!services.stopping.aborted) services.log.error({ err }, 'Could not tend the media store');
  });
}

/** Fetches the photos that people will want first, and clears those that nothing needs. */
export async function tendMedia(services: Services): Promise<void> {
  for (const work of [clearUnneeded, fetchAhead]) await chore(services, () => work(services));
}

/** A home saved this morning may be sold, and its photos taken down, before tonight's run. */
export const keepSavedPhotos = (services: Services): Promise<void> =>
  chore(services, () => fetchAhead(services, { savedOnly: true }));
