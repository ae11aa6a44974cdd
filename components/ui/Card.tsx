import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

const BACKGROUND_CLASSES = {
  surface: 'bg-surface',
  primary: 'bg-primaryTint',
  inverse: 'bg-inverse',
};

interface CardProps extends PropsWithChildren {
  tone?: keyof typeof BACKGROUND_CLASSES;
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?(): void;
  className?: string;
}

export function Card({ tone = 'surface', onPress, className = '', children }: CardProps) {
  const cardClass = `rounded-card p-4 ${BACKGROUND_CLASSES[tone]} ${className}`;
  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${cardClass} active:opacity-70`}>
      {children}
    </Pressable>
  );
}
