import { useState, type ReactNode } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function EmailSignInScreen(): ReactNode {
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setProgress({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })} />
  );
}
