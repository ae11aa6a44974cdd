import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcedureNameField } from '~/components/procedures/ProcedureNameField';
import { Button, Note, SelectField, Sheet, Stepper, Text, TextField } from '~/components/ui';
import {
  MAX_PROCEDURE_QUANTITY,
  PROCEDURE_CATEGORIES,
  type ProcedureInput,
} from '~/domain/procedures/procedure';
import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';
import { formatProcedureCategory } from '~/utils/formatProcedureCategory';
import { procedureSchema } from '~/utils/forms/procedureSchema';

const EMPTY_PROCEDURE: ProcedureInput = { name: '', category: 'other', quantity: 1, notes: '' };

interface ProcedureSheetProps {
  procedure?: ProcedureInput;
  /** Returns whether the procedure was saved. */
  onSave(input: ProcedureInput): boolean;
  onDelete?(): void;
  onClose(): void;
}

export function ProcedureSheet({ procedure, onSave, onDelete, onClose }: ProcedureSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const defaultValues = procedure ?? EMPTY_PROCEDURE;
  const form = useForm({ resolver: zodResolver(procedureSchema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const quantity = useController({ control: form.control, name: 'quantity' }).field;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const categories = [...new Set([...PROCEDURE_CATEGORIES, defaultValues.category])];

  // A dragged sheet has already closed, so it is unmounted for the question and mounted again after it.
  async function requestClose() {
    if (!isDirty) return onClose();
    setIsConfirmingDiscard(true);
    const shouldDiscard = await confirmDiscard();
    if (shouldDiscard) onClose();
    else setIsConfirmingDiscard(false);
  }

  if (isConfirmingDiscard) return null;
  return (
    <Sheet
      title={t(procedure ? 'procedures.edit' : 'procedures.add')}
      onClose={requestClose}
      footer={
        <Button
          label={t('procedures.save')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit((input) => onSave(input) && onClose())}
        />
      }>
      <Note icon="shield-account-outline" text={t('procedures.privacy')} />
      <ProcedureNameField form={form} />
      <SelectField
        control={form.control}
        name="category"
        label={t('procedures.category')}
        options={categories.map((value) => ({ value, label: formatProcedureCategory(value, t) }))}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text>{t('procedures.quantity')}</Text>
        <Stepper
          label={t('procedures.quantity')}
          value={quantity.value}
          onChange={quantity.onChange}
          min={1}
          max={MAX_PROCEDURE_QUANTITY}
        />
      </View>
      <TextField control={form.control} name="notes" label={t('procedures.notes')} multiline />
      {onDelete && (
        <Button variant="danger" size="small" label={t('procedures.delete')} onPress={onDelete} />
      )}
    </Sheet>
  );
}
