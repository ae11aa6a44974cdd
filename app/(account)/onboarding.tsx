import { Redirect, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OnboardingStep } from '~/components/onboarding/OnboardingStep';
import { Banner, Button } from '~/components/ui';
import { useOnboarding } from '~/hooks/useOnboarding';
import { useWorkplaces } from '~/hooks/useWorkplaces';

export default function OnboardingRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const onboarding = useOnboarding();
  const hasWorkplace = useWorkplaces().length > 0;
  const { step, locationOutcome, isRequesting } = onboarding;

  if (step !== 'workplace') {
    const isLocationStep = step === 'location';
    return (
      <OnboardingStep
        name={step}
        banner={
          !isLocationStep &&
          locationOutcome !== 'granted' && (
            <Banner
              tone="primary"
              icon="pencil-outline"
              title={t(`onboarding.location.${locationOutcome}Title`)}
              message={t(`onboarding.location.${locationOutcome}Message`)}
            />
          )
        }
        footer={
          <>
            <Button
              label={t(`onboarding.${step}.allow`)}
              isLoading={isRequesting}
              onPress={
                isLocationStep ? onboarding.requestLocation : onboarding.requestNotifications
              }
            />
            <Button
              label={t(`onboarding.${step}.skip`)}
              variant="text"
              size="small"
              disabled={isRequesting}
              onPress={isLocationStep ? onboarding.skipLocation : onboarding.skipNotifications}
            />
          </>
        }
      />
    );
  }

  // The form and the backup screen return here, and the redirect runs once this screen has focus.
  if (hasWorkplace) return <Redirect href="/" />;

  return (
    <OnboardingStep
      name="workplace"
      footer={
        <>
          <Button
            label={t('onboarding.workplace.add')}
            onPress={() =>
              router.push(
                locationOutcome === 'declined' ? '/workplaces/new?detection=off' : '/workplaces/new'
              )
            }
          />
          <View className="flex-row justify-around gap-2">
            <Button
              label={t('onboarding.workplace.restore')}
              variant="text"
              size="small"
              className="shrink"
              onPress={() => router.push('/backup')}
            />
            <Button
              label={t('onboarding.workplace.skip')}
              variant="text"
              size="small"
              onPress={() => router.replace('/')}
            />
          </View>
        </>
      }
    />
  );
}
