import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, PickerSheet } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import { formatLocalDate, parseLocalDate } from '~/domain/dates';
import type { DateTimePickerProps } from '~/types/platformComponents';

type Mode = DateTimePickerProps['mode'];

/** A time is placed on a date without a daylight saving change, so that every time exists. */
function parseValue(mode: Mode, value: string): Date {
  return mode === 'date'
    ? parseLocalDate(value)
    : new Date(2020, 0, 15, Number(value.slice(0, 2)), Number(value.slice(3)));
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? formatLocalDate(date) : lightFormat(date, 'HH:mm');
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  // The library reopens its dialog, losing the selection, whenever a prop changes identity.
  const [picker] = useState(() => (
    <NativeDateTimePicker
      mode={mode}
      is24Hour
      value={parseValue(mode, value)}
      onValueChange={(_event, date) => onConfirm(formatValue(mode, date))}
      onDismiss={onCancel}
    />
  ));
  return picker;
}

function IosPicker({ mode, value, title, onConfirm, onCancel }: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));

  return (
    <PickerSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.actions.confirm')}
          onPress={() => onConfirm(formatValue(mode, date))}
        />
      }>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The locale selects the clock on iOS, and British English has 24 hours.
        locale={i18n.language === 'en' && mode === 'time' ? 'en-GB' : i18n.language}
        themeVariant={colorScheme}
        accentColor={colors.primaryText}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={{ alignSelf: 'center' }}
      />
    </PickerSheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
