import { fireEvent, screen } from '@testing-library/react-native';

import { listWorkplaces } from '~/database/queries/workplaces';
import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { renderApp } from '~/test/renderApp';

function openWorkplace(overrides, seedRecords) {
  return renderApp({
    path: '/workplaces/upa',
    now: '2026-10-21T17:42:00Z',
    seed(context, adapters) {
      const workplace = insertWorkplace(context, {
        id: 'upa',
        terms: { validFromMonth: '2026-06' },
        ...overrides,
      });
      seedRecords?.(context, workplace, adapters);
    },
  });
}

test('acceptance check 4: a free user with one workplace who taps Add workplace gets the Paywall', async () => {
  const { getPathname } = await renderApp({
    path: '/workplaces',
    plan: 'free',
    seed: (context) => insertWorkplace(context),
  });

  await pressControl('Add workplace');

  expect(getPathname()).toBe('/paywall');
});

test('a link to the new workplace form also leads to the Paywall', async () => {
  const { getPathname } = await renderApp({
    path: '/workplaces/new',
    plan: 'free',
    seed: (context) => insertWorkplace(context),
  });

  expect(getPathname()).toBe('/paywall');
});

test('a free user who reactivates a second workplace gets the Paywall', async () => {
  const { getPathname } = await renderApp({
    path: '/workplaces/archived',
    plan: 'free',
    seed: (context) => [
      insertWorkplace(context),
      insertWorkplace(context, { id: 'archived', archived: true }),
    ],
  });

  await pressControl('Reactivate workplace');

  expect(getPathname()).toBe('/paywall');
});

test('a raise from a chosen month appears in the history', async () => {
  await openWorkplace();
  await pressControl('Change pay terms');
  fireEvent.changeText(screen.getByLabelText('Rate per shift'), '1800');
  await pressControl('From: October 2026');
  await pressControl('July 2026', 'radio');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Since Jul 2026' })).toHaveTextContent(
    /1,800 per shift/
  );
  expect(screen.getByRole('button', { name: 'In Jun 2026' })).toHaveTextContent(/1,500 per shift/);
});

test('a salary without contracted hours cannot take the price from an extra shift', async () => {
  const terms = { payType: 'monthly', rateCents: 1_200_000, contractHoursMonth: 120 };
  const { database } = await openWorkplace({ terms }, (context, workplace) =>
    insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00', { kind: 'extra' })
  );
  await pressControl('Change pay terms');
  fireEvent.changeText(screen.getByLabelText('Contracted hours a month'), '');

  await pressControl('Save');

  expect(screen.getByText(/^This period has extra shifts/)).toBeOnTheScreen();
  expect(listWorkplaces(database)[0].terms).toMatchObject([{ contractHoursMonth: 120 }]);
});

test('deleting a period of the history can be undone from the toast', async () => {
  const { database } = await openWorkplace({
    terms: [{ validFromMonth: '2026-06' }, { validFromMonth: '2026-08' }],
  });
  await pressControl('Since Aug 2026');
  await pressControl('Delete these terms');
  expect(listWorkplaces(database)[0].terms).toHaveLength(1);

  await pressControl('Undo');

  expect(screen.getByText('Since Aug 2026')).toBeOnTheScreen();
});

test('archiving asks for the last month and makes the workplace read-only', async () => {
  const { database } = await openWorkplace();
  await pressControl('Archive workplace');
  await pressControl('Last month worked: October 2026');
  await pressControl('August 2026', 'radio');

  await pressControl('Archive');

  expect(listWorkplaces(database)).toMatchObject([
    { archived: true, terms: [{ validToMonth: '2026-08' }] },
  ]);
  expect(screen.queryByRole('button', { name: /Edit workplace|Change pay terms/ })).toBeNull();
});

test('reactivating adds terms from the chosen month', async () => {
  const { database } = await openWorkplace({
    archived: true,
    terms: { validFromMonth: '2026-06', validToMonth: '2026-07' },
  });
  await pressControl('Reactivate workplace');

  await pressControl('Reactivate');

  expect(listWorkplaces(database)).toMatchObject([
    {
      archived: false,
      terms: [{ validToMonth: '2026-07' }, { validFromMonth: '2026-10', validToMonth: null }],
    },
  ]);
});

test('turning detection off during a shift asks for its end', async () => {
  const { getPathname } = await openWorkplace({}, (context, workplace, adapters) => {
    insertShift(context, workplace, '2026-10-21 07:00', null);
    adapters.geofencing.setState({ insideWorkplaceIds: [workplace.id] });
  });
  await pressControl('Edit workplace');
  fireEvent(screen.getByLabelText('Automatic detection'), 'valueChange', false);

  await pressControl('Save workplace');

  expect(getPathname()).toBe('/review');
});

test('a workplace without records is deleted after confirmation', async () => {
  const { database } = await openWorkplace();
  await pressControl('Delete workplace');

  await pressControl('Delete');

  expect(listWorkplaces(database)).toEqual([]);
});

test('a workplace with a shift offers no deletion', async () => {
  await openWorkplace({}, (context, workplace) =>
    insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00')
  );

  expect(screen.getByRole('button', { name: 'Archive workplace' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete workplace' })).toBeNull();
});
