import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useTitleWidth } from '~/hooks/useTitleWidth';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 py-3';
/** Fits a usual workplace name on one line. */
const TILE_ROW_TITLE_WIDTH = 132;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for a tile. */
  leading?: ReactNode;
  /** Muted text at the end, such as a setting's value. */
  value?: string;
  /** Emphasized text at the end. */
  amount?: string;
  trailing?: ReactNode;
  isBold?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
  /** Defaults to true for a row with `onPress` that is not destructive. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  amount,
  trailing,
  isBold,
  isDestructive,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
}: ListRowProps) {
  const titleWidth = useTitleWidth(title, leading ? TILE_ROW_TITLE_WIDTH : undefined);
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primaryText'} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={{ flexBasis: titleWidth }}>
          <Text
            weight={isBold ? 'bold' : leading ? 'medium' : 'regular'}
            color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" color="textMuted" className="shrink">
            {value}
          </Text>
        ) : null}
        {amount ? <Text weight={isBold ? 'bold' : 'semibold'}>{amount}</Text> : null}
        {trailing}
      </View>
      {hasChevron && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" color="textMuted" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
