import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcedureSheet } from '~/components/procedures/ProcedureSheet';
import {
  Button,
  Chip,
  ChipScroller,
  Field,
  ListGroup,
  ListRow,
  SectionHeader,
  Text,
} from '~/components/ui';
import type { ProcedureInput } from '~/domain/procedures/procedure';
import { useProcedureHistory } from '~/hooks/shifts/useProcedures';
import { formatProcedureCategory } from '~/utils/formatProcedureCategory';

const MAX_RECENT_COUNT = 4;

/** `onAdd` and `onUpdate` return whether the procedure was saved. */
interface ProcedureListProps<Entry extends ProcedureInput> {
  procedures: Entry[];
  isReadOnly?: boolean;
  onAdd(input: ProcedureInput): boolean;
  onUpdate(procedure: Entry, input: ProcedureInput): boolean;
  onDelete(procedure: Entry): void;
}

export function ProcedureList<Entry extends ProcedureInput>({
  procedures,
  isReadOnly = false,
  onAdd,
  onUpdate,
  onDelete,
}: ProcedureListProps<Entry>) {
  const { t } = useTranslation();
  // Fixed at mount, so that the chips do not move under a second tap.
  const [recentEntries] = useState(useProcedureHistory().slice(0, MAX_RECENT_COUNT));
  const [sheet, setSheet] = useState<{ procedure?: Entry } | null>(null);
  const editedProcedure = sheet?.procedure;

  function deleteProcedure(procedure: Entry) {
    setSheet(null);
    onDelete(procedure);
  }

  if (isReadOnly && procedures.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader
        title={t('procedures.title')}
        trailing={
          !isReadOnly && (
            <Button
              variant="text"
              size="small"
              icon="plus"
              label={t('common.actions.add')}
              accessibilityLabel={t('procedures.add')}
              onPress={() => setSheet({})}
            />
          )
        }
      />
      {procedures.length === 0 && recentEntries.length === 0 && (
        <Text variant="label" color="textMuted">
          {t('procedures.empty')}
        </Text>
      )}
      {procedures.length > 0 && (
        <ListGroup>
          {procedures.map((procedure, index) => (
            <ListRow
              key={index}
              title={procedure.name}
              subtitle={[formatProcedureCategory(procedure.category, t), procedure.notes]
                .filter(Boolean)
                .join(' · ')}
              amount={`${procedure.quantity}×`}
              onPress={isReadOnly ? undefined : () => setSheet({ procedure })}
            />
          ))}
        </ListGroup>
      )}
      {!isReadOnly && recentEntries.length > 0 && (
        <Field label={t('procedures.recent')} className="mt-1">
          <ChipScroller>
            {recentEntries.map((entry) => (
              <Chip
                key={entry.name}
                icon="plus"
                label={entry.name}
                accessibilityLabel={t('procedures.repeat', { name: entry.name })}
                onPress={() => onAdd({ ...entry, quantity: 1, notes: '' })}
              />
            ))}
          </ChipScroller>
        </Field>
      )}
      {sheet && (
        <ProcedureSheet
          procedure={editedProcedure}
          onSave={(input) => (editedProcedure ? onUpdate(editedProcedure, input) : onAdd(input))}
          onDelete={editedProcedure && (() => deleteProcedure(editedProcedure))}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}
