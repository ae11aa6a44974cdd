import { listExtraShiftDates, replaceTerms } from '~/database/queries/workplaceChanges';
import type { AppDatabase } from '~/database/types';
import { lacksContractHours } from '~/domain/shifts/contractHours';
import type { PayTerms } from '~/domain/workplaces/payTerms';
import { addTerms, removeTerms, type TermsDraft } from '~/domain/workplaces/termsHistory';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { getEditableWorkplace } from '~/services/workplaces/guards';

function changeTerms(
  context: DatabaseContext,
  workplaceId: string,
  transformRows: (rows: PayTerms[]) => PayTerms[]
): Undo {
  const previousRows = getEditableWorkplace(context.database, workplaceId).terms;
  replaceTerms(context.database, workplaceId, transformRows(previousRows));
  return ({ database }) => replaceTerms(database, workplaceId, previousRows);
}

function correctTerms(rows: PayTerms[], terms: PayTerms, draft: TermsDraft): PayTerms[] {
  return rows.map((row) => (row.id === terms.id ? { ...row, ...draft } : row));
}

/** Whether `draft`, added or as a correction of `terms`, takes the price from an extra shift. */
export function needsContractHours(
  database: AppDatabase,
  { id, terms: rows }: WorkplaceWithTerms,
  draft: TermsDraft,
  terms?: PayTerms
): boolean {
  if (draft.payType !== 'monthly' || draft.contractHoursMonth !== null) return false;
  const newRows = terms ? correctTerms(rows, terms, draft) : addTerms(rows, 'draft', draft);
  return listExtraShiftDates(database, id).some(
    (date) => lacksContractHours(newRows, date) && !lacksContractHours(rows, date)
  );
}

/** Leaves the months before `draft.validFromMonth` unchanged. */
export function addPayTerms(
  context: DatabaseContext,
  workplaceId: string,
  draft: TermsDraft
): Undo {
  return changeTerms(context, workplaceId, (rows) => addTerms(rows, context.createId(), draft));
}

/** Changes every month that `terms` covers. */
export function correctPayTerms(
  context: DatabaseContext,
  terms: PayTerms,
  draft: TermsDraft
): Undo {
  return changeTerms(context, terms.workplaceId, (rows) => correctTerms(rows, terms, draft));
}

/** Throws for a workplace's only row. */
export function deletePayTerms(context: DatabaseContext, terms: PayTerms): Undo {
  return changeTerms(context, terms.workplaceId, (rows) => removeTerms(rows, terms));
}
