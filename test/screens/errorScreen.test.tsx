import { screen } from '@testing-library/react-native';

import { pressControl } from '~/test/controls';
import { renderApp } from '~/test/renderApp';

/** Opens the portfolio while every read of the procedures fails with `message`. */
async function renderFailingScreen(message) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { adapters, seeded } = await renderApp({
    path: '/portfolio',
    seed: (context, { databases }) =>
      databases.onStatement((sql) => {
        if (sql.includes('from "procedures"')) throw new Error(message);
      }),
  });
  return { adapters, stopFailing: seeded };
}

afterEach(() => jest.restoreAllMocks());

test('a failed screen is reported and recovers on retry', async () => {
  const { adapters, stopFailing } = await renderFailingScreen('disk I/O error');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(adapters.crashReporter.getState().errors).toMatchObject([{ message: 'disk I/O error' }]);

  stopFailing();
  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('a full disk has its own wording', async () => {
  await renderFailingScreen('database or disk is full');

  expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
});
