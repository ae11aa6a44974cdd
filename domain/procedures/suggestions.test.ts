import { removeDuplicateNames, searchProcedures } from '~/domain/procedures/suggestions';

const toEntries = (...names) => names.map((name) => ({ name, category: 'other' }));

test('search matches every word, ignoring case, accents and order', () => {
  const entries = toEntries('Punção lombar', 'Punção arterial', 'Sutura');
  expect(searchProcedures(entries, ' LOMB puncao')).toEqual(toEntries('Punção lombar'));
});

test('names that differ in case, accents or spacing are one suggestion', () => {
  const entries = toEntries('Punção lombar', 'PUNCAO  lombar', 'Sutura');
  expect(removeDuplicateNames(entries)).toEqual(toEntries('Punção lombar', 'Sutura'));
});
