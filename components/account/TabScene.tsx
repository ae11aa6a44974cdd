import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren } from 'react';

import { DeferredRevision } from '~/contexts/DataRevisionContext';

/**
 * Keeps a hidden tab's queries from delaying a save. The selected tab stays current even under
 * another screen, because a back swipe reveals it before it has the focus.
 */
export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <DeferredRevision isDeferred={!isSelected}>{children}</DeferredRevision>;
}
