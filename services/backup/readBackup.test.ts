import fc from 'fast-check';

import { readUserRecords, TABLE_KEYS } from '~/database/queries/userRecords';
import { getTranslator } from '~/locales/i18n';
import { BackupError } from '~/services/backup/backupError';
import { createBackupText } from '~/services/backup/createBackupText';
import { describeBackupError } from '~/services/backup/describeBackupError';
import { readBackup } from '~/services/backup/readBackup';
import { restoreBackup } from '~/services/backup/restoreBackup';
import { getReceivables } from '~/services/ledger';
import { createTestContext } from '~/test/createTestStore';
import { buildPickedFile, insertOneOfEach } from '~/test/exportFactories';

let context;
let text;

beforeAll(async () => {
  context = await createTestContext();
  insertOneOfEach(context);
  text = createBackupText(context);
});

function editFile(applyEdit) {
  const file = JSON.parse(text);
  applyEdit(file);
  return JSON.stringify(file);
}

function readText(fileText) {
  return readBackup(context.database, buildPickedFile(fileText));
}

function readErrorMessage(fileText, language = 'en') {
  return readText(fileText).then(
    () => null,
    (error) => describeBackupError(error, getTranslator(language))
  );
}

function reverseKeys(key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte order mark', () => `\ufeff${text}`],
  ['CRLF line endings', () => text.replaceAll('\n', '\r\n')],
  ['tab indentation', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ['reversed keys', () => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['escaped accents', () => text.replaceAll('ã', '\\u00e3')],
  ['a local UTC offset', () => text.replace('2026-10-05T22:00:00Z', '2026-10-05T19:00:00-03:00')],
  ['an unknown field', () => editFile((file) => (file.shifts[0].comment = 'checked'))],
])('a file with %s gives the same records', async (name, createText) => {
  expect(await readText(createText())).toEqual(await readText(text));
});

test('a file over 100 MB is refused without being read', async () => {
  const file = { byteCount: 100_000_001, readText: jest.fn() };

  await expect(readBackup(context.database, file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test.each([
  ['a truncated file', 'notJson', () => text.slice(0, 900)],
  ['an empty file', 'foreignFile', () => ''],
  ['a PDF', 'foreignFile', () => '%PDF-1.7 \ufffd\ufffd'],
  ["another app's JSON", 'foreignFile', () => '{"version":1,"shifts":[]}'],
  ['a Latin-1 file', 'notUtf8', () => Buffer.from(text, 'latin1').toString()],
  ['a UTF-16 file', 'notUtf8', () => Buffer.from(`\ufeff${text}`, 'utf16le').toString()],
  ['a newer version', 'newerVersion', () => '{"format":"rendeu-backup","version":2}'],
])('%s is refused as %s', async (name, code, createText) => {
  await expect(readText(createText())).rejects.toMatchObject({ code });
});

test.each([
  ['a time without seconds', '"2026-10-05T22:00:00Z"', '"2026-10-05T22:00Z"'],
  ['an offset without a colon', '"2026-10-05T22:00:00Z"', '"2026-10-05T19:00:00-0300"'],
  ['an offset of 25 hours', '"2026-10-05T22:00:00Z"', '"2026-10-05T19:00:00-25:00"'],
  ['an infinite number', '"taxRatePct": 6', '"taxRatePct": 1e999'],
  ['a NUL character', '"NF-41"', '"NF\\u000041"'],
])('%s is refused as an invalid field', async (name, validJson, invalidJson) => {
  await expect(readText(text.replace(validJson, invalidJson))).rejects.toMatchObject({
    code: 'invalidField',
  });
});

const addCopy = (rows, changes) => rows.push({ ...rows[0], id: 'copy', ...changes });

test.each([
  ['The field “payments” is missing.', (file) => delete file.payments],
  [
    'The field “profile.dependents” has an invalid or out-of-range value: -1.',
    (file) => (file.profile.dependents = -1),
  ],
  [
    'Shifts, record 1 (“shift”). The field “notes” is missing.',
    (file) => delete file.shifts[0].notes,
  ],
  [
    'Payments, record 1 (“payment”). The field “amountCents” has an invalid or out-of-range value: 10.5.',
    (file) => (file.payments[0].amountCents = 10.5),
  ],
  [
    'Payments, record 1 (“payment”). The field “amountCents” has an invalid or out-of-range value: 1000000001.',
    (file) => (file.payments[0].amountCents = 1_000_000_001),
  ],
  [
    'Invoices, record 1 (“invoice”). The field “issuedOn” has an invalid or out-of-range value: “2026-02-30”.',
    (file) => (file.invoices[0].issuedOn = '2026-02-30'),
  ],
  [
    'Pay terms, record 1 (“upa-terms-0”). The field “validFromMonth” has an invalid or out-of-range value: “0026-10”.',
    (file) => (file.payTerms[0].validFromMonth = '0026-10'),
  ],
  [
    'Workplaces, record 1 (“UPA Vila Mariana”). The field “timeZone” has an invalid or out-of-range value: “Brazil”.',
    (file) => (file.workplaces[0].timeZone = 'Brazil'),
  ],
  [
    'Rotas, record 1 (“series”). The field “rule.intervalDays” has an invalid or out-of-range value: 0.',
    (file) => (file.recurrences[0].rule.intervalDays = 0),
  ],
  [
    'Shifts, record 2 (“shift”). Another record has the same id, “shift”.',
    (file) => addCopy(file.shifts, { id: 'shift' }),
  ],
  [
    'Procedures, record 1 (“Intubação orotraqueal”). The field “shiftId” refers to “gone”, which is not in the file.',
    (file) => (file.procedures[0].shiftId = 'gone'),
  ],
  [
    'Workplaces, record 1 (“UPA Vila Mariana”). The workplace has no pay terms.',
    (file) => (file.payTerms = []),
  ],
  [
    'Pay terms, record 2 (“copy”). Other terms of this workplace start in the same month.',
    (file) => addCopy(file.payTerms),
  ],
  [
    'Payments, record 2 (“copy”). Another payment is linked to the same shift.',
    (file) => addCopy(file.payments),
  ],
  [
    'Shifts, record 1 (“shift”). The end does not come after the start.',
    (file) => (file.shifts[0].end = file.shifts[0].start),
  ],
  [
    'Shifts, record 1 (“shift”). The shift is longer than 168 h.',
    (file) => (file.shifts[0].end = '2026-10-12T22:01:00Z'),
  ],
  [
    'Shifts, record 2 (“copy”). Another shift is already open at this workplace.',
    (file) => {
      Object.assign(file.shifts[0], { status: 'open', end: null });
      addCopy(file.shifts);
    },
  ],
  [
    'The file has 21 active workplaces, and the limit is 20.',
    (file) => {
      for (let index = 0; index < 20; index++) addCopy(file.workplaces, { id: `copy-${index}` });
    },
  ],
  [
    'Procedures, record 351 (“Sutura”). The field “quantity” has an invalid or out-of-range value: 0.',
    (file) => {
      for (let index = 1; index < 450; index++) {
        addCopy(file.procedures, {
          id: `${index}`,
          name: 'Sutura',
          quantity: index === 350 ? 0 : 1,
        });
      }
    },
  ],
])('an inconsistent file is refused with: %s', async (expectedMessage, applyEdit) => {
  expect(await readErrorMessage(editFile(applyEdit))).toBe(expectedMessage);
});

test('the cause is given in Portuguese', async () => {
  const fileText = editFile((file) => (file.shifts[0].end = null));

  expect(await readErrorMessage(fileText, 'pt-BR')).toBe(
    'Plantões, registro 1 (“shift”). Um plantão aberto não pode ter fim, e todos os outros precisam de um.'
  );
});

test('a detected shift over 168 h is accepted', async () => {
  const changes = { source: 'geofence', endTyped: false, end: '2026-10-20T22:00:00Z' };
  const fileText = editFile((file) => Object.assign(file.shifts[0], changes));

  expect(await readErrorMessage(fileText)).toBeNull();
});

test('reading a valid file leaves the database as it was', async () => {
  const records = readUserRecords(context.database);

  await readText(editFile((file) => (file.procedures = [])));

  expect(readUserRecords(context.database)).toEqual(records);
});

describe('fuzzing', () => {
  /** A file is refused with a message and no write, or else it restores to a usable ledger. */
  async function expectCleanOutcome(target, fileText) {
    const records = readUserRecords(target.database);
    const outcome = await readBackup(target.database, buildPickedFile(fileText)).catch(
      (error) => error
    );
    expect(readUserRecords(target.database)).toEqual(records);
    if (outcome.records) {
      restoreBackup(target, outcome.records);
      expect(getReceivables(target).receivableCents).toBeGreaterThanOrEqual(0);
    } else {
      expect(outcome).toBeInstanceOf(BackupError);
      expect(describeBackupError(outcome, getTranslator('en'))).not.toMatch(/backup\.causes/);
    }
  }

  const boundaryValues = [
    null,
    -1,
    0,
    2 ** 53 - 1,
    1e308,
    '',
    'a\0b',
    '2199-12',
    '2026-13',
    'open',
  ];
  const replacementValues = fc.oneof(fc.jsonValue(), fc.constantFrom(...boundaryValues));

  test('any value in any field gives a clean outcome', async () => {
    const target = await createTestContext();
    const inputs = [fc.constantFrom(...TABLE_KEYS), fc.nat(), replacementValues];
    const property = fc.asyncProperty(...inputs, (tableKey, fieldIndex, value) => {
      const fileText = editFile((file) => {
        const [row] = file[tableKey];
        const fields = Object.keys(row);
        row[fields[fieldIndex % fields.length]] = value;
      });
      return expectCleanOutcome(target, fileText);
    });

    await fc.assert(property, { seed: 6, numRuns: 300 });
  });

  test('any splice of the text gives a clean outcome', async () => {
    const target = await createTestContext();
    const inputs = [fc.nat(text.indexOf('"taxTables"')), fc.nat(12), fc.string({ maxLength: 3 })];
    const property = fc.asyncProperty(...inputs, (start, deleteCount, insertion) =>
      expectCleanOutcome(target, text.slice(0, start) + insertion + text.slice(start + deleteCount))
    );

    await fc.assert(property, { seed: 6, numRuns: 150 });
  });
});
