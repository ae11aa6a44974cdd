import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NewWorkplaceForm } from '~/components/workplaces/NewWorkplaceForm';
import { useActiveLimit } from '~/hooks/workplaces/useActiveLimit';

export default function NewWorkplaceRoute() {
  const { detection } = useLocalSearchParams<{ detection?: string }>();
  // Read once: saving the first workplace reaches the free limit while this route is still mounted.
  const [limitOnOpen] = useState(useActiveLimit().reachedLimit);

  if (limitOnOpen === 'plan') return <Redirect href="/paywall" />;
  return <NewWorkplaceForm isDetectionSuggested={detection !== 'off'} />;
}
