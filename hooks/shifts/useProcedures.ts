import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listProcedureHistory, listShiftProcedures } from '~/database/queries/procedures';
import { PROCEDURE_CATALOG } from '~/domain/procedures/catalog';
import { type ProcedureSuggestion, removeDuplicateNames } from '~/domain/procedures/suggestions';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

export function useShiftProcedures(shiftId: string) {
  return useDatabaseQuery(['shiftProcedures', shiftId], ({ database }) =>
    listShiftProcedures(database, shiftId)
  );
}

/** Returns the names entered before, most recent first. */
export function useProcedureHistory(): ProcedureSuggestion[] {
  return useDatabaseQuery(['procedureHistory'], ({ database }) =>
    removeDuplicateNames(listProcedureHistory(database))
  );
}

/** Returns the names entered before, then the built-in ones. */
export function useProcedureSuggestions(): ProcedureSuggestion[] {
  const { t } = useTranslation();
  const history = useProcedureHistory();
  return useMemo(() => {
    const builtInEntries = PROCEDURE_CATALOG.map(({ key, category }) => ({
      name: t(`procedures.catalog.${key}`),
      category,
    }));
    return removeDuplicateNames([...history, ...builtInEntries]);
  }, [history, t]);
}
