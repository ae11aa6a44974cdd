import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '~/components/ui';
import { useSignOut } from '~/hooks/account/useSignOut';

export function AccountGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const confirmSignOut = useSignOut();

  return (
    <ListGroup title={t('settings.groups.account')}>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-can-outline"
        title={t('account.deletion.title')}
        isDestructive
        onPress={() => router.navigate('/delete-account')}
      />
    </ListGroup>
  );
}
