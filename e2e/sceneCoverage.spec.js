const { expect, test } = require('@playwright/test');

const { SCENES } = require('./screenshots/scenes');
const { listRoutes } = require('./support/routes');

/** A static route takes precedence over a route with a parameter, as in the router. */
function findRoute(routes, path) {
  const [pathname] = path.split('?');
  const matchesPathname = (route) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname);
  return routes.includes(pathname) ? pathname : (routes.find(matchesPathname) ?? '/+not-found');
}

test('every route has a screenshot scene', () => {
  const routes = listRoutes().map(({ route }) => route);
  const capturedRoutes = SCENES.map(({ path }) => findRoute(routes, path));

  expect(routes.filter((route) => !capturedRoutes.includes(route))).toEqual([]);
});
