import { useState, type ReactElement } from 'react';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(normalizedEmail) => {
        setEmail(normalizedEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
