import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, ListGroup, MoreOptions, SwitchField } from '~/components/ui';
import { PAY_ITEM_TAXATIONS } from '~/domain/ledger/payItem';
import type { PayItemFormInput } from '~/utils/forms/taxFormSchemas';

/** The tax bases that a pay item affects, and the part of the payslip in which it is taxed. */
export function PayItemTaxFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<PayItemFormInput>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <MoreOptions>
      <ListGroup title={t(`tax.payItem.bases.${kind}`)}>
        <SwitchField
          control={control}
          name="affectsSocialSecurityBase"
          label={t('tax.payItem.socialSecurityBase')}
        />
        <SwitchField
          control={control}
          name="affectsPublicSchemeBase"
          label={t('tax.payItem.publicSchemeBase')}
        />
        <SwitchField
          control={control}
          name="affectsIncomeTaxBase"
          label={t('tax.incomeTax.name')}
        />
      </ListGroup>
      <ChoiceField
        control={control}
        name="taxation"
        label={t('tax.payItem.taxationLabel')}
        options={PAY_ITEM_TAXATIONS.map((value) => ({
          value,
          label: t(`tax.payItem.taxation.${value}`),
        }))}
      />
    </MoreOptions>
  );
}
