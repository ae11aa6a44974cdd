import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '~/components/ui';
import { useDialog } from '~/contexts/DialogContext';
import { usePlatform } from '~/contexts/PlatformContext';
import { signOut } from '~/services/account/session';

export function AccountGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const { adapters } = usePlatform();
  const { confirm } = useDialog();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await signOut(adapters, 'requested');
  }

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
