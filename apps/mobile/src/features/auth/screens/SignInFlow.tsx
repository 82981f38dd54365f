import { type ReactNode, useState } from 'react';
import { useAuth } from '../hooks/useAuth.ts';
import { CodeScreen } from './CodeScreen.tsx';
import { EmailScreen } from './EmailScreen.tsx';

export function SignInFlow(): ReactNode {
  const auth = useAuth();
  const [{ email, sent }, setStep] = useState(() => ({
    email: auth.state.getState().ended === 'expired' ? (auth.lastAccount()?.email ?? '') : '',
    sent: false,
  }));
  return sent ? (
    <CodeScreen email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailScreen email={email} onSent={sentTo => setStep({ email: sentTo, sent: true })} />
  );
}
