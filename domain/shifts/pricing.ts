import {
  countMinutesBetween,
  getMonthOfDate,
  getWeekday,
  type Instant,
  MINUTE_MS,
} from '~/domain/dates';
import { findHoliday } from '~/domain/holidays';
import { type Cents, scaleCents, ZERO_CENTS } from '~/domain/money';
import type { DerivedShiftFields, ShiftData } from '~/domain/shifts/shift';
import { toLocalDate, toLocalDateTime } from '~/domain/timeZones';
import { type PayTerms, selectTerms } from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

const FRIDAY = 5;
const WEEKEND_DAYS = [6, 0];

type RateKind = 'base' | 'night' | 'weekend' | 'weekendNight';

type PriceReason =
  | { kind: 'override' }
  | { kind: 'perShift' | 'hourly'; rateKind: RateKind; rateCents: Cents }
  | { kind: 'salaryExtra'; salaryCents: Cents; contractHoursMonth: number }
  | { kind: 'includedInSalary' | 'needsContractHours' };

export interface ShiftPrice extends DerivedShiftFields {
  reason: PriceReason;
}

export type PriceableShift = Pick<
  ShiftData,
  'start' | 'end' | 'plannedStart' | 'kind' | 'amountOverrideCents'
>;

/** Returns the local planned start, or else the local start rounded to the hour. */
export function getNominalStart(
  shift: Pick<ShiftData, 'start' | 'plannedStart'>,
  timeZone: string
) {
  const { date, time } = toLocalDateTime(
    shift.plannedStart ?? shift.start + 30 * MINUTE_MS,
    timeZone
  );
  const hour = Number(time.slice(0, 2));
  return { date, hour, isNight: hour >= 18 || hour < 5 };
}

function selectRate(shift: PriceableShift, terms: PayTerms, timeZone: string) {
  const { date, hour, isNight } = getNominalStart(shift, timeZone);
  const weekday = getWeekday(date);
  const isWeekend =
    WEEKEND_DAYS.includes(weekday) ||
    findHoliday(date) !== undefined ||
    (terms.fridayNightIsWeekend && weekday === FRIDAY && hour >= 18);

  const candidates: [RateKind, Cents | null][] = [
    ['weekendNight', isWeekend && isNight ? terms.weekendNightRateCents : null],
    ['weekend', isWeekend ? terms.weekendRateCents : null],
    ['night', isNight ? terms.nightRateCents : null],
  ];
  for (const [rateKind, rateCents] of candidates) {
    if (rateCents !== null) return { rateKind, rateCents };
  }
  return { rateKind: 'base' as const, rateCents: terms.rateCents };
}

function countMinutes(start: Instant, end: Instant | null, terms: PayTerms): number {
  if (end === null) return 0;
  if (terms.fixedWindowH !== null) return terms.fixedWindowH * 60;
  return countMinutesBetween(start, end);
}

function calculateAmount(
  shift: PriceableShift,
  countedMinutes: number,
  terms: PayTerms,
  timeZone: string
): Pick<ShiftPrice, 'amountCents' | 'reason'> {
  if (shift.amountOverrideCents !== null) {
    return { amountCents: shift.amountOverrideCents, reason: { kind: 'override' } };
  }
  if (terms.payType !== 'monthly') {
    const rate = selectRate(shift, terms, timeZone);
    const amountCents =
      terms.payType === 'hourly' ? scaleCents(rate.rateCents, countedMinutes, 60) : rate.rateCents;
    return { amountCents, reason: { kind: terms.payType, ...rate } };
  }
  const { rateCents: salaryCents, contractHoursMonth } = terms;
  if (shift.kind === 'workload') {
    return { amountCents: ZERO_CENTS, reason: { kind: 'includedInSalary' } };
  }
  if (contractHoursMonth === null) {
    return { amountCents: ZERO_CENTS, reason: { kind: 'needsContractHours' } };
  }
  return {
    amountCents: scaleCents(salaryCents, countedMinutes, contractHoursMonth * 60),
    reason: { kind: 'salaryExtra', salaryCents, contractHoursMonth },
  };
}

/** Prices one shift by the terms of the month in which it starts, whether or not it is counted. */
export function priceShift(shift: PriceableShift, workplace: WorkplaceWithTerms): ShiftPrice {
  const startDate = toLocalDate(shift.start, workplace.timeZone);
  const terms = selectTerms(workplace.terms, getMonthOfDate(startDate));
  const countedMinutes = countMinutes(shift.start, shift.end, terms);
  return {
    startDate,
    countedMinutes,
    ...calculateAmount(shift, countedMinutes, terms, workplace.timeZone),
  };
}
