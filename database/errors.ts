/** Drizzle and expo-sqlite wrap SQLite's error, so its text can be in any `cause`. */
function joinMessages(error: unknown): string {
  return error instanceof Error ? `${error.message}\n${joinMessages(error.cause)}` : '';
}

/** Matches the messages of SQLite, Android and iOS. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|ENOSPC|out of space/i.test(joinMessages(error));
}

/**
 * Returns the name of the violated CHECK constraint or the last column of the violated UNIQUE
 * constraint, or null for any other error.
 */
export function getViolatedConstraint(error: unknown): string | null {
  const pattern = /(?:CHECK|UNIQUE) constraint failed: (?:[\w., ]+\.)?(\w+)/;
  return pattern.exec(joinMessages(error))?.[1] ?? null;
}
