import { normalizeProcedureName } from '~/domain/procedures/procedure';

export interface ProcedureSuggestion {
  name: string;
  category: string;
}

/** Keeps the first entry of each name, ignoring case and accents. */
export function removeDuplicateNames(entries: readonly ProcedureSuggestion[]) {
  const entryByName = new Map<string, ProcedureSuggestion>();
  for (const entry of entries) {
    const name = normalizeProcedureName(entry.name);
    if (!entryByName.has(name)) entryByName.set(name, entry);
  }
  return [...entryByName.values()];
}

/** Returns the entries whose name contains every word of `query`, ignoring case and accents. */
export function searchProcedures(entries: readonly ProcedureSuggestion[], query: string) {
  const words = normalizeProcedureName(query).split(' ');
  return entries.filter((entry) => {
    const name = normalizeProcedureName(entry.name);
    return words.every((word) => name.includes(word));
  });
}
