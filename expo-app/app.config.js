const { version } = require('./package.json');

module.exports = {
  name: 'Loadcall',
  slug: 'loadcall',
  scheme: 'loadcall',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }]],
};
