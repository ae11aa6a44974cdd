import { replaceTerms } from '~/database/queries/workplaceChanges';
import type { PayTerms } from '~/domain/workplaces/payTerms';
import { addTerms, removeTerms, type TermsDraft } from '~/domain/workplaces/termsHistory';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { getEditableWorkplace } from '~/services/workplaces/guards';

function changeTerms(
  context: DatabaseContext,
  workplaceId: string,
  transformRows: (rows: PayTerms[]) => PayTerms[]
): Undo {
  const previousRows = getEditableWorkplace(context, workplaceId).terms;
  replaceTerms(context.database, workplaceId, transformRows(previousRows));
  return ({ database }) => replaceTerms(database, workplaceId, previousRows);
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
  return changeTerms(context, terms.workplaceId, (rows) =>
    rows.map((row) => (row.id === terms.id ? { ...row, ...draft } : row))
  );
}

/** Throws for a workplace's only row. */
export function deletePayTerms(context: DatabaseContext, terms: PayTerms): Undo {
  return changeTerms(context, terms.workplaceId, (rows) => removeTerms(rows, terms));
}
