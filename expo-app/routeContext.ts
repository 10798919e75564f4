/** The web build loads each route on demand. This must agree with `asyncRoutes` in the app config. */
export const routeContext = require.context(
  './app',
  true,
  /\.tsx$/,
  process.env.EXPO_OS === 'web' ? 'lazy' : 'sync',
);
