import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import type { IconName } from '~/components/ui/Icon';
import { IconHalo } from '~/components/ui/IconHalo';
import { Text } from '~/components/ui/Text';
import type { Tone } from '~/components/ui/tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; icon?: IconName };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 pb-10 pt-4">
      <IconHalo icon={icon} tone={tone} />
      <Text variant="section" role="heading" aria-level={2} className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" color="textMuted" className="max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-[200px] max-w-full" />}
    </View>
  );
}
