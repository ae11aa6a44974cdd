import { useState } from 'react';

import { CodeStep } from '~/components/signIn/CodeStep';
import { EmailStep } from '~/components/signIn/EmailStep';
import type { CodeDelivery } from '~/services/account/signIn';

export default function EmailSignInRoute() {
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  if (!delivery) return <EmailStep initialEmail={email} onDelivered={setDelivery} />;
  return (
    <CodeStep
      key={delivery.resendAt}
      delivery={delivery}
      onDelivered={setDelivery}
      onChangeEmail={() => {
        setEmail(delivery.email);
        setDelivery(null);
      }}
    />
  );
}
