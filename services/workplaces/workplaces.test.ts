import { findShift, getShift } from '~/database/queries/shifts';
import { getWorkplace, listWorkplaces } from '~/database/queries/workplaces';
import { getBalance } from '~/services/ledger';
import { archiveWorkplace, reactivateWorkplace } from '~/services/workplaces/archiveWorkplace';
import { addPayTerms, correctPayTerms, deletePayTerms } from '~/services/workplaces/changeTerms';
import {
  createWorkplace,
  deleteWorkplace,
  updateWorkplace,
} from '~/services/workplaces/saveWorkplace';
import { setTestPlan } from '~/test/accountFactories';
import { createTestContext } from '~/test/createTestStore';
import {
  buildTerms,
  buildWorkplace,
  insertPayment,
  insertShift,
  insertWorkplace,
} from '~/test/factories';

const SALARY = {
  payType: 'monthly',
  employment: 'employee',
  validFromMonth: '2026-06',
  rateCents: 1000,
};
const MONTHS = ['2026-05', '2026-06', '2026-07', '2026-08', '2026-09', '2026-10'];

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2026-10-21T17:42:00Z' });
});

function buildDetails(overrides) {
  const { id, terms, archived, archivedByDowngrade, createdAt, ...details } =
    buildWorkplace(overrides);
  return details;
}

function buildDraft(overrides) {
  const { id, workplaceId, validToMonth, ...draft } = buildTerms(overrides);
  return draft;
}

/** The expected amounts from May through October. */
function listExpectedCents({ id }) {
  return MONTHS.map((month) => getBalance(context, id, month).expectedCents);
}

describe('limits', () => {
  test('a free account cannot create a second active workplace', () => {
    insertWorkplace(context);

    expect(() => createWorkplace(context, buildDetails(), buildDraft())).toThrow('plan limit');
  });

  test('an archived workplace does not count towards the free limit', () => {
    insertWorkplace(context, { archived: true });

    createWorkplace(context, buildDetails(), buildDraft());

    expect(listWorkplaces(context.database)).toHaveLength(2);
  });

  test('a free account cannot reactivate a second workplace', () => {
    insertWorkplace(context);
    const { id } = insertWorkplace(context, { archived: true });

    expect(() => reactivateWorkplace(context, id, '2026-10')).toThrow('plan limit');
  });

  test('undoing an archive cannot exceed the free limit', () => {
    const undo = archiveWorkplace(context, insertWorkplace(context).id, '2026-10');
    insertWorkplace(context);

    expect(() => undo(context)).toThrow('plan limit');
  });

  test('a Pro account cannot create a 21st active workplace', () => {
    setTestPlan(context, 'pro');
    for (let count = 0; count < 20; count++) createWorkplace(context, buildDetails(), buildDraft());

    expect(() => createWorkplace(context, buildDetails(), buildDraft())).toThrow('device limit');
  });
});

describe('pay terms', () => {
  test('a July raise reprices July and leaves June alone', () => {
    const workplace = insertWorkplace(context, {
      terms: { validFromMonth: '2026-06', rateCents: 1000 },
    });
    insertShift(context, workplace, '2026-06-30 19:00', '2026-07-01 07:00');
    insertShift(context, workplace, '2026-07-02 07:00', '2026-07-02 19:00');

    addPayTerms(context, workplace.id, buildDraft({ validFromMonth: '2026-07', rateCents: 1200 }));

    expect(listExpectedCents(workplace)).toEqual([0, 1000, 1200, 0, 0, 0]);
  });

  test('terms from the month of an existing row replace that row', () => {
    const workplace = insertWorkplace(context, { terms: SALARY });

    addPayTerms(context, workplace.id, buildDraft({ ...SALARY, rateCents: 1200 }));

    expect(listExpectedCents(workplace)).toEqual([0, 1200, 1200, 1200, 1200, 1200]);
  });

  test('a raise inside an earlier job keeps the months without work empty', () => {
    const workplace = insertWorkplace(context, {
      terms: [
        { ...SALARY, validToMonth: '2026-07' },
        { ...SALARY, validFromMonth: '2026-10' },
      ],
    });

    addPayTerms(
      context,
      workplace.id,
      buildDraft({ ...SALARY, validFromMonth: '2026-07', rateCents: 1200 })
    );

    expect(listExpectedCents(workplace)).toEqual([0, 1000, 1200, 0, 0, 1000]);
  });

  test('correcting the first month moves the start of a salary', () => {
    const workplace = insertWorkplace(context, { terms: SALARY });

    correctPayTerms(
      context,
      workplace.terms[0],
      buildDraft({ ...SALARY, validFromMonth: '2026-09' })
    );

    expect(listExpectedCents(workplace)).toEqual([0, 0, 0, 0, 1000, 1000]);
  });

  test('deleting a raise keeps the end of the job', () => {
    const raise = {
      ...SALARY,
      validFromMonth: '2026-07',
      validToMonth: '2026-08',
      rateCents: 1200,
    };
    const workplace = insertWorkplace(context, {
      terms: [SALARY, raise, { ...SALARY, validFromMonth: '2026-10' }],
    });

    deletePayTerms(context, workplace.terms[1]);

    expect(listExpectedCents(workplace)).toEqual([0, 1000, 1000, 1000, 0, 1000]);
  });

  test('undo restores the previous terms', () => {
    const workplace = insertWorkplace(context, { terms: SALARY });

    addPayTerms(context, workplace.id, buildDraft({ ...SALARY, rateCents: 1200 }))(context);

    expect(listExpectedCents(workplace)).toEqual([0, 1000, 1000, 1000, 1000, 1000]);
  });
});

