import { useTranslation } from 'react-i18next';

import { ProcedureList } from '~/components/procedures/ProcedureList';
import { useToast } from '~/contexts/ToastContext';
import { findMatchingProcedure, type ProcedureInput } from '~/domain/procedures/procedure';

interface DraftProceduresProps {
  value: ProcedureInput[];
  onChange(procedures: ProcedureInput[]): void;
}

/** The procedures of a shift that is not saved yet. */
export function DraftProcedures({ value, onChange }: DraftProceduresProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();

  function updateProcedure(procedure: ProcedureInput, input: ProcedureInput) {
    onChange(value.map((entry) => (entry === procedure ? input : entry)));
    return true;
  }

  function addProcedure(input: ProcedureInput) {
    const match = findMatchingProcedure(value, input);
    if (match) updateProcedure(match, { ...match, quantity: match.quantity + input.quantity });
    else onChange([...value, input]);
    return true;
  }

  function deleteProcedure(procedure: ProcedureInput) {
    onChange(value.filter((entry) => entry !== procedure));
    showToast({ message: t('procedures.deleted'), onUndo: () => onChange(value) });
  }

  return (
    <ProcedureList
      procedures={value}
      onAdd={addProcedure}
      onUpdate={updateProcedure}
      onDelete={deleteProcedure}
    />
  );
}
