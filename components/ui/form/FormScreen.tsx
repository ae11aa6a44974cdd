import { startTransition, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/ui/Banner';
import { Button } from '~/components/ui/Button';
import { Screen } from '~/components/ui/Screen';
import type { ScreenHeaderProps } from '~/components/ui/ScreenHeader';
import { ErrorScrollContext } from '~/contexts/ErrorScrollContext';
import { useErrorScroll } from '~/hooks/useErrorScroll';
import { useUnsavedChangesGuard } from '~/hooks/useUnsavedChangesGuard';

interface FormScreenProps<Input extends FieldValues, Output>
  extends ScreenHeaderProps, PropsWithChildren {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Returns false when nothing was saved. A rejection is shown above the button. */
  onSubmit(values: Output): unknown;
  /** Shown above the button, such as a computed amount. */
  summary?: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  summary,
  leading = 'close',
  children,
  ...headerProps
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const { scrollRef, contentRef, revealField } = useErrorScroll(submitCount);
  // Set before `onSubmit` runs, because it navigates away, and it blocks a second tap from saving twice.
  const savedValuesRef = useRef<string | null>(null);
  const isSaved = () => savedValuesRef.current === JSON.stringify(form.getValues());
  useUnsavedChangesGuard(isDirty, isSaved);

  async function saveValues(values: Output) {
    if (isSaved()) return;
    savedValuesRef.current = JSON.stringify(form.getValues());
    try {
      if ((await onSubmit(values)) === false) savedValuesRef.current = null;
    } catch {
      savedValuesRef.current = null;
      form.setError('root', { message: t('common.saveFailed') });
    }
  }

  // As a transition, `isSubmitting` does not render the form again before a synchronous save.
  function submitForm() {
    startTransition(() => {
      form.handleSubmit(saveValues)();
    });
  }

  return (
    <FormProvider {...form}>
      <Screen
        {...headerProps}
        leading={leading}
        scrollRef={scrollRef}
        footer={
          <>
            {errors.root?.message ? (
              <Banner tone="danger" message={errors.root.message} />
            ) : (
              summary
            )}
            <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }>
        <View ref={contentRef} collapsable={false} className="gap-4">
          <ErrorScrollContext value={revealField}>{children}</ErrorScrollContext>
        </View>
      </Screen>
    </FormProvider>
  );
}
