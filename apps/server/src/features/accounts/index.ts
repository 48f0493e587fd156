import cookie from '@fastify/cookie';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { profileRoutes } from './profile-routes';
import { signInRoutes } from './sign-in-routes';

export const accountsFeature: Feature = {
  async routes(api, services) {
    // A scope of their own, since no other route reads or sets a cookie.
    await api.register(async (scope: Api) => {
      await scope.register(cookie);
      signInRoutes(scope, services);
      profileRoutes(scope, services);
    });
  },
};
