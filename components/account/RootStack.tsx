import { Stack } from 'expo-router';

import { useSession } from '~/contexts/SessionContext';

/** A guarded route redirects to the first screen that is available. */
export function RootStack() {
  const isSignedIn = useSession().accountId !== null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
