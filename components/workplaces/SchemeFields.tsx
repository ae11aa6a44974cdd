import { useTranslation } from 'react-i18next';

import {
  AmountField,
  ChoiceField,
  ListGroup,
  SelectField,
  SwitchField,
  TextField,
} from '~/components/ui';
import { useFormatter } from '~/hooks/useFormatter';
import { useFormSection } from '~/hooks/workplaces/useFormSection';
import { RESIDENT_RATE_PCTS } from '~/utils/forms/termsSchema';

const SCHEME_KINDS = {
  employee: ['general', 'resident'],
  public: ['flatRate', 'federal', 'general', 'resident'],
} as const;

export function SchemeFields() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { control, values } = useFormSection('terms');
  if (values.employment === 'selfEmployed') return null;

  return (
    <>
      <SelectField
        control={control}
        name="terms.schemeKind"
        label={t('workplaces.scheme.label')}
        options={SCHEME_KINDS[values.employment].map((value) => ({
          value,
          label: t(`workplaces.scheme.kinds.${value}`),
          description: t(`workplaces.scheme.descriptions.${value}`),
        }))}
      />
      {values.schemeKind === 'federal' && (
        <ListGroup>
          <SwitchField
            control={control}
            name="terms.hasFederalCeiling"
            label={t('workplaces.scheme.federalCeiling')}
            hint={t('workplaces.scheme.federalCeilingHint')}
          />
        </ListGroup>
      )}
      {values.schemeKind === 'flatRate' && (
        <>
          <TextField
            control={control}
            name="terms.flatRate"
            label={t('workplaces.scheme.rate')}
            inputMode="decimal"
            suffix="%"
          />
          <AmountField
            control={control}
            name="terms.flatRateCeiling"
            label={t('workplaces.scheme.ceiling')}
            placeholder={t('workplaces.scheme.noCeiling')}
          />
        </>
      )}
      {values.schemeKind === 'resident' && (
        <ChoiceField
          control={control}
          name="terms.residentRatePct"
          variant="segments"
          label={t('workplaces.scheme.rate')}
          hint={t('workplaces.scheme.residentRateHint')}
          options={RESIDENT_RATE_PCTS.map((value) => ({ value, label: formatPercent(value) }))}
        />
      )}
    </>
  );
}
