import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { OnboardingIllustration } from '~/components/onboarding/OnboardingIllustration';
import { IconTile, ProgressBar, Screen, Text, type IconName } from '~/components/ui';

const STEP_NAMES = ['location', 'notifications', 'workplace'] as const;
const POINT_KEYS = ['first', 'second', 'third'] as const;
/** On a shorter screen, a banner replaces the illustration. */
const MIN_HEIGHT_FOR_BOTH = 800;

type StepName = (typeof STEP_NAMES)[number];

const STEP_ICONS: Record<StepName, Record<'example' | (typeof POINT_KEYS)[number], IconName>> = {
  location: {
    example: 'map-marker-check',
    first: 'map-marker-radius-outline',
    second: 'shield-lock-outline',
    third: 'cellphone-lock',
  },
  notifications: {
    example: 'bell-ring',
    first: 'clock-check-outline',
    second: 'timer-alert-outline',
    third: 'cash-clock',
  },
  workplace: {
    example: 'wallet',
    first: 'hospital-building',
    second: 'cash-multiple',
    third: 'calendar-check-outline',
  },
};

interface OnboardingStepProps {
  name: StepName;
  banner?: ReactNode;
  footer: ReactNode;
}

export function OnboardingStep({ name, banner, footer }: OnboardingStepProps) {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const { height } = useWindowDimensions();
  const icons = STEP_ICONS[name];

  return (
    <Screen key={name} footer={footer}>
      <View className="py-3">
        <ProgressBar
          value={stepNumber}
          max={STEP_NAMES.length}
          color="primary"
          label={t('onboarding.progress', { step: stepNumber, total: STEP_NAMES.length })}
        />
      </View>
      {banner}
      {(!banner || height >= MIN_HEIGHT_FOR_BOTH) && (
        <OnboardingIllustration
          icon={icons.example}
          title={t(`onboarding.${name}.exampleTitle`)}
          detail={t(`onboarding.${name}.exampleDetail`)}
        />
      )}
      <Text variant="title" role="heading" className="mb-1 mt-3">
        {t(`onboarding.${name}.title`)}
      </Text>
      {POINT_KEYS.map((key) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile icon={icons[key]} />
          <Text className="flex-1">{t(`onboarding.${name}.${key}`)}</Text>
        </View>
      ))}
    </Screen>
  );
}
