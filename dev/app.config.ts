import cloneDeepWith from 'lodash/cloneDeepWith.js';
import app from '../app/app.json';

const withPathsFromHere = cloneDeepWith(app.expo, (value: unknown) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../app/') : undefined,
) as typeof app.expo;

export default {
  ...withPathsFromHere,
  // Only signing needs a real team, but the watch plugin warns at every start without one.
  ios: { ...withPathsFromHere.ios, appleTeamId: process.env.APPLE_TEAM_ID ?? 'UNSIGNED' },
  platforms: [...app.expo.platforms, 'web'],
  web: { output: 'single', favicon: '../app/assets/favicon.png' },
};
