import { Redirect } from 'expo-router';

import { NotFoundScreen } from '~/components/NotFoundScreen';
import { EditWorkplaceForm } from '~/components/workplaces/EditWorkplaceForm';
import { useRouteWorkplace } from '~/hooks/workplaces/useWorkplace';

export default function EditWorkplaceRoute() {
  const workplace = useRouteWorkplace();
  if (!workplace) return <NotFoundScreen />;
  if (workplace.archived) return <Redirect href={`/workplaces/${workplace.id}`} />;
  return <EditWorkplaceForm workplace={workplace} />;
}
