import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listWorkplaces } from '~/database/queries/workplaces';
import { pressControl } from '~/test/controls';
import { flushUpdates, renderApp } from '~/test/renderApp';

const PIN = { lat: -23.55, lng: -46.66 };

async function openForm() {
  const app = await renderApp({ path: '/workplaces', plan: 'free', now: '2026-10-21T17:42:00Z' });
  await pressControl('Add workplace');
  return app;
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function pickOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  if (Platform.OS === 'ios') await pressControl('Done');
}

function fillRequiredFields() {
  typeText('Name', ' Hospital São Lucas ');
  typeText('Rate per shift', 'R$ 1.500');
  fireEvent(screen.getByTestId('map-picker'), 'change', PIN);
}

test('a name, a rate and a pin are enough to save a workplace', async () => {
  const { database, getPathname } = await openForm();
  fillRequiredFields();

  await pressControl('Save workplace');

  expect(getPathname()).toBe('/workplaces');
  expect(listWorkplaces(database)).toMatchObject([
    {
      name: 'Hospital São Lucas',
      code: 'HSL',
      color: 'blue',
      radiusM: 200,
      ...PIN,
      terms: [
        {
          validFromMonth: '2026-10',
          payType: 'perShift',
          rateCents: 150_000,
          contributionScheme: null,
        },
      ],
    },
  ]);
});

test('an empty form shows every error at once', async () => {
  await openForm();

  await pressControl('Save workplace');

  expect(screen.getByText('Enter the workplace’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount.')).toBeOnTheScreen();
  expect(screen.getByText(/Place the pin on the map/)).toBeOnTheScreen();
});

test('the pin is optional while detection is off', async () => {
  const { database } = await openForm();
  typeText('Name', 'Clinic');
  typeText('Rate per shift', '900');
  fireEvent(screen.getByLabelText('Automatic detection'), 'valueChange', false);

  await pressControl('Save workplace');

  expect(listWorkplaces(database)).toMatchObject([{ detectionEnabled: false, lat: null }]);
});

test('a public post is saved only with a contribution scheme', async () => {
  const { database } = await openForm();
  fillRequiredFields();
  await pickOption('Employment type', 'public');
  await pressControl('Save workplace');
  expect(screen.getByText('Choose the contribution scheme.')).toBeOnTheScreen();

  await pressControl(/^Contribution scheme:/);
  await pressControl(/State or municipal/, 'radio');
  await pressControl('Save workplace');

  expect(listWorkplaces(database)[0].terms[0].contributionScheme).toEqual({
    kind: 'flatRate',
    ratePct: 14,
    ceilingCents: null,
  });
});

test('an invalid rate that the pay type hides does not block saving', async () => {
  const { database } = await openForm();
  fillRequiredFields();
  await pressControl(/Nights, weekends/);
  typeText('Night rate', 'abc');
  await pickOption('Pay type', 'monthly');

  await pressControl('Save workplace');

  expect(listWorkplaces(database)[0].terms).toMatchObject([
    { payType: 'monthly', nightRateCents: null },
  ]);
});

test('an error reopens the collapsed section that holds it', async () => {
  await openForm();
  fillRequiredFields();
  await pressControl('More options');
  typeText('CNPJ', '123');
  await pressControl('More options');

  await pressControl('Save workplace');

  expect(screen.getByText(/This CNPJ is not valid/)).toBeOnTheScreen();
});

test('"Use my location" places the pin', async () => {
  const { adapters } = await openForm();
  adapters.geofencing.setState({ coordinate: PIN });

  await pressControl('Use my location');

  expect(screen.getByTestId('map-picker').props.pin).toEqual(PIN);
});

test('"Use my location" explains a refused permission', async () => {
  const { adapters } = await openForm();
  adapters.geofencing.setState({ permission: 'denied', canAskAgain: false });

  await pressControl('Use my location');

  expect(screen.getByText(/no access to your location/)).toBeOnTheScreen();
});

test('closing a changed form asks first and can keep the text', async () => {
  await openForm();
  typeText('Name', 'Clinic');
  await flushUpdates();

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clinic');
});

test('a failed save keeps the form and can be retried', async () => {
  const { adapters, database } = await openForm();
  fillRequiredFields();
  const stopFailing = adapters.databases.onStatement((sql) => {
    if (sql.startsWith('insert into "pay_terms"')) throw new Error('disk I/O error');
  });
  await pressControl('Save workplace');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

  stopFailing();
  await pressControl('Save workplace');

  expect(listWorkplaces(database)).toHaveLength(1);
});
