import { colorScheme as nativeColorScheme } from 'nativewind';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, WORKPLACE_HUES, type ColorScheme } from '~/constants/colors';
import { usePlatform } from '~/contexts/PlatformContext';

export type ThemePreference = ColorScheme | 'system';

function createTheme(
  colorScheme: ColorScheme,
  preference: ThemePreference,
  setPreference: (preference: ThemePreference) => void
) {
  return {
    colorScheme,
    colors: THEME_COLORS[colorScheme],
    workplaceHues: WORKPLACE_HUES[colorScheme],
    preference,
    setPreference,
  };
}

const ThemeContext = createContext(createTheme('light', 'system', () => {}));

export function ThemeProvider({ children }: PropsWithChildren) {
  const { deviceStore } = usePlatform().adapters;
  const [preference, setPreference] = useState<ThemePreference>(() => {
    const storedValue = deviceStore.get('theme');
    return storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system';
  });
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  // Applies the preference to native views: keyboards, pickers and maps.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  const theme = useMemo(
    () =>
      createTheme(colorScheme, preference, (nextPreference) => {
        deviceStore.set('theme', nextPreference);
        setPreference(nextPreference);
      }),
    [colorScheme, preference, deviceStore]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
