import { payItems } from '~/database/schema';
import { PAY_ITEM_PRESETS } from '~/domain/tax/payItemPresets';
import { insertShift, insertWorkplace } from '~/test/factories';

/** An employee's monthly salary of R$ 12,000 for 120 hours, unless `terms` says otherwise. */
export function insertSalariedWorkplace(context, terms = {}, overrides = {}) {
  return insertWorkplace(context, {
    name: 'Hospital São Lucas',
    code: 'HSL',
    ...overrides,
    terms: {
      payType: 'monthly',
      rateCents: 1_200_000,
      contractHoursMonth: 120,
      employment: 'employee',
      ...terms,
    },
  });
}

/** Inserts one shift from 07:00 to 19:00 on each of `dates`. */
export function insertDayShifts(context, workplace, dates, overrides) {
  return dates.map((date) =>
    insertShift(context, workplace, `${date} 07:00`, `${date} 19:00`, overrides)
  );
}

/** The item applies to October 2026 only, unless `overrides` says otherwise. */
export function insertPayItem({ database, createId }, workplace, presetKey, overrides) {
  const { frequency, ...preset } = PAY_ITEM_PRESETS[presetKey];
  const item = {
    ...preset,
    id: createId(),
    workplaceId: workplace.id,
    name: presetKey,
    validFromMonth: '2026-10',
    validToMonth: '2026-10',
    ...overrides,
  };
  database.insert(payItems).values(item).run();
  return item;
}

/** Every documented way to type an amount, with its value in centavos. */
export const AMOUNT_FORMS = [
  ['1500', 150_000],
  ['1.500', 150_000],
  ['1.500,00', 150_000],
  ['1,500.00', 150_000],
  ['1500.5', 150_050],
  ['86,40', 8_640],
  ['R$ 1.500', 150_000],
];
