import type { Services } from '../../services';
import { clearUnneeded } from './clearing';
import { fetchAhead } from './fetch-ahead';

export { PREVIEW } from './renditions';
export { mediaFeature } from './routes';

/** Fetches the photos that people will want first, and clears those that nothing needs. It never fails a run. */
export async function tendMedia(services: Services): Promise<void> {
  for (const chore of [clearUnneeded, fetchAhead]) {
    await chore(services).catch((err: unknown) => {
      if (!services.stopping.aborted) services.log.error({ err }, 'Could not tend the media store');
    });
  }
}
