import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StartNowButton } from '~/components/detection/StartNowButton';
import { Button, Card, IconTile, Text } from '~/components/ui';
import { useDetectionStatus } from '~/hooks/detection/useDetectionStatus';
import { useActiveWorkplaces } from '~/hooks/useWorkplaces';

/** Shown when no shift is open or planned. It says how the next one gets recorded. */
export function OffShiftCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { status = 'active' } = useDetectionStatus();
  const [workplace, ...otherWorkplaces] = useActiveWorkplaces();
  if (!workplace) return null;

  const isDetecting = status === 'active';
  const manualAction =
    otherWorkplaces.length === 0 ? (
      <StartNowButton workplaceId={workplace.id} variant="secondary" />
    ) : (
      <Button
        variant="secondary"
        label={t('home.offShift.logShift')}
        onPress={() => router.push('/shifts/new')}
      />
    );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={isDetecting ? 'map-marker-check-outline' : 'clock-edit-outline'} />
        <View className="flex-1">
          <Text weight="semibold">{t('home.offShift.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t(isDetecting ? 'home.offShift.automatic' : 'home.offShift.manual')}
          </Text>
        </View>
      </View>
      {!isDetecting && manualAction}
    </Card>
  );
}
