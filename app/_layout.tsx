import { UiProviders } from '~/components/UiProviders';
import { RootStack } from '~/components/account/RootStack';
import { SessionProvider } from '~/contexts/SessionContext';

export default function RootLayout() {
  return (
    <UiProviders>
      <SessionProvider>
        <RootStack />
      </SessionProvider>
    </UiProviders>
  );
}
