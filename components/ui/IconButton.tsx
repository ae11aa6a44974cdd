import { Pressable } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';

const VARIANTS = {
  surface: { color: 'text', className: 'bg-surface' },
  raised: { color: 'text', className: 'border border-border bg-raised' },
  primary: { color: 'onPrimary', className: 'bg-primary' },
  plain: { color: 'text', className: '' },
  danger: { color: 'danger', className: 'bg-dangerTint' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled,
}: IconButtonProps) {
  const { color, className } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-60 ${className} ${disabled ? 'opacity-30' : ''}`}>
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
