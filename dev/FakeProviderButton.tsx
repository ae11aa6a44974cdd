import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useTheme } from '~/contexts/ThemeContext';
import type { ProviderButtonProps } from '~/types/platformComponents';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

const COLORS = {
  light: {
    apple: { backgroundColor: '#000000', borderColor: '#000000', color: '#ffffff' },
    google: { backgroundColor: '#ffffff', borderColor: '#747775', color: '#1f1f1f' },
  },
  dark: {
    apple: { backgroundColor: '#ffffff', borderColor: '#ffffff', color: '#000000' },
    google: { backgroundColor: '#131314', borderColor: '#8e918f', color: '#e3e3e3' },
  },
};

/** Imitates the providers' own buttons, whose text the operating system supplies on a phone. */
export function FakeProviderButton({ provider, disabled, onPress }: ProviderButtonProps) {
  const { i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { color, ...boxColors } = COLORS[colorScheme][provider];
  const prefix = i18n.language === 'pt-BR' ? 'Continuar com' : 'Continue with';
  const label = `${prefix} ${PROVIDER_NAMES[provider]}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, boxColors, disabled && styles.disabled]}>
      <MaterialCommunityIcons name={provider} size={20} color={color} aria-hidden />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: 12,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
  label: { fontSize: 16, fontWeight: '600' },
});
