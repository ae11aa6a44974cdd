import { createNameMatcher, normalizeProcedureName } from '~/domain/procedures/procedure';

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

export function searchProcedures(entries: readonly ProcedureSuggestion[], query: string) {
  const matchesQuery = createNameMatcher(query);
  return entries.filter((entry) => matchesQuery(entry.name));
}
