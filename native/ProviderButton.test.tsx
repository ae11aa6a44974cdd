import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '~/locales/i18n';
import { ProviderButton } from '~/native/ProviderButton';
import type { ProviderButtonProps } from '~/types/platformComponents';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSigninButton: Object.assign(
    (props: object) => require('react').createElement('GoogleSigninButton', props),
    { Size: { Wide: 1 } }
  ),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
}));

function renderButton(props: ProviderButtonProps) {
  render(
    <I18nextProvider i18n={i18n}>
      <ProviderButton {...props} />
    </I18nextProvider>
  );
}

describe.each([
  ['apple', 'Continuar com a Apple', 'AppleAuthenticationButton'],
  ['google', 'Continuar com o Google', 'GoogleSigninButton'],
] as const)('the %s button', (provider, label, componentName) => {
  test("is the provider's own and reports a press", () => {
    const onPress = jest.fn();
    renderButton({ provider, disabled: false, onPress });

    fireEvent.press(screen.getByLabelText(label));

    expect(screen.getByLabelText(label).type).toBe(componentName);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('ignores a press while disabled', () => {
    const onPress = jest.fn();
    renderButton({ provider, disabled: true, onPress });

    fireEvent.press(screen.getByLabelText(label));

    expect(onPress).not.toHaveBeenCalled();
  });
});
