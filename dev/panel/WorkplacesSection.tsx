import { useCallback } from 'react';

import { listWorkplaces } from '~/database/queries/workplaces';
import { Section, type SectionProps, useFakeState } from '~/dev/panel/controls';
import { usePolledValue } from '~/dev/panel/usePolledValue';
import { openActiveAccountStore } from '~/services/accountStore';

export function WorkplacesSection({ adapters }: SectionProps) {
  const { geofencing } = adapters;
  const { regions, insideWorkplaceIds } = useFakeState(geofencing);
  const workplaces = usePolledValue(
    useCallback(async () => {
      const store = await openActiveAccountStore(adapters);
      return store ? listWorkplaces(store.database) : [];
    }, [adapters])
  );

  return (
    <Section title="Workplaces">
      {!workplaces?.length && <p>Add a workplace in the app to arrive at it.</p>}
      {workplaces?.map(({ id, name }) => (
        <div key={id} role="group" aria-label={name} className="entry">
          <strong>{name}</strong>
          <p>
            {insideWorkplaceIds.includes(id) ? 'Inside' : 'Outside'},{' '}
            {regions.some((region) => region.workplaceId === id) ? 'monitored' : 'not monitored'}
          </p>
          <div className="buttons">
            <button onClick={() => geofencing.enter(id)}>Arrive</button>
            <button onClick={() => geofencing.exit(id)}>Leave</button>
          </div>
        </div>
      ))}
    </Section>
  );
}
