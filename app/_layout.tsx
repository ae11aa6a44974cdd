import { RootStack } from '~/components/account/RootStack';
import { UiProviders } from '~/components/UiProviders';
import { SessionProvider } from '~/contexts/SessionContext';

export { ErrorScreen as ErrorBoundary } from '~/components/errors/ErrorScreen';

export default function RootLayout() {
  return (
    <UiProviders>
      <SessionProvider>
        <RootStack />
      </SessionProvider>
    </UiProviders>
  );
}
