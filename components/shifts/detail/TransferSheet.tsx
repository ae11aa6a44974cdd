import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, Sheet, TextField } from '~/components/ui';
import { MAX_NAME_LENGTH } from '~/domain/limits';
import { useCommitChange } from '~/hooks/useCommitChange';
import { transferShift } from '~/services/shifts/transferShift';
import { asErrorKey } from '~/utils/forms/fieldSchemas';

const transferSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, asErrorKey('shifts.transfer.colleagueRequired'))
    .max(MAX_NAME_LENGTH, asErrorKey('shifts.transfer.colleagueTooLong')),
});

export function TransferSheet({ shiftId, onClose }: { shiftId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { commitWithUndo } = useCommitChange();
  const form = useForm({ resolver: zodResolver(transferSchema), defaultValues: { name: '' } });

  const submit = form.handleSubmit(({ name }) => {
    const message = t('shifts.transfer.to', { name });
    if (commitWithUndo((context) => transferShift(context, shiftId, name), message)) onClose();
  });

  return (
    <Sheet
      title={t('shifts.transfer.title')}
      onClose={onClose}
      footer={<Button label={t('common.actions.confirm')} onPress={submit} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('shifts.transfer.colleague')}
        hint={t('shifts.transfer.explanation')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
