import app from '../app/app.json';

export default {
  ...app.expo,
  platforms: [...app.expo.platforms, 'web'],
  web: { output: 'single' },
};
