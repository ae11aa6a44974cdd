import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '~/locales/i18n';
import { DateTimePicker } from '~/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return (props) => <View testID="picker" {...props} />;
});

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SafeAreaInsetsContext>
  );
}

async function renderPicker(mode, value) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker mode={mode} value={value} title="Início" {...handlers} />, {
    wrapper: Providers,
  });
  return { ...handlers, picker: await screen.findByTestId('picker') };
}

test.each([
  ['date', '2026-10-31', new Date(2026, 9, 31, 12)],
  ['time', '19:05', new Date(2020, 0, 15, 19, 5)],
])('opens in %s mode on %s', async (mode, value, expected) => {
  const { picker } = await renderPicker(mode, value);

  expect(picker.props.value).toEqual(expected);
});

test.each([
  ['date', '2026-10-31', '2026-11-01'],
  ['time', '19:05', '00:30'],
])('confirms a %s other than %s as %s', async (mode, value, expected) => {
  const { picker, onConfirm } = await renderPicker(mode, value);

  fireEvent(picker, 'valueChange', {}, new Date(2026, 10, 1, 0, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test('dismissing cancels', async () => {
  const { picker, onCancel } = await renderPicker('date', '2026-10-31');

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Fechar' }));
  else fireEvent(picker, 'dismiss');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('no gesture handler competes with the time wheel', async () => {
  await renderPicker('time', '19:05');

  expect(screen.UNSAFE_queryAllByType(GestureDetector)).toEqual([]);
});
