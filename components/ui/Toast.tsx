import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { ThemeScope } from '~/components/ui/ThemeScope';

/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 116;
const TOP_OFFSET = 12;
const TONE_ICONS = { success: 'check-circle', error: 'alert-circle' } as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  onUndo?(): void;
}

interface ToastProps extends ToastOptions {
  edge: 'top' | 'bottom';
  keyboardHeight: number;
  onDismiss(): void;
}

export function Toast({
  message,
  tone = 'success',
  onUndo,
  edge,
  keyboardHeight,
  onDismiss,
}: ToastProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const position =
    edge === 'top'
      ? { top: insets.top + TOP_OFFSET }
      : { bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET };

  function undo() {
    onDismiss();
    onUndo?.();
  }

  return (
    <View
      className="absolute left-4 right-4"
      style={[position, { pointerEvents: onUndo ? 'auto' : 'none' }]}>
      <ThemeScope
        role="status"
        className="min-h-[52px] flex-row items-center gap-3 rounded-card bg-inverse px-4">
        <Icon
          name={TONE_ICONS[tone]}
          size={20}
          color={tone === 'success' ? 'successFill' : 'primary'}
        />
        <Text variant="label" color="onInverse" className="flex-1 py-3">
          {message}
        </Text>
        {onUndo && (
          <Pressable
            role="button"
            onPress={undo}
            className="min-h-[44px] justify-center active:opacity-60">
            <Text variant="label" weight="bold" color="primary">
              {t('common.actions.undo')}
            </Text>
          </Pressable>
        )}
      </ThemeScope>
    </View>
  );
}
