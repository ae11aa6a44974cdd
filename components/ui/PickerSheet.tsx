import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader, type SheetHeaderProps } from '~/components/ui/SheetHeader';
import { ThemeScope } from '~/components/ui/ThemeScope';

interface PickerSheetProps extends SheetHeaderProps, PropsWithChildren {
  footer: ReactNode;
}

/**
 * A sheet without gestures, for a native iOS picker. `Sheet` always attaches a pan recognizer,
 * which activates before a picker wheel's own and prevents the wheel from scrolling.
 */
export function PickerSheet({ footer, children, ...headerProps }: PickerSheetProps) {
  const insets = useSafeAreaInsets();
  const { onClose } = headerProps;

  return (
    <Modal transparent onRequestClose={onClose}>
      <ThemeScope className="flex-1 justify-end" onAccessibilityEscape={onClose}>
        <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-scrim opacity-50" />
        <View
          className="rounded-t-[24px] bg-background pt-4"
          style={{ paddingBottom: insets.bottom }}>
          <SheetHeader {...headerProps} />
          {children}
          <View className="px-5 py-4">{footer}</View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
