import { updateProfile } from '~/database/queries/profile';
import { saveShifts } from '~/database/queries/shifts';
import { payItems } from '~/database/schema';
import { insertMoneyRecords } from '~/dev/sampleData/sampleMoney';
import { insertProcedures } from '~/dev/sampleData/sampleProcedures';
import { createPlannedShift, insertScheduledShifts } from '~/dev/sampleData/sampleShifts';
import {
  CONTRACT,
  EMPLOYER,
  insertWorkplaces,
  PUBLIC_POST,
} from '~/dev/sampleData/sampleWorkplaces';
import type { SampleWorkplace } from '~/dev/sampleData/sampleWorkplaces';
import { createSeededRandom } from '~/dev/sampleData/seededRandom';
import { addDaysToDate, addMonthsToMonth, getDateInMonth, getMonthOfDate } from '~/domain/dates';
import { getWeekday, MINUTE_MS, type Month } from '~/domain/dates';
import { scaleCents, toCents } from '~/domain/money';
import { createShiftData } from '~/domain/shifts/shift';
import type { DatabaseContext } from '~/services/databaseContext';

const PAST_MONTH_COUNT = 11;
const FUTURE_MONTH_COUNT = 2;

function insertPayItems({ database }: DatabaseContext, firstMonth: Month) {
  const recurringEarning = {
    kind: 'earning',
    validFromMonth: firstMonth,
    affectsSocialSecurityBase: true,
    affectsPublicSchemeBase: false,
    affectsIncomeTaxBase: true,
    taxation: 'monthly',
  } as const;
  const items = [
    { workplaceId: EMPLOYER.id, name: 'Insalubridade', amountCents: toCents(32_420) },
    { workplaceId: PUBLIC_POST.id, name: 'Gratificação', amountCents: toCents(65_000) },
  ];
  database
    .insert(payItems)
    .values(items.map((item) => ({ ...recurringEarning, ...item, id: `${item.workplaceId}-item` })))
    .run();
}

/** Adds shifts on Mondays, which the schedules leave free: two to review and one transferred. */
function insertIrregularShifts({ database, today }: DatabaseContext) {
  const lastMonday = addDaysToDate(today, -((getWeekday(today) + 5) % 7) - 1);
  const shortVisit = createPlannedShift(CONTRACT.id, lastMonday, '14:10');
  saveShifts(database, [
    createShiftData({
      id: shortVisit.id,
      workplaceId: CONTRACT.id,
      source: 'geofence',
      status: 'closed',
      start: shortVisit.start,
      end: shortVisit.start + 25 * MINUTE_MS,
      reviewReason: 'shortDuration',
      needsConfirmation: true,
    }),
    createPlannedShift(CONTRACT.id, addDaysToDate(lastMonday, -7), '07:00'),
    {
      ...createPlannedShift(CONTRACT.id, addDaysToDate(lastMonday, 7), '07:00'),
      transferredTo: 'Colega da escala',
    },
  ]);
}

function insertYearOfWork(context: DatabaseContext, workplaces: SampleWorkplace[]) {
  const nextInteger = createSeededRandom(2026);
  const currentMonth = getMonthOfDate(context.today);
  const firstMonth = addMonthsToMonth(currentMonth, -PAST_MONTH_COUNT);
  const dateRange = {
    fromDate: `${firstMonth}-01`,
    toDate: getDateInMonth(addMonthsToMonth(currentMonth, FUTURE_MONTH_COUNT), 31),
  };

  updateProfile(context.database, { dependents: 1 });
  insertWorkplaces(context.database, workplaces, firstMonth);
  insertPayItems(context, firstMonth);
  const workedShifts = workplaces
    .flatMap((workplace) => insertScheduledShifts(context, workplace, dateRange, nextInteger))
    .filter((shift) => shift.status === 'closed');
  insertProcedures(context.database, workedShifts, nextInteger, () => nextInteger(3));
  insertIrregularShifts(context);
  insertMoneyRecords(context);
}

/** A year of work with a salary (`hsl`), a public post (`hm`) and a per-shift contract (`upa`). */
export function insertPhysician(context: DatabaseContext): void {
  insertYearOfWork(context, [EMPLOYER, PUBLIC_POST, CONTRACT]);
}

function enlargeWorkplace(workplace: SampleWorkplace, name: string): SampleWorkplace {
  const rateCents = scaleCents(workplace.terms.rateCents, 20_577, 100);
  const terms = { ...workplace.terms, rateCents, nightRateCents: null, weekendRateCents: null };
  return { ...workplace, name, terms };
}

export const LONG_VALUE_WORKPLACES = [
  enlargeWorkplace(EMPLOYER, 'Hospital e Maternidade Beneficente Nossa Senhora das Graças'),
  enlargeWorkplace(PUBLIC_POST, 'Instituto de Otorrinolaringologia e Cirurgia Cervicofacial'),
  enlargeWorkplace(CONTRACT, 'Unidade de Pronto Atendimento 24 h Jardim Vista Alegre III'),
];

/** The same year with names near the length limit and seven-digit monthly amounts. */
export function insertLongValues(context: DatabaseContext): void {
  insertYearOfWork(context, LONG_VALUE_WORKPLACES);
}
