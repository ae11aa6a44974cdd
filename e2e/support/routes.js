const { readdirSync } = require('node:fs');

/** Paths that open each route with parameters, on the `physician` sample data. */
const SAMPLE_PATHS = {
  '/+not-found': '/unknown',
  '/balance': '/balance?workplaceId=upa&month=2026-08',
  '/invite/[code]': '/invite/ABCD2345',
  '/invoices/[id]': '/invoices/upa-invoice-2026-09',
  '/pay-items/[id]': '/pay-items/hsl-item',
  '/pay-items/new': '/pay-items/new?workplaceId=hsl',
  '/payments/[id]': '/payments/upa-payment-2026-08',
  '/shifts/[id]': '/shifts/upa-2026-10-14',
  '/shifts/[id]/edit': '/shifts/upa-2026-10-14/edit',
  '/tax-slips/[id]': '/tax-slips/upa-invoice-2026-08-slip',
  '/workplaces/[id]': '/workplaces/upa',
  '/workplaces/[id]/edit': '/workplaces/upa/edit',
  '/workplaces/[id]/terms': '/workplaces/upa/terms',
};

function convertFileToRoute(filePath) {
  const segments = filePath.replace(/\.tsx$/, '').split('/');
  return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
}

/** Returns every route in app/, so that a new route is checked without being listed. */
function listRoutes() {
  return readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(convertFileToRoute)
    .sort()
    .map((route) => {
      const path = SAMPLE_PATHS[route] ?? route;
      if (path.includes('[')) {
        throw new Error(`SAMPLE_PATHS needs an entry for the route ${route}`);
      }
      return { route, path, isSignedOut: route.startsWith('/sign-in') };
    });
}

module.exports = { listRoutes };
