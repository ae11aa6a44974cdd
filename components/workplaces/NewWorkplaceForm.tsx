import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormScreen, MonthField, MoreOptions } from '~/components/ui';
import { LocationFields } from '~/components/workplaces/LocationFields';
import { NameField } from '~/components/workplaces/NameField';
import { OptionalDetailsFields } from '~/components/workplaces/OptionalDetailsFields';
import { OptionalTermsFields } from '~/components/workplaces/OptionalTermsFields';
import { TermsFields } from '~/components/workplaces/TermsFields';
import { usePlatform } from '~/contexts/PlatformContext';
import { suggestColor } from '~/domain/workplaces/suggestions';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useFormatter } from '~/hooks/useFormatter';
import { useGoBack } from '~/hooks/useGoBack';
import { useCurrentMonth } from '~/hooks/useToday';
import { useActiveWorkplaces, useWorkplaces } from '~/hooks/useWorkplaces';
import { useActiveLimit } from '~/hooks/workplaces/useActiveLimit';
import { createWorkplace } from '~/services/workplaces/saveWorkplace';
import { termsSchema, toTermsInput } from '~/utils/forms/termsSchema';
import { createDetailsSchema } from '~/utils/forms/workplaceDetailsSchema';

const DEFAULT_RADIUS_M = 200;

export function NewWorkplaceForm({ isDetectionSuggested }: { isDetectionSuggested: boolean }) {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const { commit } = useCommitChange();
  const { requestActivation } = useActiveLimit();
  const goBack = useGoBack();
  const usedCodes = useWorkplaces().map(({ code }) => code);
  const usedColors = useActiveWorkplaces().map(({ color }) => color);

  const schema = z.object({ details: createDetailsSchema(usedCodes), terms: termsSchema });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      details: {
        name: '',
        code: '',
        color: suggestColor(usedColors),
        cnpj: '',
        timeZone: clock.getTimeZone(),
        detectionEnabled: isDetectionSuggested,
        pin: null,
        radiusM: DEFAULT_RADIUS_M,
      },
      terms: toTermsInput(useCurrentMonth(), useFormatter()),
    },
  });
  const detailsErrors = form.formState.errors.details;

  function saveWorkplace({ details, terms }: z.output<typeof schema>) {
    if (!requestActivation()) return false;
    const committed = commit(
      (context) => createWorkplace(context, details, terms),
      t('workplaces.saved')
    );
    if (committed) goBack();
    return committed !== null;
  }

  return (
    <FormScreen
      form={form}
      title={t('workplaces.newTitle')}
      submitLabel={t('workplaces.save')}
      onSubmit={saveWorkplace}>
      <NameField />
      <TermsFields />
      <OptionalTermsFields />
      <LocationFields />
      <MoreOptions hasError={Boolean(detailsErrors?.code ?? detailsErrors?.cnpj)}>
        <MonthField
          control={form.control}
          name="terms.validFromMonth"
          label={t('workplaces.terms.firstMonth')}
          hint={t('workplaces.terms.firstMonthHint')}
        />
        <OptionalDetailsFields usedCodes={usedCodes} />
      </MoreOptions>
    </FormScreen>
  );
}
