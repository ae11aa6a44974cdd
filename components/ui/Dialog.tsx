import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button, type ButtonVariant } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { ThemeScope } from '~/components/ui/ThemeScope';

export interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface DialogProps extends DialogOptions<string> {
  onClose(value: string | null): void;
}

export function Dialog({ title, message, choices, cancelLabel, onClose }: DialogProps) {
  const { t } = useTranslation();
  const cancel = () => onClose(null);

  const content = (
    <ThemeScope
      className="flex-1 items-center justify-center px-6 py-16"
      onAccessibilityEscape={cancel}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={cancel}
        className="absolute inset-0 bg-scrim opacity-50"
      />
      <View className="max-h-full w-full max-w-[360px] rounded-[24px] border border-border bg-background">
        <ScrollView contentContainerClassName="gap-2 p-5 pb-3">
          <Text variant="section" role="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          <View className="mt-3 gap-2">
            {choices.map(({ value, label, variant = 'secondary' }) => (
              <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
            ))}
            <Button
              label={cancelLabel ?? t('common.actions.cancel')}
              variant="text"
              onPress={cancel}
            />
          </View>
        </ScrollView>
      </View>
    </ThemeScope>
  );

  // iOS cannot present a modal beside an open sheet, so there the dialog is a window overlay.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancel}>
      {content}
    </Modal>
  );
}
