import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { SheetHeader, type SheetHeaderProps } from '~/components/ui/SheetHeader';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useTheme } from '~/contexts/ThemeContext';
import { ToastOutlet } from '~/contexts/ToastContext';

interface SheetProps extends SheetHeaderProps, PropsWithChildren {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet, open while mounted. iOS presents one modal from each view controller, so
 * render a second sheet inside the first, and unmount a sheet before navigating.
 */
export function Sheet({ title, subtitle, footer, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);
  // The library's drag gesture keeps calling the `onClose` prop of the first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={0.5}
      onClose={() => onCloseRef.current()}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={{
        backgroundColor: colors.background,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        // In the dark theme, the dimmed screen is almost the colour of the sheet.
        boxShadow: `0 0 0 1px ${colors.border}`,
      }}
      indicatorStyle={{ width: 36, height: 4, marginTop: 8, backgroundColor: colors.border }}
      ExtraOverlayComponent={<ToastOutlet edge="top" />}>
      <ThemeScope className="shrink" onAccessibilityEscape={onClose}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ flexShrink: 1 }}>
          <View className="gap-3 px-5 pb-5">{children}</View>
        </ScrollView>
        {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
      </ThemeScope>
    </ActionSheet>
  );
}
