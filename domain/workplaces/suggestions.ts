import { removeAccents } from '~/domain/text';
import { WORKPLACE_COLORS, type WorkplaceColor } from '~/domain/workplaces/workplace';

const CONNECTIVES = new Set(['DA', 'DAS', 'DE', 'DO', 'DOS', 'E', 'OF', 'THE']);
const ACRONYM_PATTERN = /^[A-Z]{2,3}$/;

function abbreviateName(name: string): string {
  const words = removeAccents(name)
    .split(/[^A-Za-z0-9]+/)
    .filter((word) => word !== '' && !CONNECTIVES.has(word.toUpperCase()));
  const [firstWord = ''] = words;
  const isSingleTerm = words.length === 1 || ACRONYM_PATTERN.test(firstWord);
  const letters = isSingleTerm ? firstWord : words.map((word) => word.charAt(0)).join('');
  return letters.slice(0, 3).toUpperCase();
}

/** Returns two or three characters that are not in `usedCodes`. */
export function suggestCode(name: string, usedCodes: readonly string[]): string {
  const abbreviation = abbreviateName(name);
  let code = abbreviation;
  for (let number = 1; code.length < 2 || usedCodes.includes(code); number++) {
    const suffix = String(number);
    code = (abbreviation.slice(0, 3 - suffix.length) + suffix).padStart(2, '0');
  }
  return code;
}

/** Returns the first of the least used colours. */
export function suggestColor(usedColors: readonly WorkplaceColor[]): WorkplaceColor {
  const countUses = (color: WorkplaceColor) => usedColors.filter((used) => used === color).length;
  return WORKPLACE_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best
  );
}
