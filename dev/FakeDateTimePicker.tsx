import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import type { DateTimePickerProps } from '~/types/platformComponents';

/** The browser's own date or time input, in a sheet. */
export function FakeDateTimePicker({
  mode,
  value,
  title,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [text, setText] = useState(value);
  const isValid = /^(\d{2}:\d{2}|20\d{2}-\d{2}-\d{2})$/.test(text);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.actions.confirm')}
          disabled={!isValid}
          onPress={() => onConfirm(text)}
        />
      }>
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          colorScheme,
          padding: 16,
          border: 0,
          borderRadius: 12,
          fontFamily: 'inherit',
          fontSize: 24,
          color: colors.text,
          background: colors.surface,
        }}
      />
    </Sheet>
  );
}
