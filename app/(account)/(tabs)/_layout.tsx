import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabScene } from '~/components/account/TabScene';
import { Icon, Text } from '~/components/ui';
import { useIsLaunchSettled } from '~/hooks/useIsLaunchSettled';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { route: 'index', labelKey: 'common.tabs.home', icon: 'home-variant' },
  { route: 'calendar', labelKey: 'common.tabs.calendar', icon: 'calendar-month' },
  { route: 'money', labelKey: 'common.tabs.money', icon: 'wallet' },
  { route: 'settings', labelKey: 'common.tabs.settings', icon: 'cog' },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLaunchSettled = useIsLaunchSettled();

  return (
    <Tabs
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      screenOptions={{
        // The launch mounts one tab. The others follow, so that a first visit mounts nothing.
        lazy: !isLaunchSettled,
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      }}>
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primaryText' : 'textMuted'}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                weight={focused ? 'semibold' : 'regular'}
                color={focused ? 'primaryText' : 'textMuted'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}>
                {t(labelKey)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
