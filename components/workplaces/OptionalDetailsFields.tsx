import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '~/components/ui';
import { ColorField } from '~/components/workplaces/ColorField';
import { BRAZIL_TIME_ZONES, getTimeZoneLabel } from '~/constants/timeZones';
import { usePlatform } from '~/contexts/PlatformContext';
import { formatCnpj, parseCnpj } from '~/domain/workplaces/cnpj';
import { suggestCode } from '~/domain/workplaces/suggestions';
import { useFormSection } from '~/hooks/workplaces/useFormSection';

export function OptionalDetailsFields({ usedCodes }: { usedCodes: readonly string[] }) {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const { control, values } = useFormSection('details');
  const [timeZones] = useState(() => [
    ...new Set([values.timeZone, clock.getTimeZone(), ...Object.keys(BRAZIL_TIME_ZONES)]),
  ]);

  return (
    <>
      <TextField
        control={control}
        name="details.code"
        label={t('workplaces.details.code')}
        hint={t('workplaces.details.codeHint')}
        placeholder={values.name.trim() && suggestCode(values.name, usedCodes)}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
      <ColorField />
      <TextField
        control={control}
        name="details.cnpj"
        label={t('workplaces.details.cnpj')}
        placeholder={t('workplaces.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        normalizeText={(text) => formatCnpj(parseCnpj(text) ?? text)}
      />
      <SelectField
        control={control}
        name="details.timeZone"
        label={t('workplaces.details.timeZone')}
        hint={t('workplaces.details.timeZoneHint')}
        options={timeZones.map((value) => ({ value, label: getTimeZoneLabel(value) }))}
      />
    </>
  );
}
