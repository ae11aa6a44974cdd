import { AccountScope } from '~/components/account/AccountScope';
import { AccountStack } from '~/components/account/AccountStack';
import { useSession } from '~/contexts/SessionContext';

export default function AccountLayout() {
  const { accountId } = useSession();
  if (accountId === null) return null;

  return (
    <AccountScope key={accountId} accountId={accountId}>
      <AccountStack />
    </AccountScope>
  );
}
