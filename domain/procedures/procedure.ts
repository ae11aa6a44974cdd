import { removeAccents } from '~/domain/text';

export const MAX_PROCEDURE_NAME_LENGTH = 120;
export const MAX_PROCEDURE_QUANTITY = 999;

/** Stored as these keys; `procedures.categories.<key>` holds each label. */
export const PROCEDURE_CATEGORIES = [
  'airway',
  'vascularAccess',
  'resuscitation',
  'puncture',
  'woundCare',
  'catheter',
  'orthopedics',
  'anesthesia',
  'surgery',
  'obstetrics',
  'diagnostic',
  'other',
] as const;
export type ProcedureCategory = (typeof PROCEDURE_CATEGORIES)[number];

/** The fields of a procedure that the user enters. */
export interface ProcedureInput {
  name: string;
  category: string;
  quantity: number;
  notes: string;
}

export function isProcedureCategory(category: string): category is ProcedureCategory {
  return PROCEDURE_CATEGORIES.some((key) => key === category);
}

/** Returns the comparison key of `name`: lower case, without accents or repeated whitespace. */
export function normalizeProcedureName(name: string): string {
  return removeAccents(name).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns a test for names that contain every word of `query`, ignoring case and accents. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = normalizeProcedureName(query).split(' ');
  return (name) => {
    const normalizedName = normalizeProcedureName(name);
    return words.every((word) => normalizedName.includes(word));
  };
}

/** Returns the entry whose quantity `input` adds to: the same procedure with the same notes. */
export function findMatchingProcedure<Entry extends ProcedureInput>(
  entries: readonly Entry[],
  input: ProcedureInput
): Entry | undefined {
  return entries.find(
    (entry) =>
      normalizeProcedureName(entry.name) === normalizeProcedureName(input.name) &&
      entry.category === input.category &&
      entry.notes === input.notes &&
      entry.quantity + input.quantity <= MAX_PROCEDURE_QUANTITY
  );
}
