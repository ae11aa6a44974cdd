import { useTranslation } from 'react-i18next';

import { ProcedureList } from '~/components/procedures/ProcedureList';
import { useShiftProcedures } from '~/hooks/shifts/useProcedures';
import { useCommitChange } from '~/hooks/useCommitChange';
import { addProcedure, deleteProcedure, saveProcedure } from '~/services/shifts/procedures';

/** The procedures of a stored shift. Each change is saved at once. */
export function ShiftProcedures({ shiftId, isReadOnly }: { shiftId: string; isReadOnly: boolean }) {
  const { t } = useTranslation();
  const { commit, commitWithUndo } = useCommitChange();
  return (
    <ProcedureList
      procedures={useShiftProcedures(shiftId)}
      isReadOnly={isReadOnly}
      onAdd={(input) =>
        commitWithUndo(
          (context) => addProcedure(context, shiftId, input),
          t('procedures.added', { name: input.name })
        )
      }
      onUpdate={(procedure, input) =>
        commit((context) => saveProcedure(context, { ...procedure, ...input })) !== null
      }
      onDelete={(procedure) =>
        commitWithUndo((context) => deleteProcedure(context, procedure), t('procedures.deleted'))
      }
    />
  );
}
