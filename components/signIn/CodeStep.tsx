import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorBanner } from '~/components/account/RequestErrorBanner';
import { CodeInput } from '~/components/signIn/CodeInput';
import { Button, Field, Note, Screen, Text } from '~/components/ui';
import { useToast } from '~/contexts/ToastContext';
import { SIGN_IN_CODE_LENGTH } from '~/domain/account/codes';
import type { Instant } from '~/domain/dates';
import { useCodeRequest, useCodeVerification } from '~/hooks/account/useSignIn';
import { useNow } from '~/hooks/useNow';
import type { CodeDelivery } from '~/services/account/signIn';
import { hasErrorCode } from '~/services/apiClient';

/** `9:05` for 545. */
function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

interface CodeStepProps {
  delivery: CodeDelivery;
  onDelivered(delivery: CodeDelivery): void;
  onChangeEmail(): void;
}

/** Mount it with a new `key` for each delivery. */
export function CodeStep({ delivery, onDelivered, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const { verification, hasAttemptsLeft } = useCodeVerification(delivery.email, () => setCode(''));
  const resend = useCodeRequest((nextDelivery) => {
    if (nextDelivery.expiresAt !== null) showToast({ message: t('account.code.resent') });
    onDelivered(nextDelivery);
  });
  const now = useNow();
  const countSecondsUntil = (deadline: Instant) => Math.max(0, Math.ceil((deadline - now) / 1000));
  const validSeconds = countSecondsUntil(delivery.expiresAt ?? Infinity);
  const resendSeconds = countSecondsUntil(delivery.resendAt);
  const isUsable = validSeconds > 0 && hasAttemptsLeft;
  const isWrongCode = hasErrorCode(verification.error, 'invalid_code');

  function getFieldError() {
    if (validSeconds === 0) return t('account.code.expired');
    if (!hasAttemptsLeft) return t('account.code.noAttemptsLeft');
    return isWrongCode ? t('account.errors.invalid_code') : undefined;
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    resend.reset();
    if (isUsable && nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
  }

  const resendProps = {
    label:
      resendSeconds > 0
        ? t('account.code.resendIn', { time: formatCountdown(resendSeconds) })
        : t('account.code.resend'),
    disabled: resendSeconds > 0,
    isLoading: resend.isPending,
    onPress: () => resend.mutate(delivery.email),
  };
  const requestError = isWrongCode ? null : verification.error;

  return (
    <Screen
      title={t('account.code.title')}
      leading="back"
      onLeadingPress={onChangeEmail}
      footer={
        isUsable ? (
          <Button
            label={t(requestError ? 'common.actions.retry' : 'account.code.submit')}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={verification.isPending || verification.isSuccess}
            onPress={() => verification.mutate(code)}
          />
        ) : (
          <Button {...resendProps} />
        )
      }>
      <Text color="textMuted">
        {t('account.code.sentTo')} <Text weight="semibold">{delivery.email}</Text>
      </Text>
      <Field
        error={getFieldError()}
        hint={
          delivery.expiresAt === null
            ? undefined
            : t('account.code.expiresIn', { time: formatCountdown(validSeconds) })
        }>
        <CodeInput
          label={t('account.code.label')}
          code={code}
          hasError={getFieldError() !== undefined}
          onChange={changeCode}
        />
      </Field>
      <RequestErrorBanner
        error={resend.error ?? requestError}
        offlineMessage={t('account.offline.signIn')}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {isUsable && resendProps.disabled && (
          <Text variant="label" color="textMuted">
            {resendProps.label}
          </Text>
        )}
        {isUsable && !resendProps.disabled && (
          <Button {...resendProps} variant="text" size="small" />
        )}
        <Button
          label={t('account.code.changeEmail')}
          variant="text"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
      <Note text={t('account.code.spamHint')} />
    </Screen>
  );
}
