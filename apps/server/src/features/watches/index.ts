import type { Feature } from '../../feature';
import { hearOtherProcesses } from './announce';
import { alertRoutes, watchRoutes } from './routes';

export { matchWatches } from './match';

export const watchesFeature: Feature = {
  routes: (api, services) => {
    watchRoutes(api, services);
    alertRoutes(api, services);
    hearOtherProcesses(services);
  },
};
