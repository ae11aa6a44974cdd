import { createFakeGeofencing } from '~/dev/fakeGeofencing';

const createRegion = (workplaceId) => ({ workplaceId, lat: 0, lng: 0, radiusM: 200 });

function createRecordingGeofencing(state) {
  const geofencing = createFakeGeofencing();
  const events = [];
  geofencing.setState({ permission: 'always', ...state });
  geofencing.setEventHandler(async (event) => events.push(event));
  return { geofencing, events };
}

test('registration reports the state of every region', async () => {
  const { geofencing, events } = createRecordingGeofencing({ insideWorkplaceIds: ['first'] });

  await geofencing.setRegions([createRegion('first'), createRegion('second')]);
  await geofencing.waitForReplay();

  expect(events).toEqual([
    { type: 'enter', workplaceId: 'first' },
    { type: 'exit', workplaceId: 'second' },
  ]);
});

test.each([
  { regions: [] },
  { permission: 'whenInUse' },
  { isPrecise: false },
  { isServiceEnabled: false },
])('an arrival sends no event with %j', async (state) => {
  const { geofencing, events } = createRecordingGeofencing({
    regions: [createRegion('first')],
    ...state,
  });

  await geofencing.enter('first');

  expect(events).toEqual([]);
});
