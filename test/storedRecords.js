import { listShifts } from '~/database/queries/shifts';
import { payments } from '~/database/schema';

export function listAllShifts({ database }) {
  return listShifts(database, '0000-01-01', '9999-12-31');
}

export function listAllPayments({ database }) {
  return database.select().from(payments).all();
}
