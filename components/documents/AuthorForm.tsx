import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormScreen, Note, TextField } from '~/components/ui';
import { updateProfile } from '~/database/queries/profile';
import { MAX_NAME_LENGTH } from '~/domain/limits';
import { useProfile } from '~/hooks/account/useProfile';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useGoBack } from '~/hooks/useGoBack';
import { asErrorKey } from '~/utils/forms/fieldSchemas';

const textSchema = z.string().trim().max(MAX_NAME_LENGTH, asErrorKey('documents.author.tooLong'));
const authorSchema = z.object({ name: textSchema, crm: textSchema });

export function AuthorForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { commit } = useCommitChange();
  const { name, crm } = useProfile();
  const form = useForm({ resolver: zodResolver(authorSchema), defaultValues: { name, crm } });

  function saveAuthor(author: z.output<typeof authorSchema>) {
    if (!commit(({ database }) => updateProfile(database, author))) return false;
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('documents.author.title')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveAuthor}>
      <TextField
        control={form.control}
        name="name"
        label={t('documents.author.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="crm"
        label={t('documents.author.crm')}
        placeholder={t('documents.author.crmPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Note text={t('documents.author.note')} />
    </FormScreen>
  );
}
