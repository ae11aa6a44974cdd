import { moveLinkedPayment } from '~/database/queries/payments';
import { deleteShifts, saveShifts } from '~/database/queries/shifts';
import { DAY_MS } from '~/domain/dates';
import { getBalance } from '~/services/ledger';
import {
  linkPaymentToShift,
  markShiftPaid,
  readShiftPaymentState,
  unmarkShiftPaid,
} from '~/services/money/shiftPayment';
import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertSalariedWorkplace } from '~/test/moneyFactories';
import { listAllPayments } from '~/test/storedRecords';

let context, workplace, shifts;
beforeEach(async () => {
  context = await createTestContext();
  workplace = insertWorkplace(context);
  shifts = insertDayShifts(context, workplace, ['2026-10-05', '2026-10-06', '2026-10-07']);
});

const readKind = (shift) => readShiftPaymentState(context, shift).kind;
const readBalance = () => getBalance(context, workplace.id, '2026-10');

function moveToSeptember(shift) {
  const times = { start: shift.start - 30 * DAY_MS, end: shift.end - 30 * DAY_MS };
  moveLinkedPayment(context.database, saveShifts(context.database, [{ ...shift, ...times }])[0]);
}

test('marking a shift paid twice makes one payment', () => {
  markShiftPaid(context, shifts[0].id);
  markShiftPaid(context, shifts[0].id);
  expect(listAllPayments(context)).toMatchObject([
    { shiftId: shifts[0].id, month: '2026-10', amountCents: 150_000, receivedOn: '2026-10-21' },
  ]);
});

test("the payment is capped at the month's pending amount", () => {
  insertPayment(context, workplace, { amountCents: 400_000 });
  markShiftPaid(context, shifts[0].id);
  expect(readBalance()).toMatchObject({ receivedCents: 450_000, pendingCents: 0 });
});

test('a shift of a settled month is paid and takes no further payment', () => {
  insertPayment(context, workplace, { amountCents: 450_000 });
  markShiftPaid(context, shifts[0].id);
  expect(readKind(shifts[0])).toBe('monthSettled');
  expect(listAllPayments(context)).toHaveLength(1);
});

test.each([
  ['planned', { status: 'planned' }],
  ['unconfirmed', { needsConfirmation: true }],
  ['transferred', { status: 'planned', transferredTo: 'Ana' }],
])('a %s shift cannot be paid', (_name, overrides) => {
  const [shift] = insertDayShifts(context, workplace, ['2026-10-10'], overrides);
  markShiftPaid(context, shift.id);
  expect(listAllPayments(context)).toEqual([]);
});

test('a salaried workload shift is paid with its month', () => {
  const [shift] = insertDayShifts(context, insertSalariedWorkplace(context), ['2026-10-10']);
  expect(readKind(shift)).toBe('paidWithMonth');
});

test('unmarking removes the payment, and undo brings it back', () => {
  markShiftPaid(context, shifts[0].id);
  const paymentsBefore = listAllPayments(context);
  const undo = unmarkShiftPaid(context, shifts[0].id);
  expect(listAllPayments(context)).toEqual([]);
  undo(context);
  expect(listAllPayments(context)).toEqual(paymentsBefore);
});

test('one recorded payment covers two shifts without changing a total', () => {
  const { id } = insertPayment(context, workplace, { amountCents: 281_550, withheldCents: 18_450 });
  linkPaymentToShift(context, shifts[0].id, id);
  linkPaymentToShift(context, shifts[1].id, id);
  expect(shifts.map(readKind)).toEqual(['linked', 'linked', 'unpaid']);
  expect(readBalance()).toMatchObject({ receivedCents: 281_550, pendingCents: 150_000 });
});

test('unmarking a shift that a recorded payment covered keeps the money', () => {
  const { id } = insertPayment(context, workplace, { amountCents: 300_000 });
  linkPaymentToShift(context, shifts[0].id, id);
  unmarkShiftPaid(context, shifts[0].id);
  expect(readKind(shifts[0])).toBe('unpaid');
  expect(readBalance().receivedCents).toBe(300_000);
});

test('deleting a shift keeps its payment, unlinked', () => {
  markShiftPaid(context, shifts[0].id);
  deleteShifts(context.database, [shifts[0].id]);
  expect(listAllPayments(context)).toMatchObject([{ shiftId: null, amountCents: 150_000 }]);
});

test('undo restores a payment unlinked when its shift is gone', () => {
  markShiftPaid(context, shifts[0].id);
  const undo = unmarkShiftPaid(context, shifts[0].id);
  deleteShifts(context.database, [shifts[0].id]);
  undo(context);
  expect(listAllPayments(context)).toMatchObject([{ shiftId: null, amountCents: 150_000 }]);
});

test("a marked shift's payment follows it to another month", () => {
  markShiftPaid(context, shifts[0].id);
  moveToSeptember(shifts[0]);
  expect(listAllPayments(context)).toMatchObject([{ shiftId: shifts[0].id, month: '2026-09' }]);
});

test('a recorded payment stays in its month when the shift it covered moves', () => {
  const { id } = insertPayment(context, workplace, { amountCents: 150_000 });
  linkPaymentToShift(context, shifts[0].id, id);
  moveToSeptember(shifts[0]);
  expect(listAllPayments(context)).toMatchObject([{ shiftId: null, month: '2026-10' }]);
});
