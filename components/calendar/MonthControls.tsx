import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '~/components/ui';
import { addMonthsToMonth, type Month } from '~/domain/dates';

interface MonthControlsProps extends PropsWithChildren {
  month: Month;
  currentMonth: Month;
  onChange(month: Month): void;
}

/** `children` fill the start of the row. */
export function MonthControls({ month, currentMonth, onChange, children }: MonthControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pb-1 pl-5 pr-3">
      <View className="flex-1 flex-row">{children}</View>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.month.previous')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <Button
        variant="text"
        size="small"
        label={t('calendar.today')}
        className="min-w-[44px]"
        onPress={() => onChange(currentMonth)}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('common.month.next')}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </View>
  );
}
