import { View } from 'react-native';

import { Card } from '~/components/ui/Card';
import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

interface StatCardProps {
  icon: IconName;
  value: string;
  label: string;
  /** Shown opposite the icon, such as "of 288 h". */
  note?: string;
  onPress?(): void;
}

/** Fills half of a `flex-row gap-3` parent. */
export function StatCard({ icon, value, label, note, onPress }: StatCardProps) {
  return (
    <Card className="flex-1" onPress={onPress}>
      <View className="mb-1.5 flex-row items-center justify-between gap-2">
        <Icon name={icon} color="primaryText" />
        {note ? (
          <Text variant="caption" color="textMuted" className="shrink text-right">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}
