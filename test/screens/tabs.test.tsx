import { act, fireEvent, screen } from '@testing-library/react-native';

import { commitChange } from '~/services/commitChange';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

const getOwedCard = () => screen.getByRole('button', { name: /Owed, all months/ });
const queryMoneyTab = () => screen.queryByLabelText('Add payment', { includeHiddenElements: true });

function commitShift(store, workplace) {
  commitChange(store, (context) =>
    insertShift(context, workplace, '2026-10-14 07:00', '2026-10-14 19:00')
  );
}

test('the other tabs mount after the launch', async () => {
  await renderApp({ seed: (context) => insertWorkplace(context) });
  expect(queryMoneyTab()).toBeNull();

  await flushUpdates(500);

  expect(queryMoneyTab()).not.toBeNull();
});

test('the visible tab shows a change before any timer runs', async () => {
  const { store, seeded } = await renderApp({ seed: (context) => insertWorkplace(context) });

  act(() => commitShift(store, seeded));

  expect(getOwedCard()).toHaveTextContent(/R\$ 1,500\.00/);
});

test('a tab opened right after a change shows it', async () => {
  const { store, seeded } = await renderApp({ seed: (context) => insertWorkplace(context) });
  fireEvent.press(screen.getByLabelText('Settings'));

  act(() => {
    commitShift(store, seeded);
    fireEvent.press(screen.getByLabelText('Home'));
  });

  expect(getOwedCard()).toHaveTextContent(/R\$ 1,500\.00/);
});
