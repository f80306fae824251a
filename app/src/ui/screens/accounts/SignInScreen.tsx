import { useState } from 'react';

import { Screen } from '~ui/components';
import { CodeStep, EmailStep, Welcome } from '~ui/components/accounts';

export function SignInScreen() {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return (
    <Screen headerless>
      <Welcome>
        {isSent ? (
          <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
        ) : (
          <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
        )}
      </Welcome>
    </Screen>
  );
}
