import { Redirect, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '~/components/NotFoundScreen';
import { TermsForm } from '~/components/workplaces/TermsForm';
import { useRouteWorkplace } from '~/hooks/workplaces/useWorkplace';

export default function PayTermsRoute() {
  const { termsId } = useLocalSearchParams<{ termsId?: string }>();
  const workplace = useRouteWorkplace();
  if (!workplace) return <NotFoundScreen />;
  if (workplace.archived) return <Redirect href={`/workplaces/${workplace.id}`} />;
  return (
    <TermsForm
      workplace={workplace}
      correctedTerms={workplace.terms.find(({ id }) => id === termsId)}
    />
  );
}
