import { saveShifts } from '~/database/queries/shifts';
import { insertMoneyRecords } from '~/dev/sampleData/sampleMoney';
import { insertProcedures } from '~/dev/sampleData/sampleProcedures';
import { createPlannedShift, markWorked } from '~/dev/sampleData/sampleShifts';
import {
  CONTRACT,
  EMPLOYER,
  insertWorkplaces,
  PUBLIC_POST,
} from '~/dev/sampleData/sampleWorkplaces';
import type { SampleWorkplace } from '~/dev/sampleData/sampleWorkplaces';
import { createSeededRandom, pickItem } from '~/dev/sampleData/seededRandom';
import { addDaysToDate, getMonthOfDate } from '~/domain/dates';
import { toCents } from '~/domain/money';
import type { DatabaseContext } from '~/services/databaseContext';

const SHIFTS_PER_YEAR = 300;
const PROCEDURES_PER_SHIFT = 4;

const WORKPLACES: SampleWorkplace[] = [
  EMPLOYER,
  PUBLIC_POST,
  CONTRACT,
  { ...CONTRACT, id: 'ps', name: 'Pronto-Socorro Leste', code: 'PS', color: 'pink', lng: -46.54 },
  {
    ...CONTRACT,
    id: 'cli',
    name: 'Clínica do Parque',
    code: 'CLI',
    color: 'green',
    lng: -46.72,
    terms: {
      payType: 'hourly',
      rateCents: toCents(12_500),
      payDay: 20,
      employment: 'selfEmployed',
    },
  },
];

/** Five workplaces with 300 shifts and 1,200 procedures a year, ending two days before today. */
export function insertHistory(context: DatabaseContext, yearCount: number, seed = 1): void {
  const nextInteger = createSeededRandom(seed);
  const shiftCount = yearCount * SHIFTS_PER_YEAR;
  const getShiftDate = (index: number) =>
    addDaysToDate(context.today, -2 - Math.floor((index * 365.25) / SHIFTS_PER_YEAR));

  insertWorkplaces(context.database, WORKPLACES, getMonthOfDate(getShiftDate(shiftCount - 1)));
  const shiftsData = Array.from({ length: shiftCount }, (_, index) => {
    const { id } = pickItem(WORKPLACES, nextInteger);
    const time = pickItem(['07:00', '19:00'], nextInteger);
    return markWorked(createPlannedShift(id, getShiftDate(index), time), nextInteger);
  });
  const shifts = saveShifts(context.database, shiftsData);
  insertProcedures(context.database, shifts, nextInteger, () => PROCEDURES_PER_SHIFT);
  insertMoneyRecords(context);
}
