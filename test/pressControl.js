import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '~/test/renderApp';

/** Presses the control with the accessible `name` and lets its effects finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}
