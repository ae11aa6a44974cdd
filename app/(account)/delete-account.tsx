import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DeletionSummary } from '~/components/account/DeletionSummary';
import { RequestErrorBanner } from '~/components/account/RequestErrorBanner';
import { Button, Field, Input, Screen } from '~/components/ui';
import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useRequest } from '~/hooks/account/useRequest';
import { useIsOnline } from '~/hooks/useIsOnline';
import { deleteAccount } from '~/services/account/deleteAccount';

export default function DeleteAccountRoute() {
  const { t } = useTranslation();
  const store = useAccountStore();
  const isOnline = useIsOnline();
  const deletion = useRequest(() => deleteAccount(store));
  const [typedWord, setTypedWord] = useState('');
  const word = t('account.deletion.confirmationWord');
  const label = t('account.deletion.confirmationLabel', { word });

  const footer = (
    <>
      <RequestErrorBanner
        error={deletion.error}
        errorTitle={t('account.deletion.failedTitle')}
        offlineMessage={t('account.deletion.offline')}
      />
      <Field label={label}>
        <Input
          label={label}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Field>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('account.deletion.submit')}
        disabled={!isOnline || typedWord.trim().toUpperCase() !== word}
        isLoading={deletion.isPending}
        onPress={() => {
          Keyboard.dismiss();
          deletion.mutate();
        }}
      />
    </>
  );

  return (
    <Screen title={t('account.deletion.title')} leading="back" footer={footer}>
      <DeletionSummary />
    </Screen>
  );
}
