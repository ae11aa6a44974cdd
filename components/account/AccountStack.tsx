import { Stack } from 'expo-router';

import { useAccountSync } from '~/hooks/account/useAccountSync';
import { useDeviceSync } from '~/hooks/account/useDeviceSync';
import { useOnboardingRedirect } from '~/hooks/account/useOnboardingRedirect';
import { useTaxTableRefresh } from '~/hooks/tax/useTaxTableRefresh';

/** A sibling of the navigator, so that its state changes render no screen. */
function BackgroundWork() {
  useOnboardingRedirect();
  useAccountSync();
  useDeviceSync();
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
