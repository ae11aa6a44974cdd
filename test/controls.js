import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_MS } from '~/hooks/useDoubleTapGuard';
import { flushUpdates } from '~/test/renderApp';

/** Presses the control with the accessible `name` and lets its effects finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates(DOUBLE_TAP_MS);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Confirms `value` in the open date or time picker. */
export async function confirmPicker(value) {
  fireEvent.changeText(await screen.findByTestId('picker-value'), value);
  fireEvent.press(screen.getByTestId('picker-confirm'));
}
