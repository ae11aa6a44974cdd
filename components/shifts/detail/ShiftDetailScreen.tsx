import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftProcedures } from '~/components/procedures/ShiftProcedures';
import { ShiftActions } from '~/components/shifts/detail/ShiftActions';
import { ShiftFacts } from '~/components/shifts/detail/ShiftFacts';
import { ShiftHeading } from '~/components/shifts/detail/ShiftHeading';
import { ShiftStatus } from '~/components/shifts/detail/ShiftStatus';
import { ShiftNotFoundScreen } from '~/components/shifts/ShiftNotFoundScreen';
import { Banner, EstimateDisclaimer, IconButton, Screen } from '~/components/ui';
import { useShiftDetail } from '~/hooks/shifts/useShiftDetail';
import { useGoBack } from '~/hooks/useGoBack';

export function ShiftDetailScreen({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const detail = useShiftDetail(shiftId);
  const [isDeleted, setIsDeleted] = useState(false);

  function leaveScreen() {
    setIsDeleted(true);
    goBack();
  }

  // The screen stays mounted while it slides away, when "not found" would read as an error.
  if (isDeleted) return <Screen title={t('shifts.title')} />;
  if (!detail) return <ShiftNotFoundScreen />;

  const isReadOnly = detail.workplace.archived;
  return (
    <Screen
      title={t('shifts.title')}
      leading="back"
      actions={
        !isReadOnly && (
          <IconButton
            icon="pencil-outline"
            label={t('shifts.detail.edit')}
            onPress={() => router.push(`/shifts/${shiftId}/edit`)}
          />
        )
      }>
      <ShiftHeading detail={detail} />
      {isReadOnly && (
        <Banner tone="neutral" icon="archive-outline" message={t('shifts.detail.archived')} />
      )}
      <ShiftStatus detail={detail} />
      <ShiftFacts detail={detail} />
      <ShiftProcedures
        shiftId={shiftId}
        isReadOnly={isReadOnly || detail.shift.transferredTo !== null}
      />
      {!isReadOnly && <ShiftActions detail={detail} onDeleted={leaveScreen} />}
      <EstimateDisclaimer />
    </Screen>
  );
}
