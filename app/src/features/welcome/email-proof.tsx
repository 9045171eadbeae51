import { useState, type ReactNode } from 'react';
import { CodeStep, type Verification } from './code-step';
import { EmailStep } from './email-step';

interface Props extends Verification {
  explanation: string;
}

/** Asks for an address, mails it a code, and asks for that. */
export function EmailProof({ explanation, ...verification }: Props): ReactNode {
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep
      {...verification}
      email={email}
      onBack={() => setProgress({ email, isSent: false })}
    />
  ) : (
    <EmailStep
      email={email}
      explanation={explanation}
      onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })}
    />
  );
}
