import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_MS } from '~/hooks/useDoubleTapGuard';
import { flushUpdates } from '~/test/renderApp';

/** Presses the control with the accessible `name` and lets its effects finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates(DOUBLE_TAP_MS);
}
