import type { Feature } from '../../feature';
import { profileRoutes } from './profile-routes';
import { signInRoutes } from './sign-in-routes';

export const accountsFeature: Feature = {
  routes(api, services) {
    signInRoutes(api, services);
    profileRoutes(api, services);
  },
};
