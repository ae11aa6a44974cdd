export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_SIGN_IN_CODE_ATTEMPT_COUNT = 5;
export const REFERRAL_DAY_COUNT = 30;
export const MAX_REFERRAL_COUNT = 12;

/** Omits the characters that are easily confused: I, L, O, 0 and 1. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 8;
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** Bytes from this value up would make the first characters of the alphabet more likely. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % INVITE_CODE_ALPHABET.length);

export function generateInviteCode(getBytes: (byteCount: number) => Uint8Array): string {
  let code = '';
  while (code.length < INVITE_CODE_LENGTH) {
    for (const byte of getBytes(INVITE_CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) {
        code += INVITE_CODE_ALPHABET.charAt(byte % INVITE_CODE_ALPHABET.length);
      }
    }
  }
  return code;
}

/** Reads a typed code, or a pasted text that holds an invite link. */
export function parseInviteCode(text: string): string | null {
  const linkedCode = /\/invite\/([\w-]+)/.exec(text)?.[1];
  const code = (linkedCode ?? text).replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the digits typed so far, or the code inside a pasted sentence. */
export function extractSignInCode(text: string): string {
  const completeCode = text.split(/\D+/).find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
  return completeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
