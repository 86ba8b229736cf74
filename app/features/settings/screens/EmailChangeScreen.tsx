import { useState } from 'react';

import { EmailCodeForm } from '../components/EmailCodeForm';
import { NewEmailForm } from '../components/NewEmailForm';

export function EmailChangeScreen() {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  const handleCodeSent = (newEmail: string) => {
    setEmail(newEmail);
    setStep('code');
  };

  return step === 'email' ? (
    <NewEmailForm initialEmail={email} onCodeSent={handleCodeSent} />
  ) : (
    <EmailCodeForm email={email} onRestart={() => setStep('email')} />
  );
}
