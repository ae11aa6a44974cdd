import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useTheme } from '~/contexts/ThemeContext';
import { ToastOutlet } from '~/contexts/ToastContext';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when the content has vertical gestures of its own, such as a wheel. */
  isDraggable?: boolean;
  onClose(): void;
}

/**
 * A modal bottom sheet, open while mounted. iOS presents one modal from each view controller, so
 * render a second sheet inside the first, and unmount a sheet before navigating.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  isDraggable = true,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isDraggable}
      headerAlwaysVisible
      defaultOverlayOpacity={0.5}
      onClose={() => onClose()}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={{
        backgroundColor: colors.background,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}
      indicatorStyle={{ width: 36, height: 4, marginTop: 8, backgroundColor: colors.border }}
      ExtraOverlayComponent={<ToastOutlet edge="top" />}>
      <ThemeScope className="shrink" onAccessibilityEscape={onClose}>
        <View className="flex-row items-center gap-3 px-5 pb-3">
          <View className="flex-1">
            <Text variant="section" role="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="label" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ flexShrink: 1 }}>
          <View className="gap-3 px-5 pb-5">{children}</View>
        </ScrollView>
        {footer ? <View className="gap-2 px-5 pb-4">{footer}</View> : null}
      </ThemeScope>
    </ActionSheet>
  );
}
