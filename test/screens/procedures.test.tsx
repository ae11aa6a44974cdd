import { fireEvent, screen } from '@testing-library/react-native';

import { listShiftProcedures } from '~/database/queries/procedures';
import { procedures } from '~/database/schema';
import { addProcedure } from '~/services/shifts/procedures';
import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

const LUMBAR_PUNCTURE = { name: 'Punção lombar', category: 'puncture', quantity: 2, notes: '' };

function renderProcedures(path, language) {
  return renderApp({
    path,
    language,
    now: '2026-10-21T17:42:00Z',
    seed: (context) => {
      const workplace = insertWorkplace(context);
      insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00', { id: 'earlier' });
      insertShift(context, workplace, '2026-10-19 07:00', '2026-10-19 19:00', { id: 'later' });
      addProcedure(context, 'earlier', LUMBAR_PUNCTURE);
    },
  });
}

test('repeating a recent procedure takes 2 taps from the day sheet', async () => {
  const { database } = await renderProcedures('/calendar');
  await pressControl(/19 October/);

  await pressControl(/07:00 – 19:00/);
  await pressControl('Repeat: Punção lombar');

  expect(listShiftProcedures(database, 'later')).toMatchObject([
    { name: 'Punção lombar', category: 'puncture', quantity: 1, date: '2026-10-19' },
  ]);
});

test('repeating a procedure of the same shift adds to its quantity', async () => {
  const { database } = await renderProcedures('/shifts/earlier');
  await pressControl('Repeat: Punção lombar');
  expect(listShiftProcedures(database, 'earlier')).toMatchObject([{ quantity: 3 }]);
});

test('a built-in name is found without accents and fills in the category', async () => {
  const { database } = await renderProcedures('/shifts/later', 'pt-BR');
  await pressControl('Adicionar procedimento');
  fireEvent.changeText(screen.getByLabelText('Procedimento'), 'INTUBACAO');
  await pressControl('Intubação orotraqueal');
  await pressControl('Salvar procedimento');
  expect(listShiftProcedures(database, 'later')).toMatchObject([
    { name: 'Intubação orotraqueal', category: 'airway' },
  ]);
});

test('the form says not to identify patients', async () => {
  await renderProcedures('/shifts/later');
  await pressControl('Add procedure');
  expect(screen.getByText(/anything else that identifies a patient/)).toBeOnTheScreen();
});

test('a blank name is a field error', async () => {
  await renderProcedures('/shifts/later');
  await pressControl('Add procedure');
  fireEvent.changeText(screen.getByLabelText('Procedure'), '  ');
  await pressControl('Save procedure');
  expect(screen.getByText('Enter the procedure’s name.')).toBeOnTheScreen();
});

test('typed text survives a declined discard', async () => {
  await renderProcedures('/shifts/later');
  await pressControl('Add procedure');
  fireEvent.changeText(screen.getByLabelText('Procedure'), 'Bronchoscopy');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Procedure')).toHaveDisplayValue('Bronchoscopy');
});

test('a procedure can be edited', async () => {
  const { database } = await renderProcedures('/shifts/earlier');
  await pressControl('Puncture and drainage');
  await pressControl('Increase: Quantity');
  await pressControl('Save procedure');
  expect(listShiftProcedures(database, 'earlier')).toMatchObject([{ quantity: 3 }]);
});

test('a double tap on Save does not delete the shift behind the sheet', async () => {
  const { database } = await renderProcedures('/shifts/earlier');
  await pressControl('Puncture and drainage');

  fireEvent.press(screen.getByRole('button', { name: 'Save procedure' }));
  await flushUpdates(150);
  await pressControl('Delete shift');

  expect(listShiftProcedures(database, 'earlier')).toMatchObject([LUMBAR_PUNCTURE]);
});

test('a procedure is deleted, with undo', async () => {
  const { database } = await renderProcedures('/shifts/earlier');
  await pressControl('Puncture and drainage');
  await pressControl('Delete procedure');
  expect(listShiftProcedures(database, 'earlier')).toEqual([]);
  await pressControl('Undo');
  expect(listShiftProcedures(database, 'earlier')).toMatchObject([LUMBAR_PUNCTURE]);
});

test('a procedure added in the form is saved with the new shift', async () => {
  const { database } = await renderProcedures('/shifts/new?date=2026-10-07');
  await pressControl('Repeat: Punção lombar');
  await pressControl('Save shift');
  expect(database.select().from(procedures).all()[1]).toMatchObject({
    name: 'Punção lombar',
    date: '2026-10-07',
  });
});
