import { useState, type ReactElement } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactElement {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep lastEmail={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}
