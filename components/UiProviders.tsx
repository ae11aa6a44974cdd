import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '~/components/ui/ThemeScope';
import { DialogProvider } from '~/contexts/DialogContext';
import { LanguageProvider } from '~/contexts/LanguageContext';
import { ThemeProvider, useTheme } from '~/contexts/ThemeContext';
import { ToastProvider } from '~/contexts/ToastContext';

function ThemedRoot({ children }: PropsWithChildren) {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, text, primaryText } = colors;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background,
        border,
        text,
        card: background,
        primary: primaryText,
      },
    };
  }, [colorScheme, colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
    </NavigationThemeProvider>
  );
}

/** What components/ui needs above it, besides the safe area provider that expo-router mounts. */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <ThemeProvider>
          <ThemedRoot>
            <DialogProvider>
              <ToastProvider>{children}</ToastProvider>
            </DialogProvider>
          </ThemedRoot>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
