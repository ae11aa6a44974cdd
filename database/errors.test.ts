import { getViolatedConstraint, isDiskFullError } from '~/database/errors';

const ANDROID_PREFIX =
  "Call to function 'NativeStatement.runSync' has been rejected.\n→ Caused by:";

test.each([
  [
    new Error('Failed query', { cause: new Error('Error code 13: database or disk is full') }),
    true,
  ],
  [new Error('write failed: ENOSPC (No space left on device)'), true],
  [new Error('You can’t save the file because the volume “User” is out of space.'), true],
  [new Error('database is locked'), false],
  ['not an error', false],
])('isDiskFullError(%s) is %s', (error, expected) => {
  expect(isDiskFullError(error)).toBe(expected);
});

test.each([
  [`${ANDROID_PREFIX} Error code : CHECK constraint failed: lat_is_valid`, 'lat_is_valid'],
  [
    'UNIQUE constraint failed: pay_terms.workplace_id, pay_terms.valid_from_month',
    'valid_from_month',
  ],
  ['database is locked', null],
])('the constraint in %j is %s', (message, expected) => {
  expect(getViolatedConstraint(new Error(message))).toBe(expected);
});
