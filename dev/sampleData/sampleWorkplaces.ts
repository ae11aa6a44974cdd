import { payTerms, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { LocalTime, Month } from '~/domain/dates';
import { toCents } from '~/domain/money';
import { toInstant } from '~/domain/timeZones';
import type { PayTerms } from '~/domain/workplaces/payTerms';
import type { Workplace } from '~/domain/workplaces/workplace';

export const SAMPLE_TIME_ZONE = 'America/Sao_Paulo';

export interface WeeklySchedule {
  weekdays: number[];
  intervalWeeks: number;
  startTime: LocalTime;
}

export interface SampleWorkplace extends Pick<Workplace, 'id' | 'name' | 'code' | 'color'> {
  lat: number;
  lng: number;
  terms: Pick<PayTerms, 'payType' | 'rateCents' | 'payDay' | 'employment'> & Partial<PayTerms>;
  schedules: WeeklySchedule[];
}

export const EMPLOYER: SampleWorkplace = {
  id: 'hsl',
  name: 'Hospital São Lucas',
  code: 'HSL',
  color: 'blue',
  lat: -23.5572,
  lng: -46.6691,
  terms: {
    payType: 'monthly',
    rateCents: toCents(1_200_000),
    contractHoursMonth: 120,
    payDay: 5,
    employment: 'employee',
    contributionScheme: { kind: 'general' },
  },
  schedules: [{ weekdays: [0, 4], intervalWeeks: 1, startTime: '19:00' }],
};

export const PUBLIC_POST: SampleWorkplace = {
  id: 'hm',
  name: 'Hospital Municipal',
  code: 'HM',
  color: 'purple',
  lat: -23.5021,
  lng: -46.6253,
  terms: {
    payType: 'monthly',
    rateCents: toCents(900_000),
    contractHoursMonth: 96,
    payDay: 10,
    employment: 'public',
    contributionScheme: { kind: 'flatRate', ratePct: 14, ceilingCents: null },
  },
  schedules: [
    { weekdays: [2], intervalWeeks: 1, startTime: '07:00' },
    { weekdays: [5], intervalWeeks: 2, startTime: '19:00' },
  ],
};

export const CONTRACT: SampleWorkplace = {
  id: 'upa',
  name: 'UPA Vila Mariana',
  code: 'UPA',
  color: 'teal',
  lat: -23.589,
  lng: -46.634,
  terms: {
    payType: 'perShift',
    rateCents: toCents(120_000),
    nightRateCents: toCents(140_000),
    weekendRateCents: toCents(160_000),
    payDay: 15,
    paymentDelayMonths: 2,
    employment: 'selfEmployed',
  },
  schedules: [
    { weekdays: [3], intervalWeeks: 1, startTime: '07:00' },
    { weekdays: [6], intervalWeeks: 2, startTime: '19:00' },
  ],
};

/** Workplaces are created one millisecond apart, so that their order is the order of `samples`. */
export function insertWorkplaces(
  database: AppDatabase,
  samples: SampleWorkplace[],
  firstMonth: Month
): void {
  const createdAt = toInstant({ date: `${firstMonth}-01`, time: '00:00' }, SAMPLE_TIME_ZONE);
  samples.forEach(({ terms, schedules: _schedules, ...workplace }, index) => {
    database
      .insert(workplaces)
      .values({
        ...workplace,
        radiusM: 200,
        timeZone: SAMPLE_TIME_ZONE,
        detectionEnabled: true,
        archived: false,
        archivedByDowngrade: false,
        createdAt: createdAt + index,
      })
      .run();
    database
      .insert(payTerms)
      .values({
        id: `${workplace.id}-terms`,
        workplaceId: workplace.id,
        validFromMonth: firstMonth,
        fridayNightIsWeekend: false,
        fixedWindowH: 12,
        paymentDelayMonths: 1,
        ...terms,
      })
      .run();
  });
}
