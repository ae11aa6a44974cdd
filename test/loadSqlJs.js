import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

export function loadSqlJs() {
  return initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
}
