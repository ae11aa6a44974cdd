import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { TermsInput } from '~/utils/forms/termsSchema';
import type { DetailsInput } from '~/utils/forms/workplaceDetailsSchema';

/** The form of a new workplace has both sections. Each edit form has one. */
interface WorkplaceFormValues {
  details: DetailsInput;
  terms: TermsInput;
}

export function useFormSection<Section extends keyof WorkplaceFormValues>(name: Section) {
  const { control, setValue } = useFormContext<WorkplaceFormValues>();
  return {
    control,
    setValue,
    values: useWatch({ control, name }),
    errors: useFormState({ control, name }).errors[name],
  };
}
