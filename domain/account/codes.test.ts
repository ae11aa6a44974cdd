import { extractSignInCode, generateInviteCode, parseInviteCode } from '~/domain/account/codes';

test('an invite code skips the bytes that would bias it', () => {
  const bytes = [0, 255, 1, 248, 30, 31, 247, 8, 23, 2];

  const code = generateInviteCode((byteCount) => Uint8Array.from(bytes.splice(0, byteCount)));

  expect(code).toBe('AB9A9J2C');
});

test.each([
  ['ABCD2345', 'ABCD2345'],
  [' abcd-2345\n', 'ABCD2345'],
  ['ABCD 2345', 'ABCD2345'],
  ['Use o meu convite: https://rendeu.test/invite/abcd2345?x=1 (código ABCD2345)', 'ABCD2345'],
  ['ABCD234', null],
  ['ABCD2340', null],
  ['', null],
])('parseInviteCode(%j) is %j', (text, expectedCode) => {
  expect(parseInviteCode(text)).toBe(expectedCode);
});

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['Válido por 10 minutos: 012345.', '012345'],
  ['0123456', '012345'],
  ['abc', ''],
])('extractSignInCode(%j) is %j', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
