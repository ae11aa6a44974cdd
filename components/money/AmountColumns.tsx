import { View } from 'react-native';

import { Text } from '~/components/ui';
import type { ColorToken } from '~/constants/colors';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface AmountColumn {
  label: string;
  cents: Cents;
  color?: ColorToken;
}

/** Labelled amounts side by side. They wrap when the amounts or the text size need the room. */
export function AmountColumns({ columns }: { columns: AmountColumn[] }) {
  const { formatCompactAmount } = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-2">
      {columns.map(({ label, cents, color }) => (
        <View key={label}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="label" weight="semibold" color={color}>
            {formatCompactAmount(cents)}
          </Text>
        </View>
      ))}
    </View>
  );
}
