import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorBanner } from '~/components/account/RequestErrorBanner';
import { Button } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { useProviderSignIn } from '~/hooks/account/useSignIn';

export function SignInOptions() {
  const { t } = useTranslation();
  const router = useRouter();
  const { ProviderButton } = usePlatform().components;
  const { providers, signIn } = useProviderSignIn();

  return (
    <View className="-mb-4 gap-2.5">
      <RequestErrorBanner error={signIn.error} offlineMessage={t('account.offline.signIn')} />
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Button
        icon="email-outline"
        label={t(signIn.isPending ? 'account.signIn.inProgress' : 'account.signIn.email')}
        isLoading={signIn.isPending}
        onPress={() => router.navigate('/sign-in/email')}
      />
      <Button
        variant="text"
        size="small"
        label={t('account.signIn.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}
