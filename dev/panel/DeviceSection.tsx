import { Checkbox, Section, type SectionProps, Select, useFakeState } from '~/dev/panel/controls';

export function DeviceSection({ adapters }: SectionProps) {
  const { geofencing, notifier, network, identityProviders } = adapters;
  const access = useFakeState(geofencing);
  const { hasPermission, grantsPermission } = useFakeState(notifier);
  const { isOnline } = useFakeState(network);
  const { outcome } = useFakeState(identityProviders);

  return (
    <Section title="Device">
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={(value) => network.setState({ isOnline: value })}
      />
      <Select
        label="Location permission"
        value={access.permission}
        options={['undetermined', 'denied', 'whenInUse', 'always']}
        onChange={(permission) =>
          geofencing.setState({ permission, canAskAgain: permission === 'undetermined' })
        }
      />
      <Select
        label="Answer to the location prompt"
        value={access.requestedPermission}
        options={['denied', 'whenInUse', 'always']}
        onChange={(requestedPermission) => geofencing.setState({ requestedPermission })}
      />
      <Checkbox
        label="Precise location"
        isChecked={access.isPrecise}
        onChange={(isPrecise) => geofencing.setState({ isPrecise })}
      />
      <Checkbox
        label="Location services"
        isChecked={access.isServiceEnabled}
        onChange={(isServiceEnabled) => geofencing.setState({ isServiceEnabled })}
      />
      <Checkbox
        label="Notification permission"
        isChecked={hasPermission}
        onChange={(value) => notifier.setState({ hasPermission: value })}
      />
      <Checkbox
        label="Accept the notification prompt"
        isChecked={grantsPermission}
        onChange={(value) => notifier.setState({ grantsPermission: value })}
      />
      <Select
        label="Apple and Google sign-in"
        value={outcome}
        options={['success', 'cancelled', 'failed']}
        onChange={(value) => identityProviders.setState({ outcome: value })}
      />
    </Section>
  );
}
