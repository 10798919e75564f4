/** Expo sets the import mode from `asyncRoutes` in the app config: `lazy` in the web build, else `sync`. */
export const routeContext = require.context(
  './app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'lazy' | 'sync',
);
