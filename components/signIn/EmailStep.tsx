import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { RequestErrorBanner } from '~/components/account/RequestErrorBanner';
import { Button, Screen, Text, TextField } from '~/components/ui';
import { useCodeRequest } from '~/hooks/account/useSignIn';
import type { CodeDelivery } from '~/services/account/signIn';
import { asErrorKey } from '~/utils/forms/fieldSchemas';

// Checks only the shape: the server decides, and it accepts accented addresses.
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, asErrorKey('account.errors.invalid_email')),
});

interface EmailStepProps {
  initialEmail: string;
  onDelivered(delivery: CodeDelivery): void;
}

export function EmailStep({ initialEmail, onDelivered }: EmailStepProps) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest(onDelivered);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email);
  });

  return (
    <Screen
      title={t('account.email.title')}
      leading="back"
      footer={
        <Button
          label={t('account.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }>
      <TextField
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={254}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorBanner error={codeRequest.error} offlineMessage={t('account.offline.signIn')} />
      <Text variant="label" color="textMuted">
        {t('account.email.intro')}
      </Text>
    </Screen>
  );
}
