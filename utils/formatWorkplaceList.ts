import type { Workplace } from '~/domain/workplaces/workplace';

/** One bulleted line per workplace, for a dialog's message. */
export function formatWorkplaceList(workplaces: readonly Workplace[]): string {
  return workplaces.map((workplace) => `• ${workplace.name}`).join('\n');
}
