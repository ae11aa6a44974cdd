import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '~/components/ui/ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** When false, the children fill the screen without padding, for a list or a web view. */
  isScrollable?: boolean;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  isScrollable = true,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      {/* Android is edge-to-edge and does not resize for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-5 pb-6 pt-1">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-border px-5 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
