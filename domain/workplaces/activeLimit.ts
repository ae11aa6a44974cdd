import { FREE_ACTIVE_WORKPLACE_COUNT, MAX_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import type { Workplace } from '~/domain/workplaces/workplace';

export type ActiveLimit = 'plan' | 'device';

/** Returns the limit that forbids one more active workplace, or null. */
export function findReachedLimit(
  workplaces: readonly Workplace[],
  hasProAccess: boolean
): ActiveLimit | null {
  const activeCount = workplaces.filter((workplace) => !workplace.archived).length;
  if (activeCount >= MAX_ACTIVE_WORKPLACE_COUNT) return 'device';
  return !hasProAccess && activeCount >= FREE_ACTIVE_WORKPLACE_COUNT ? 'plan' : null;
}
