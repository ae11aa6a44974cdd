import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="section" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
