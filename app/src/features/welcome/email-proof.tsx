import { useState, type ReactNode } from 'react';
import { codeMessage } from '@/i18n/error-message';
import { CodeStep, type Verification } from './code-step';
import { EmailStep } from './email-step';

interface Props extends Verification {
  explanation: string;
}

interface Progress {
  email: string;
  isSent: boolean;
  refusal?: string;
}

/** Asks for an address, mails it a code, and asks for that. */
export function EmailProof({ explanation, ...verification }: Props): ReactNode {
  const [{ email, isSent, refusal }, setProgress] = useState<Progress>({
    email: '',
    isSent: false,
  });
  return isSent ? (
    <CodeStep
      {...verification}
      email={email}
      onBack={() => setProgress({ email, isSent: false })}
      onTaken={() => setProgress({ email, isSent: false, refusal: codeMessage('emailTaken') })}
    />
  ) : (
    <EmailStep
      email={email}
      refusal={refusal}
      explanation={explanation}
      onSent={(sentTo) => setProgress({ email: sentTo, isSent: true })}
    />
  );
}
