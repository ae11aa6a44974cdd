import { screen } from '@testing-library/react-native';

import { renderApp } from '~/test/renderApp';

test('an unknown path shows the not-found screen', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});
