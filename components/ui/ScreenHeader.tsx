import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useGoBack } from '~/hooks/useGoBack';

/** A longer title, such as a workplace's name, is set in smaller type. */
const LONG_TITLE_LENGTH = 26;

export interface ScreenHeaderProps {
  /** A string, or nested `Text` for mixed weights. */
  title?: ReactNode;
  /** A small line above the title. */
  overline?: string;
  leading?: 'back' | 'close';
  /** Replaces going back. */
  onLeadingPress?(): void;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  leading,
  onLeadingPress,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (!title && !leading && !actions) return null;
  const isLongTitle = typeof title === 'string' && title.length > LONG_TITLE_LENGTH;

  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 py-2.5">
      {leading && (
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.actions.${leading}`)}
          onPress={onLeadingPress ?? goBack}
        />
      )}
      <View className="flex-1">
        {overline ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5} numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={isLongTitle ? 'section' : 'title'}
            weight="bold"
            role="heading"
            maxFontSizeMultiplier={1.5}
            numberOfLines={overline ? 2 : 3}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="flex-row gap-2">{actions}</View> : null}
    </View>
  );
}
