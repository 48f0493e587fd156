import type { FastifyInstance } from 'fastify';
import type { Api } from './http/api';
import type { MemberSocket, Services } from './services';

/** How a feature joins the server. */
export interface Feature {
  /** Routes under /api. */
  routes?: (api: Api, services: Services) => void | Promise<void>;
  /** Routes beside the website. */
  pages?: (app: FastifyInstance, services: Services) => void | Promise<void>;
  /** Called for each member's socket as it connects. */
  socket?: (socket: MemberSocket, services: Services) => void;
}
