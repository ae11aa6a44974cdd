import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '~/contexts/ThemeContext';
import type { ProviderButtonProps } from '~/types/platformComponents';

const BUTTON_STYLE = { width: '100%', height: 52 } as const;

/** The provider's own button, as its brand rules require. */
export function ProviderButton({ provider, disabled, onPress }: ProviderButtonProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const label = t(`account.signIn.${provider}`);

  // Apple's button has no disabled state.
  function handlePress() {
    if (!disabled) onPress();
  }

  return (
    <View style={{ opacity: disabled ? 0.4 : 1 }}>
      {provider === 'apple' ? (
        <AppleAuthenticationButton
          accessibilityLabel={label}
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[colorScheme === 'dark' ? 'WHITE' : 'BLACK']}
          cornerRadius={12}
          style={BUTTON_STYLE}
          onPress={handlePress}
        />
      ) : (
        <GoogleSigninButton
          accessibilityLabel={label}
          size={GoogleSigninButton.Size.Wide}
          color={colorScheme}
          disabled={disabled}
          style={BUTTON_STYLE}
          onPress={handlePress}
        />
      )}
    </View>
  );
}
