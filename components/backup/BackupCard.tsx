import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card, type IconName, IconTile, Text, type Tone } from '~/components/ui';

interface BackupCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  message: string;
}

export function BackupCard({ icon, tone, title, subtitle, message, children }: BackupCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={44} />
        <View className="flex-1">
          <Text weight="semibold" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <Text variant="label" color="textMuted">
        {message}
      </Text>
      {children}
    </Card>
  );
}
