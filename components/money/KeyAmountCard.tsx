import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Amount, Card, Icon, Text } from '~/components/ui';
import type { Cents } from '~/domain/money';

interface KeyAmountCardProps extends PropsWithChildren {
  label: string;
  cents: Cents;
  /** A screen has one `primary` card. */
  tone?: 'primary' | 'surface';
  onPress?(): void;
}

export function KeyAmountCard({
  label,
  cents,
  tone = 'primary',
  onPress,
  children,
}: KeyAmountCardProps) {
  return (
    <Card tone={tone} onPress={onPress} className="gap-3">
      <View>
        <View className="-mr-1.5 flex-row items-center justify-between gap-2">
          <Text variant="label" color="textMuted" className="shrink">
            {label}
          </Text>
          {onPress && <Icon name="chevron-right" color="textMuted" />}
        </View>
        <Amount cents={cents} variant={tone === 'primary' ? 'display' : 'title'} />
      </View>
      {children}
    </Card>
  );
}
