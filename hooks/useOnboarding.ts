import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';

/** `limited` is any access that cannot detect shifts, such as "While using the app". */
type LocationOutcome = 'granted' | 'limited' | 'declined';

/** Each permission step advances whatever the user answers. */
export function useOnboarding() {
  const { geofencing, notifier, crashReporter } = usePlatform().adapters;
  const [step, setStep] = useState<'location' | 'notifications' | 'workplace'>('location');
  const skipLocation = () => setStep('notifications');
  const skipNotifications = () => setStep('workplace');
  const onError = (error: Error) => crashReporter.reportError(error);

  const locationRequest = useMutation({
    onError,
    async mutationFn(): Promise<LocationOutcome> {
      const { permission, isPrecise, isServiceEnabled } = await geofencing.requestAccess();
      if (permission === 'denied' || permission === 'undetermined') return 'declined';
      return permission === 'always' && isPrecise && isServiceEnabled ? 'granted' : 'limited';
    },
    onSettled: skipLocation,
  });
  const notificationRequest = useMutation({
    onError,
    mutationFn: () => notifier.requestPermission(),
    onSettled: skipNotifications,
  });

  return {
    step,
    locationOutcome: locationRequest.data ?? 'declined',
    isRequesting: locationRequest.isPending || notificationRequest.isPending,
    requestLocation: locationRequest.mutate,
    requestNotifications: notificationRequest.mutate,
    skipLocation,
    skipNotifications,
  };
}
