import { en } from '~/locales/en';
import { getTranslator, resolveLanguage } from '~/locales/i18n';
import { ptBR } from '~/locales/pt-BR';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`)
  );
}

function listKeys(messages) {
  return listMessages(messages)
    .map(([key]) => key)
    .sort();
}

function createAdapters(storedLanguage, languageTag) {
  return {
    deviceStore: { get: () => storedLanguage },
    device: { getLanguageTag: () => languageTag },
  };
}

test('both locales have the same keys', () => {
  expect(listKeys(en)).toEqual(listKeys(ptBR));
});

test('every singular message has a plural message', () => {
  const keys = listKeys(ptBR);
  const unpairedKeys = keys.filter(
    (key) => key.endsWith('_one') && !keys.includes(key.replace(/_one$/, '_other'))
  );
  expect(unpairedKeys).toEqual([]);
});

test.each([
  [0, '0 meses depois'],
  [1, 'No mês seguinte'],
  [2, '2 meses depois'],
])('a count of %i selects the Portuguese form "%s"', (count, expected) => {
  expect(getTranslator('pt-BR')('workplaces.terms.delayMonths', { count })).toBe(expected);
});

test.each([
  [null, 'pt-PT', 'pt-BR'],
  [null, 'es-AR', 'en'],
  ['en', 'pt-BR', 'en'],
  ['unsupported', 'pt-BR', 'pt-BR'],
])('stored language %s on a %s device resolves to %s', (storedLanguage, languageTag, expected) => {
  expect(resolveLanguage(createAdapters(storedLanguage, languageTag))).toBe(expected);
});
