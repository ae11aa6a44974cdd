import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { ErrorScrollContext } from '~/contexts/ErrorScrollContext';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { isTranslationKey } from '~/locales/i18n';

export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
}

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  /** A translation key, or text that is already translated. */
  error?: string;
  className?: string;
}

export function getInputBoxClass(hasError: boolean, isFocused = false): string {
  const borderClass = hasError ? 'border-danger' : isFocused ? 'border-primary' : 'border-border';
  return `min-h-[50px] flex-row items-center gap-2 rounded-control border px-3.5 ${borderClass}`;
}

/** The label, hint and error around any control. */
export function Field({ label, hint, error, className = '', children }: FieldProps) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const revealField = use(ErrorScrollContext);
  const hasError = Boolean(error);
  const errorText = error && isTranslationKey(error) ? t(error, { defaultValue: error }) : error;
  useAnnouncement(errorText);

  useEffect(() => {
    if (hasError && viewRef.current) revealField?.(viewRef.current);
  }, [hasError, revealField]);

  return (
    <View ref={viewRef} collapsable={false} className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" className="flex-1">
            {errorText}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
