import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertShift, insertWorkplace } from '~/test/factories';

let context;
let workplace;
beforeEach(async () => {
  context = await createTestContext();
  workplace = insertWorkplace(context);
});

test('rejects a shift that ends at its start', () => {
  expect(() => insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 07:00')).toThrow(
    'end_is_after_start'
  );
});

test('rejects a second open shift at one workplace', () => {
  insertShift(context, workplace, '2026-10-05 07:00', null);

  expect(() => insertShift(context, workplace, '2026-10-06 07:00', null)).toThrow('UNIQUE');
});

test('rejects a payment for an unknown workplace', () => {
  expect(() => insertPayment(context, { id: 'unknown' }, { amountCents: 100 })).toThrow(
    'FOREIGN KEY'
  );
});

test.each([
  [{ amountCents: 10.5 }, 'amount_cents_is_valid'],
  [{ amountCents: -1 }, 'amount_cents_is_valid'],
  [{ amountCents: 1, month: '2026-13' }, 'month_is_valid'],
  [{ amountCents: 1, receivedOn: '2026-02-30' }, 'received_on_is_valid'],
])('rejects a payment with %j', (overrides, constraintName) => {
  expect(() => insertPayment(context, workplace, overrides)).toThrow(constraintName);
});
