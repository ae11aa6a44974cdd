import { procedures } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import { type NextInteger, pickItem } from '~/dev/sampleData/seededRandom';
import type { ProcedureCategory } from '~/domain/procedures/procedure';
import type { Shift } from '~/domain/shifts/shift';

const PROCEDURES: { name: string; category: ProcedureCategory }[] = [
  { name: 'Intubação orotraqueal', category: 'airway' },
  { name: 'Ventilação não invasiva', category: 'airway' },
  { name: 'Acesso venoso central', category: 'vascularAccess' },
  { name: 'Punção arterial', category: 'vascularAccess' },
  { name: 'Sutura', category: 'woundCare' },
  { name: 'Drenagem de abscesso', category: 'woundCare' },
  { name: 'Drenagem torácica', category: 'puncture' },
  { name: 'Punção lombar', category: 'puncture' },
  { name: 'Paracentese', category: 'puncture' },
  { name: 'Cardioversão elétrica', category: 'resuscitation' },
];

export function insertProcedures(
  database: AppDatabase,
  shifts: Shift[],
  nextInteger: NextInteger,
  getCountPerShift: () => number
): void {
  const rows = shifts.flatMap((shift) =>
    Array.from({ length: getCountPerShift() }, (_, index) => ({
      ...pickItem(PROCEDURES, nextInteger),
      id: `${shift.id}-procedure-${index}`,
      shiftId: shift.id,
      date: shift.startDate,
      quantity: nextInteger(4) === 0 ? 2 : 1,
      notes: '',
    }))
  );
  upsertRows(database, procedures, rows);
}
