import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { clock } from '~/native/clock';
import { device } from '~/native/device';

jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'America/Manaus' }],
}));

test('only the active state counts as entering the foreground', () => {
  const listener = jest.fn();
  device.onForeground(listener);
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => changeState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a successful save plays the success haptic', () => {
  notificationAsync.mockResolvedValue();

  device.playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('the language is the first preferred locale', () => {
  expect(device.getLanguageTag()).toBe('pt-BR');
});

test('the time zone is that of the device calendar', () => {
  expect(clock.getTimeZone()).toBe('America/Manaus');
});
