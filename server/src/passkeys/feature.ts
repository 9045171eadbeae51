import type { Feature } from '../feature';
import { removeExpiredChallenges } from './challenges';
import { managingRoutes } from './managing-routes';
import { signInRoutes } from './sign-in-routes';
import { serveAssociations } from './well-known';

export const passkeysFeature: Feature = {
  routes: [...signInRoutes, ...managingRoutes],
  outsideRoutes: serveAssociations,
  cleanUp: removeExpiredChallenges,
};
