import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Field,
  ListGroup,
  ListRow,
  SectionHeader,
  Stepper,
  SwitchField,
} from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '~/domain/limits';
import { useCurrentCoordinate } from '~/hooks/workplaces/useCurrentCoordinate';
import { useFormSection } from '~/hooks/workplaces/useFormSection';

const RADIUS_STEP_M = 50;

function PinFields() {
  const { t } = useTranslation();
  const { adapters, components } = usePlatform();
  const { control } = useFormSection('details');
  const { field: pin, fieldState } = useController({ control, name: 'details.pin' });
  const { field: radius } = useController({ control, name: 'details.radiusM' });
  const { locate, isLocating, failure } = useCurrentCoordinate(pin.onChange);
  const opensSettings = failure === 'denied' || failure === 'approximate';

  return (
    <>
      <Field
        error={fieldState.error?.message}
        hint={
          pin.value ? t('workplaces.location.movePinHint') : t('workplaces.location.placePinHint')
        }>
        <View
          className={`h-[240px] overflow-hidden rounded-card border bg-surface ${fieldState.invalid ? 'border-danger' : 'border-border'}`}>
          <components.MapPicker
            pin={pin.value}
            radiusM={radius.value}
            accessibilityLabel={t('workplaces.location.map')}
            onChange={pin.onChange}
          />
        </View>
      </Field>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('workplaces.location.useMyLocation')}
        isLoading={isLocating}
        onPress={locate}
      />
      {failure && (
        <Banner
          message={t(`workplaces.location.failures.${failure}`)}
          actionLabel={opensSettings ? t('workplaces.location.openSettings') : undefined}
          onPress={opensSettings ? () => adapters.device.openSystemSettings() : undefined}
        />
      )}
      <ListGroup footer={t('workplaces.location.livesNearbyAdvice')}>
        <ListRow
          title={t('workplaces.location.radius')}
          trailing={
            <Stepper
              label={t('workplaces.location.radius')}
              value={radius.value}
              valueText={`${radius.value} m`}
              min={MIN_RADIUS_M}
              max={MAX_RADIUS_M}
              step={RADIUS_STEP_M}
              onChange={radius.onChange}
            />
          }
        />
      </ListGroup>
    </>
  );
}

export function LocationFields() {
  const { t } = useTranslation();
  const { control, values } = useFormSection('details');

  return (
    <>
      <SectionHeader title={t('workplaces.location.title')} />
      <ListGroup>
        <SwitchField
          control={control}
          name="details.detectionEnabled"
          icon="map-marker-radius-outline"
          label={t('workplaces.location.detection')}
          hint={
            values.detectionEnabled
              ? t('workplaces.location.detectionOnHint')
              : t('workplaces.location.detectionOffHint')
          }
        />
      </ListGroup>
      {values.detectionEnabled && <PinFields />}
    </>
  );
}
