import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { TONES, type Tone } from '~/components/ui/tones';
import { useAnnouncement } from '~/hooks/useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner one button. */
  onPress?(): void;
  /** Says what `onPress` does. */
  actionLabel?: string;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  onPress,
  actionLabel,
}: BannerProps) {
  const { color, backgroundClass } = TONES[tone];
  const isAlert = tone === 'danger' && !onPress;
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  const bannerClass = `flex-row gap-3 rounded-card px-4 py-3.5 ${backgroundClass}`;
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View className="flex-1 justify-center gap-0.5">
        {title ? (
          <Text variant="label" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="label">{message}</Text> : null}
        {actionLabel ? (
          <View className="mt-1 flex-row items-center">
            <Text variant="label" weight="semibold" color={color} className="shrink">
              {actionLabel}
            </Text>
            <Icon name="chevron-right" size={18} color={color} />
          </View>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={isAlert ? 'alert' : undefined} className={bannerClass}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${bannerClass} active:opacity-70`}>
      {content}
      {!actionLabel && (
        <View className="-mr-1.5 justify-center">
          <Icon name="chevron-right" color={color} />
        </View>
      )}
    </Pressable>
  );
}
