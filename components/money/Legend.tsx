import { View } from 'react-native';

import { Text } from '~/components/ui';

interface LegendEntry {
  label: string;
  color: string;
  opacity?: number;
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {entries.map(({ label, color, opacity }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color, opacity }} />
          <Text variant="caption" color="textMuted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
