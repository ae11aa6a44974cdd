import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LocationBanner } from '~/components/detection/LocationBanner';
import { ReviewBanner } from '~/components/detection/ReviewBanner';
import { CurrentShifts } from '~/components/home/CurrentShifts';
import { FirstWorkplacePrompt } from '~/components/home/FirstWorkplacePrompt';
import { MonthSummary } from '~/components/home/MonthSummary';
import { ReceivablesCard } from '~/components/home/ReceivablesCard';
import { EstimateDisclaimer, IconButton, Screen } from '~/components/ui';
import { useDayPeriod } from '~/hooks/home/useHomeSummary';
import { useFormatter } from '~/hooks/useFormatter';
import { useToday } from '~/hooks/useToday';
import { useWorkplaces } from '~/hooks/useWorkplaces';

export default function HomeRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const overline = useFormatter().formatLongDateWithWeekday(useToday());
  const title = t(`home.greeting.${useDayPeriod()}`);
  const hasWorkplace = useWorkplaces().length > 0;

  if (!hasWorkplace) {
    return (
      <Screen overline={overline} title={title}>
        <FirstWorkplacePrompt />
      </Screen>
    );
  }
  return (
    <Screen
      overline={overline}
      title={title}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label={t('home.addShift')}
          onPress={() => router.push('/shifts/new')}
        />
      }>
      <CurrentShifts />
      <LocationBanner />
      <ReceivablesCard />
      <ReviewBanner />
      <MonthSummary />
      <EstimateDisclaimer />
    </Screen>
  );
}
