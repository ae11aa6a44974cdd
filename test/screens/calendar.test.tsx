import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

function seedMonth(context) {
  const upa = insertWorkplace(context, { id: 'upa' });
  const hospital = insertWorkplace(context, { name: 'Hospital Municipal', code: 'HM' });
  insertShift(context, upa, '2026-10-12 07:00', '2026-10-12 13:00', { id: 'morning' });
  insertShift(context, upa, '2026-10-12 13:00', '2026-10-12 19:00', { transferredTo: 'Ana' });
  insertShift(context, hospital, '2026-10-12 19:00', '2026-10-13 07:00');
  insertShift(context, upa, '2026-10-27 07:00', '2026-10-28 07:00', { status: 'planned' });
}

const renderCalendar = (seed = seedMonth) =>
  renderApp({ path: '/calendar', now: '2026-10-21T17:42:00Z', seed });

test('a day reads as its date, holiday and shifts', async () => {
  await renderCalendar();
  const name =
    'Monday, 12 October; Holiday: Our Lady of Aparecida; UPA Vila Mariana, day, Worked; ' +
    'UPA Vila Mariana, day, Handed over; Hospital Municipal, night, Worked';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a day shows two chips and counts the rest', async () => {
  await renderCalendar();
  expect(screen.getByRole('button', { name: /12 October/ })).toHaveTextContent('12UPA DUPA D+1');
});

test('the totals keep planned and handed-over shifts out of the expected amount', async () => {
  await renderCalendar();
  expect(screen.getByText('R$ 3,000')).toBeOnTheScreen();
  expect(screen.getByText('2 shifts · 18 h')).toBeOnTheScreen();
  expect(screen.getByText('1 shift · 24 h')).toBeOnTheScreen();
});

test('the workplace filter narrows the days and the totals', async () => {
  await renderCalendar();
  await pressControl(/Filter by workplace/);
  await pressControl('Hospital Municipal', 'radio');
  expect(screen.getByRole('button', { name: 'Tuesday, 27 October; no shifts' })).toBeOnTheScreen();
  expect(screen.getByText('1 shift · 12 h')).toBeOnTheScreen();
});

test('a shift in the day sheet opens its detail', async () => {
  const app = await renderCalendar();
  await pressControl(/12 October/);
  await pressControl(/07:00 – 13:00/);
  expect(app.getPathname()).toBe('/shifts/morning');
});

test('a long press opens the form on that day', async () => {
  await renderCalendar();
  fireEvent(screen.getByRole('button', { name: /29 October/ }), 'longPress');
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Date: Thursday, 29 October' })).toBeOnTheScreen();
});

test('a swipe to the left shows the next month', async () => {
  await renderCalendar();
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]));
  expect(screen.getByText('November 2026')).toBeOnTheScreen();
});

test('Today returns to the current month', async () => {
  await renderCalendar();
  await pressControl('Previous month');
  expect(screen.getByText('No shifts this month')).toBeOnTheScreen();
  await pressControl('Today');
  expect(screen.getByRole('button', { name: /21 October; today/ })).toBeOnTheScreen();
});

test('without a workplace the calendar leads to the workplace form', async () => {
  const app = await renderCalendar(() => {});
  await pressControl('Add workplace');
  expect(app.getPathname()).toBe('/workplaces/new');
});
