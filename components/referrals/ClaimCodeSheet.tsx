import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, Sheet, TextField } from '~/components/ui';
import { parseInviteCode } from '~/domain/account/codes';
import { useReferralClaim } from '~/hooks/account/useReferrals';
import { formatRequestError } from '~/utils/formatRequestError';
import { rejectValue } from '~/utils/forms/fieldSchemas';

const claimFormSchema = z.object({
  code: z
    .string()
    .transform(
      (text, context) =>
        parseInviteCode(text) ?? rejectValue(context, 'account.referrals.malformedCode')
    ),
});

export function ClaimCodeSheet({ initialCode, onClose }: { initialCode: string; onClose(): void }) {
  const { t } = useTranslation();
  const claim = useReferralClaim(onClose);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(claimFormSchema),
    defaultValues: { code: initialCode },
  });
  const submitForm = handleSubmit(({ code }) => {
    if (claim.isPending) return;
    claim.mutate(code, {
      onError: (error) => setError('code', { message: formatRequestError(error, t) }),
    });
  });

  return (
    <Sheet
      title={t('account.referrals.claimTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('account.referrals.claimSubmit')}
          isLoading={claim.isPending}
          onPress={submitForm}
        />
      }>
      <TextField
        control={control}
        name="code"
        label={t('account.referrals.claimLabel')}
        hint={t('account.referrals.claimHint')}
        icon="gift-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