describe('details', () => {
  test('a new time zone moves a shift to its local date', () => {
    const workplace = insertWorkplace(context);
    const shift = insertShift(context, workplace, '2026-10-01 00:30', '2026-10-01 07:00');

    updateWorkplace(context, workplace.id, buildDetails({ timeZone: 'America/Manaus' }));

    expect(getShift(context.database, shift.id).startDate).toBe('2026-09-30');
  });

  test('a new time zone moves the payment of a marked shift to its month', () => {
    const workplace = insertWorkplace(context);
    const shift = insertShift(context, workplace, '2026-10-01 00:30', '2026-10-01 07:00');
    insertPayment(context, workplace, { shiftId: shift.id, amountCents: 150_000 });

    updateWorkplace(context, workplace.id, buildDetails({ timeZone: 'America/Manaus' }));

    expect(getBalance(context, workplace.id, '2026-09').status).toBe('settled');
  });

  test.each([
    ['turning detection off', { detectionEnabled: false }, 'detectionStopped'],
    ['moving the pin to another site', { lat: -23.7 }, 'detectionStopped'],
    ['adjusting the pin by 50 m', { lat: -23.5895 }, null],
    ['renaming', { name: 'UPA Sul' }, null],
  ])('%s with %j sets the review reason of the open shift to %s', (_name, changes, expected) => {
    const workplace = insertWorkplace(context);
    const shift = insertShift(context, workplace, '2026-10-21 07:00', null);

    updateWorkplace(context, workplace.id, buildDetails(changes));

    expect(getShift(context.database, shift.id).reviewReason).toBe(expected);
  });

  test('an archived workplace is read-only', () => {
    const { id } = insertWorkplace(context, { archived: true });

    expect(() => updateWorkplace(context, id, buildDetails())).toThrow('read-only');
    expect(() => addPayTerms(context, id, buildDraft())).toThrow('read-only');
  });

  test('a workplace with a payment cannot be deleted', () => {
    const workplace = insertWorkplace(context);
    insertPayment(context, workplace, { amountCents: 100 });

    expect(() => deleteWorkplace(context, workplace.id)).toThrow('has records');
  });
});

describe('archiving', () => {
  test('ends a salary in the last month, despite a later raise', () => {
    const workplace = insertWorkplace(context, {
      terms: [SALARY, { ...SALARY, validFromMonth: '2026-10' }],
    });

    archiveWorkplace(context, workplace.id, '2026-08');

    expect(listExpectedCents(workplace)).toEqual([0, 1000, 1000, 1000, 0, 0]);
  });

  test('deletes upcoming planned shifts and keeps past ones', () => {
    const workplace = insertWorkplace(context);
    const pastShift = insertShift(context, workplace, '2026-10-20 07:00', '2026-10-20 19:00', {
      status: 'planned',
    });
    const upcomingShift = insertShift(context, workplace, '2026-10-22 07:00', '2026-10-22 19:00', {
      status: 'planned',
    });

    archiveWorkplace(context, workplace.id, '2026-10');

    expect(findShift(context.database, pastShift.id)).toEqual(pastShift);
    expect(findShift(context.database, upcomingShift.id)).toBeUndefined();
  });

  test('undo withdraws the question about an open shift', () => {
    const workplace = insertWorkplace(context);
    const shift = insertShift(context, workplace, '2026-10-21 07:00', null);

    archiveWorkplace(context, workplace.id, '2026-10')(context);

    expect(getShift(context.database, shift.id).reviewReason).toBeNull();
  });

  test('undo restores the workplace and its planned shifts', () => {
    const workplace = insertWorkplace(context);
    const shift = insertShift(context, workplace, '2026-10-22 07:00', '2026-10-22 19:00', {
      status: 'planned',
    });

    archiveWorkplace(context, workplace.id, '2026-10')(context);

    expect(getWorkplace(context.database, workplace.id)).toEqual(workplace);
    expect(findShift(context.database, shift.id)).toEqual(shift);
  });

  test.each([
    ['2026-10', [0, 1000, 1000, 0, 0, 1000]],
    ['2026-07', [0, 1000, 1000, 1000, 1000, 1000]],
  ])('reactivating from %s after an end in July expects %j', (fromMonth, expected) => {
    const workplace = insertWorkplace(context, { terms: SALARY });
    archiveWorkplace(context, workplace.id, '2026-07');

    reactivateWorkplace(context, workplace.id, fromMonth);

    expect(listExpectedCents(workplace)).toEqual(expected);
  });

  test('reactivating after a downgrade keeps the open terms', () => {
    const workplace = insertWorkplace(context, {
      terms: SALARY,
      archived: true,
      archivedByDowngrade: true,
    });

    reactivateWorkplace(context, workplace.id, '2026-10');

    expect(getWorkplace(context.database, workplace.id)).toEqual({
      ...workplace,
      archived: false,
      archivedByDowngrade: false,
    });
  });
});
