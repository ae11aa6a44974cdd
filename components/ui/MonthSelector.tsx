import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { MonthSheet } from '~/components/ui/MonthSheet';
import { Text } from '~/components/ui/Text';
import { addMonthsToMonth, type Month } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';

export function MonthSelector({ month, onChange }: { month: Month; onChange(month: Month): void }) {
  const { t } = useTranslation();
  const monthTitle = useFormatter().formatMonthTitle(month);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="-mx-2.5 flex-row items-center">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.month.previous')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <Pressable
        role="button"
        accessibilityHint={t('common.month.choose')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-[44px] flex-1 flex-row items-center justify-center active:opacity-60">
        <Text
          weight="semibold"
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
          className="shrink text-center">
          {monthTitle}
        </Text>
        <Icon name="menu-down" color="textMuted" />
      </Pressable>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('common.month.next')}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          title={t('common.month.choose')}
          value={month}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
