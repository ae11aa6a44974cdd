import { type SQL, sql } from 'drizzle-orm';
import { check, integer, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Cents, MAX_AMOUNT_CENTS } from '~/domain/money';

export const booleanColumn = (name: string) => integer(name, { mode: 'boolean' }).notNull();
export const centsColumn = (name: string) => integer(name).$type<Cents>();

function checkColumn(column: SQLiteColumn, condition: SQL) {
  return check(`${column.name}_is_valid`, condition);
}

export function checkRange(column: SQLiteColumn, minimum: number, maximum: number) {
  return checkColumn(column, sql`${column} ${sql.raw(`between ${minimum} and ${maximum}`)}`);
}

export function checkLength(column: SQLiteColumn, minimum: number, maximum: number) {
  return checkColumn(
    column,
    sql`length(${column}) ${sql.raw(`between ${minimum} and ${maximum}`)}`
  );
}

export function checkAmount(column: SQLiteColumn) {
  const range = sql.raw(`between 0 and ${MAX_AMOUNT_CENTS}`);
  return checkColumn(column, sql`typeof(${column}) in ('integer', 'null') and ${column} ${range}`);
}

export function checkEnum(column: SQLiteColumn) {
  const values = (column.enumValues ?? []).map((value) => `'${value}'`).join(', ');
  return checkColumn(column, sql`${column} in (${sql.raw(values)})`);
}

export function checkDate(column: SQLiteColumn) {
  return checkColumn(column, sql`${column} is date(${column}, '+0 days')`);
}

export function checkMonth(column: SQLiteColumn) {
  return checkColumn(column, sql`${column} is strftime('%Y-%m', ${column} || '-01')`);
}
