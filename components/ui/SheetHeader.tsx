import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3">
      <View className="flex-1">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
    </View>
  );
}
