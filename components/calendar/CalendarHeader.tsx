import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton, MonthSheet, Text } from '~/components/ui';
import type { Month } from '~/domain/dates';
import { useFormatter } from '~/hooks/useFormatter';

interface CalendarHeaderProps {
  month: Month;
  onMonthChange(month: Month): void;
  onAddShift(): void;
  onAddRecurrence(): void;
}

export function CalendarHeader({
  month,
  onMonthChange,
  onAddShift,
  onAddRecurrence,
}: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-2.5">
      <Pressable
        role="button"
        accessibilityHint={t('common.month.choose')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-[44px] flex-1 justify-center active:opacity-60">
        <Text variant="title" role="heading" aria-live="polite">
          {`${formatMonthName(month)} `}
          <Text variant="title" weight="regular" color="textMuted">
            {month.slice(0, 4)}
          </Text>
        </Text>
      </Pressable>
      <IconButton icon="repeat" label={t('calendar.newRecurrence')} onPress={onAddRecurrence} />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('calendar.newShift')}
        onPress={onAddShift}
      />
      {isSheetOpen && (
        <MonthSheet
          title={t('common.month.choose')}
          value={month}
          onSelect={onMonthChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
