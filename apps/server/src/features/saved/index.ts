import type { Feature } from '../../feature';
import { savedRoutes } from './routes';

export const savedFeature: Feature = { routes: savedRoutes };
