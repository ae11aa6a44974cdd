import fc from 'fast-check';

import { saveShifts } from '~/database/queries/shifts';
import { HOUR_MS, MINUTE_MS } from '~/domain/dates';
import { createShiftData } from '~/domain/shifts/shift';
import { createScenario, DISTANT_PIN, HOURLY_TERMS, parseTime } from '~/test/detectionScenario';

// The widget and notification refresh after each event would take most of the run time.
jest.mock('~/services/syncDevice', () => ({ syncDevice: async () => {} }));

const SEED = 20261021;
const FIRST_INSTANT = parseTime('2026-10-01 07:00');

async function createWorkplaces(terms) {
  const scenario = await createScenario({ id: 'first', terms });
  scenario.addWorkplace({ id: 'second', ...DISTANT_PIN });
  return scenario;
}

function addPlannedShift(scenario, workplaceId, start, end) {
  const id = scenario.getContext().createId();
  const fields = { id, workplaceId, start, end, source: 'planned', status: 'planned' };
  saveShifts(scenario.database, [createShiftData(fields)]);
}

const termsArbitrary = fc.constantFrom({}, HOURLY_TERMS, { fixedWindowH: 12, nightRateCents: 1 });
const workplaceIdArbitrary = fc.constantFrom('first', 'second');
const minutesArbitrary = (...values) =>
  fc.constantFrom(...values).map((value) => value * MINUTE_MS);

describe('noise in a month of events', () => {
  const intervalArbitrary = fc.record({
    workplaceId: workplaceIdArbitrary,
    gapMs: minutesArbitrary(11, 60, 420, 720, 2160, 3600),
    durationMs: minutesArbitrary(5, 15, 100, 360, 720, 1000, 1440, 2160),
    /** The start of each planned 12 h shift, relative to the arrival. */
    planOffsetsH: fc.constantFrom([], [0], [1], [4], [0, 12], [12], [0, 24], [0, 12, 24]),
    duplicatesEvents: fc.boolean(),
    disturbances: fc.array(
      fc.record({
        type: fc.constantFrom('bounce', 'replay'),
        delayMs: fc.oneof(
          fc.integer({ min: 1, max: 600_000 }),
          fc.integer({ min: 1, max: 20 * HOUR_MS })
        ),
        absenceMs: fc.integer({ min: 0, max: 10 * MINUTE_MS - 1 }),
      }),
      { maxLength: 3 }
    ),
  });

  function listNoise({ workplaceId, disturbances }, start, end) {
    const otherId = workplaceId === 'first' ? 'second' : 'first';
    let at = start;
    return disturbances.flatMap(({ type, delayMs, absenceMs }) => {
      const exitAt = at + delayMs;
      at = exitAt + absenceMs;
      if (at >= end) return [];
      return [
        ['exit', exitAt, type === 'bounce' ? workplaceId : otherId],
        ['enter', at, workplaceId],
      ];
    });
  }

  async function recordMonth(terms, intervals, hasNoise) {
    const scenario = await createWorkplaces(terms);
    const events = [];
    let end = FIRST_INSTANT;
    for (const interval of intervals) {
      const { workplaceId } = interval;
      const start = end + interval.gapMs;
      end = start + interval.durationMs;
      for (const offsetH of interval.planOffsetsH) {
        const plannedStart = start + offsetH * HOUR_MS;
        addPlannedShift(scenario, workplaceId, plannedStart, plannedStart + 12 * HOUR_MS);
      }
      const copyCount = hasNoise && interval.duplicatesEvents ? 2 : 1;
      events.push(
        ...Array(copyCount).fill(['enter', start, workplaceId]),
        ...(hasNoise ? listNoise(interval, start, end) : []),
        ...Array(copyCount).fill(['exit', end, workplaceId])
      );
    }
    for (const [type, at, id] of events) await scenario.send(type, at, { id });

    const shifts = scenario.getShifts().map((shift) => JSON.stringify({ ...shift, id: null }));
    return { shifts: shifts.sort(), expectedCents: scenario.getExpectedCents() };
  }

  test('duplicates, replays and bounces give the same shifts and pay as the clean events', () =>
    fc.assert(
      fc.asyncProperty(
        termsArbitrary,
        fc.array(intervalArbitrary, { minLength: 20, maxLength: 30 }),
        async (terms, intervals) => {
          const cleanResult = await recordMonth(terms, intervals, false);
          expect(await recordMonth(terms, intervals, true)).toEqual(cleanResult);
        }
      ),
      { seed: SEED, numRuns: 8 }
    ));
});

describe('any order of events', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('enter', 'enter', 'exit', 'exit', 'plan', 'startNow', 'closeNow', 'edit'),
    workplaceId: workplaceIdArbitrary,
    delayMs: minutesArbitrary(-30, 0, 0.5, 4, 10, 11, 90, 360, 720, 2500),
  });

  const listTypedTimes = (shifts) =>
    shifts.flatMap(({ workplaceId, start, end, startTyped, endTyped }) => [
      ...(startTyped ? [`${workplaceId} start ${start}`] : []),
      ...(endTyped ? [`${workplaceId} end ${end}`] : []),
    ]);

  async function applyStep(scenario, { type, workplaceId }, at, note) {
    const shifts = scenario.getShifts().filter((shift) => shift.workplaceId === workplaceId);
    const openShift = shifts.find((shift) => shift.status === 'open');
    if (type === 'enter' || type === 'exit') {
      const typedTimes = listTypedTimes(scenario.getShifts());
      await scenario.send(type, at, { id: workplaceId });
      expect(listTypedTimes(scenario.getShifts())).toEqual(expect.arrayContaining(typedTimes));
    } else if (type === 'plan') {
      addPlannedShift(scenario, workplaceId, at + 3 * HOUR_MS, at + 15 * HOUR_MS);
    } else if (type === 'startNow') {
      scenario.startNow(at, { workplaceId });
    } else if (type === 'closeNow' && openShift) {
      scenario.closeNow(at);
    } else if (type === 'edit' && shifts.length > 0) {
      const shift = openShift ?? shifts.pop();
      saveShifts(scenario.database, [{ ...shift, notes: shift.notes + note }]);
      scenario.addProcedure(shift, note);
      return [note];
    }
    return [];
  }

  function expectConsistentShifts(scenario, notes) {
    const shifts = scenario.getShifts();
    const openIds = shifts.filter(({ end }) => end === null).map((shift) => shift.workplaceId);
    expect(openIds).toEqual([...new Set(openIds)]);
    expect(shifts.filter(({ start, end }) => end !== null && end <= start)).toEqual([]);
    const storedNotes = shifts.flatMap((shift) => shift.notes.match(/<\d+>/g) ?? []);
    expect(storedNotes.sort()).toEqual([...notes].sort());
    expect(scenario.readTable('procedures').map(({ name }) => name)).toEqual(notes);
  }

  test('keeps one open shift per workplace, ends after starts, and all that the user typed', () =>
    fc.assert(
      fc.asyncProperty(
        termsArbitrary,
        fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
        async (terms, steps) => {
          const scenario = await createWorkplaces(terms);
          const notes = [];
          let at = FIRST_INSTANT;
          for (const [index, step] of steps.entries()) {
            at += step.delayMs;
            notes.push(...(await applyStep(scenario, step, at, `<${index}>`)));
            expectConsistentShifts(scenario, notes);
          }
        }
      ),
      { seed: SEED, numRuns: 20 }
    ));
});
