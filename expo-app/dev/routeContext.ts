/** Development loads every route at once, so that Metro does not bundle again for each screen. */
export const routeContext = require.context('../app', true, /\.tsx$/);
