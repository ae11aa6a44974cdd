import { updateProfile } from '~/database/queries/profile';
import { invoices, payItems, recurrences, taxSlips } from '~/database/schema';
import { insertPayment, insertProcedure, insertShift, insertWorkplace } from '~/test/factories';

/** One record of each entity, in October 2026: R$ 1,500 expected, R$ 1,000 received. */
export function insertOneOfEach(context, workplaceOverrides = {}) {
  const { database } = context;
  updateProfile(database, { name: 'Dra. Teste', crm: '123456/SP', dependents: 2 });
  const workplace = insertWorkplace(context, { id: 'upa', ...workplaceOverrides });
  const rule = { kind: 'everyNDays', intervalDays: 2 };
  database.insert(recurrences).values({ id: 'series', rule, untilDate: '2026-12-31' }).run();
  const shift = insertShift(context, workplace, '2026-10-05 19:00', '2026-10-06 07:00', {
    id: 'shift',
    seriesId: 'series',
    startTyped: true,
    endTyped: true,
    notes: 'Plantão tranquilo',
  });
  insertProcedure(context, shift, { id: 'procedure', quantity: 2 });
  insertPayment(context, workplace, { id: 'payment', shiftId: 'shift', amountCents: 100_000 });
  database
    .insert(payItems)
    .values({
      id: 'item',
      workplaceId: 'upa',
      name: 'Plano de saúde',
      kind: 'deduction',
      amountCents: 30_000,
      validFromMonth: '2026-10',
      validToMonth: null,
      affectsSocialSecurityBase: false,
      affectsPublicSchemeBase: false,
      affectsIncomeTaxBase: false,
      taxation: 'monthly',
    })
    .run();
  database
    .insert(invoices)
    .values({
      id: 'invoice',
      workplaceId: 'upa',
      number: 'NF-41',
      issuedOn: '2026-10-10',
      amountCents: 150_000,
      taxRatePct: 6,
    })
    .run();
  database
    .insert(taxSlips)
    .values({
      id: 'slip',
      referenceMonth: '2026-10',
      amountCents: 9_000,
      paidOn: '2026-10-20',
      description: 'DAS',
    })
    .run();
  return { workplace, shift };
}

/** Returns `text` as the file picker hands it over. */
export function buildPickedFile(text) {
  return { byteCount: text.length, readText: async () => text };
}
