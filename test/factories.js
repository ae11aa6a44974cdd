import { saveShifts } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { payments, payTerms, procedures, workplaces } from '~/database/schema';
import { createShiftData } from '~/domain/shifts/shift';
import { toInstant } from '~/domain/timeZones';

const SAO_PAULO = 'America/Sao_Paulo';

/** Converts `2026-10-21 07:00` to a local date and time. */
export function parseLocalDateTime(text) {
  const [date, time] = text.split(' ');
  return { date, time };
}

/** Converts `2026-10-21 07:00` in `timeZone` to an instant. */
export function parseInstant(text, timeZone = SAO_PAULO) {
  return toInstant(parseLocalDateTime(text), timeZone);
}

export function buildTerms(overrides = {}) {
  const employment = overrides.employment ?? 'selfEmployed';
  return {
    id: 'terms',
    workplaceId: 'workplace',
    validFromMonth: '2026-10',
    validToMonth: null,
    payType: 'perShift',
    rateCents: 150_000,
    nightRateCents: null,
    weekendRateCents: null,
    weekendNightRateCents: null,
    fridayNightIsWeekend: false,
    fixedWindowH: null,
    contractHoursMonth: null,
    payDay: 5,
    paymentDelayMonths: 1,
    employment,
    contributionScheme: employment === 'selfEmployed' ? null : { kind: 'general' },
    ...overrides,
  };
}

/** `terms` holds the overrides of one terms row, or an array of them. */
export function buildWorkplace({ id = 'workplace', terms = {}, ...overrides } = {}) {
  return {
    id,
    name: 'UPA Vila Mariana',
    code: 'UPA',
    color: 'teal',
    cnpj: null,
    lat: -23.589,
    lng: -46.634,
    radiusM: 200,
    timeZone: SAO_PAULO,
    detectionEnabled: true,
    archived: false,
    archivedByDowngrade: false,
    createdAt: parseInstant('2026-10-01 08:00'),
    terms: [terms]
      .flat()
      .map((row, index) => buildTerms({ id: `${id}-terms-${index}`, workplaceId: id, ...row })),
    ...overrides,
  };
}

export function insertWorkplace({ database, createId }, overrides = {}) {
  const { terms, ...workplace } = buildWorkplace({ id: createId(), ...overrides });
  database.insert(workplaces).values(workplace).run();
  database.insert(payTerms).values(terms).run();
  return getWorkplace(database, workplace.id);
}

/** `start` and `end` are local times at the workplace. A null `end` makes an open shift. */
export function insertShift({ database, createId }, workplace, start, end, overrides = {}) {
  const shift = createShiftData({
    id: createId(),
    workplaceId: workplace.id,
    source: overrides.status === 'planned' ? 'planned' : 'manual',
    status: end === null ? 'open' : 'closed',
    start: parseInstant(start, workplace.timeZone),
    end: end === null ? null : parseInstant(end, workplace.timeZone),
    ...overrides,
  });
  return saveShifts(database, [shift])[0];
}

export function insertPayment({ database, createId, today }, workplace, overrides) {
  const payment = {
    id: createId(),
    workplaceId: workplace.id,
    shiftId: null,
    month: '2026-10',
    withheldCents: 0,
    writtenOffCents: 0,
    receivedOn: today,
    ...overrides,
  };
  database.insert(payments).values(payment).run();
  return payment;
}

export function insertProcedure({ database, createId }, shift, overrides = {}) {
  const procedure = {
    id: createId(),
    shiftId: shift.id,
    date: shift.startDate,
    name: 'Intubação orotraqueal',
    category: 'airway',
    quantity: 1,
    notes: '',
    ...overrides,
  };
  database.insert(procedures).values(procedure).run();
  return procedure;
}
