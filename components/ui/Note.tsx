import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

export function Note({ text, icon = 'information-outline' }: { text: string; icon?: IconName }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} color="textMuted" />
      <Text variant="caption" color="textMuted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
