import { useState, type ReactElement } from 'react';
import { forgetCodeRequest, useSession } from '@/store/session';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactElement | null {
  const isSignedOut = useSession((session) => session.status === 'signedOut');
  const codeSentTo = useSession((session) => session.codeSentTo);
  const [lastEmail, setLastEmail] = useState('');
  // This is also the screen between two companies.
  if (!isSignedOut) return null;
  if (codeSentTo === null) return <EmailStep lastEmail={lastEmail} />;

  const changeEmail = (): void => {
    setLastEmail(codeSentTo);
    forgetCodeRequest();
  };
  return <CodeStep email={codeSentTo} onChangeEmail={changeEmail} />;
}
