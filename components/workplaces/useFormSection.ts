import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { DetailsInput } from '~/components/workplaces/detailsSchema';
import type { TermsInput } from '~/components/workplaces/termsSchema';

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
