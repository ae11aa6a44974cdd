import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useTheme } from '~/contexts/ThemeContext';

const VARIANTS = {
  primary: { color: 'onPrimary', className: 'bg-primary px-4' },
  secondary: { color: 'text', className: 'border border-border bg-raised px-4' },
  danger: { color: 'danger', className: 'bg-dangerTint px-4' },
  text: { color: 'primaryText', className: 'px-1' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClass } = VARIANTS[variant];
  const heightClass = size === 'large' ? 'min-h-[52px]' : 'min-h-[44px]';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${heightClass} ${variantClass} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'large' ? 'body' : 'label'}
        weight="semibold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
