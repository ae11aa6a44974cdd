import { Stack } from 'expo-router';

import { useAccountSync } from '~/hooks/account/useAccountSync';
import { useDeviceSync } from '~/hooks/account/useDeviceSync';
import { useOnboardingRedirect } from '~/hooks/account/useOnboardingRedirect';
import { useReactivationOffer } from '~/hooks/account/useReactivationOffer';
import { useDetectionLifecycle } from '~/hooks/detection/useDetectionLifecycle';
import { useTaxTableRefresh } from '~/hooks/tax/useTaxTableRefresh';

/** A sibling of the navigator, so that its state changes render no screen. */
function BackgroundWork() {
  useOnboardingRedirect();
  useAccountSync();
  useReactivationOffer();
  useDeviceSync();
  useDetectionLifecycle();
  useTaxTableRefresh();
  return null;
}

export function AccountStack() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <BackgroundWork />
    </>
  );
}
