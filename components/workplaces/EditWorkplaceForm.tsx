import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormScreen, SectionHeader } from '~/components/ui';
import { LocationFields } from '~/components/workplaces/LocationFields';
import { NameField } from '~/components/workplaces/NameField';
import { OptionalDetailsFields } from '~/components/workplaces/OptionalDetailsFields';
import type { Workplace } from '~/domain/workplaces/workplace';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useGoBack } from '~/hooks/useGoBack';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import { useWorkplaceUsage } from '~/hooks/workplaces/useWorkplace';
import { updateWorkplace } from '~/services/workplaces/saveWorkplace';
import { createDetailsSchema, toDetailsInput } from '~/utils/forms/workplaceDetailsSchema';

export function EditWorkplaceForm({ workplace }: { workplace: Workplace }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { commit } = useCommitChange();
  const { hasOpenShift } = useWorkplaceUsage(workplace.id);
  const usedCodes = useWorkplaces()
    .filter(({ id }) => id !== workplace.id)
    .map(({ code }) => code);

  const schema = z.object({ details: createDetailsSchema(usedCodes) });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { details: toDetailsInput(workplace) },
  });

  function saveDetails({ details }: z.output<typeof schema>) {
    const committed = commit(
      (context) => updateWorkplace(context, workplace.id, details),
      t('workplaces.saved')
    );
    if (!committed) return false;
    const isDetectionReset = committed.result;
    if (isDetectionReset && hasOpenShift) router.replace('/review');
    else goBack();
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('workplaces.editTitle')}
      submitLabel={t('workplaces.save')}
      onSubmit={saveDetails}>
      <NameField />
      <LocationFields />
      <SectionHeader title={t('workplaces.details.title')} />
      <OptionalDetailsFields usedCodes={usedCodes} />
    </FormScreen>
  );
}
