const CNPJ_PATTERN = /^[0-9A-Z]{12}\d{2}$/;
const REPEATED_CHARACTER_PATTERN = /^(.)\1+$/;

/** Modulo 11 with weights 2 to 9 from the right. A character's value is its ASCII code less 48. */
function calculateCheckDigit(characters: string): number {
  const sum = [...characters]
    .reverse()
    .reduce(
      (total, character, index) => total + (character.charCodeAt(0) - 48) * (2 + (index % 8)),
      0
    );
  return sum % 11 < 2 ? 0 : 11 - (sum % 11);
}

/** Returns the 14 characters of a valid numeric or alphanumeric CNPJ, or null. */
export function parseCnpj(text: string): string | null {
  const cnpj = text.replace(/[\s./-]/g, '').toUpperCase();
  if (!CNPJ_PATTERN.test(cnpj) || REPEATED_CHARACTER_PATTERN.test(cnpj)) return null;
  const base = cnpj.slice(0, 12);
  const baseWithFirstDigit = base + calculateCheckDigit(base);
  return cnpj === baseWithFirstDigit + calculateCheckDigit(baseWithFirstDigit) ? cnpj : null;
}

export function formatCnpj(cnpj: string): string {
  return cnpj.replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
}
