import cloneDeepWith from 'lodash/cloneDeepWith.js';
import app from '../app/app.json';

const withPathsFromHere = cloneDeepWith(app.expo, (value: unknown) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../app/') : undefined,
) as typeof app.expo;

export default {
  ...withPathsFromHere,
  platforms: [...app.expo.platforms, 'web'],
  web: { output: 'single' },
};
