import { View } from 'react-native';

import { type IconName, IconTile, Text } from '~/components/ui';

export function BenefitList({ benefits }: { benefits: { icon: IconName; text: string }[] }) {
  return (
    <View className="gap-3">
      {benefits.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconTile icon={icon} size={36} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
