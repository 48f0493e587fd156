import type { Feature } from '../../feature';
import { listenForChat } from './chat';
import { threadRoutes } from './routes';

export const conciergeFeature: Feature = { routes: threadRoutes, socket: listenForChat };
