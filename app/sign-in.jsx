import { useState } from 'react';
import EmailForm from '../components/onboarding/EmailForm';
import OnboardingLayout from '../components/onboarding/OnboardingLayout';
import PasscodeForm from '../components/onboarding/PasscodeForm';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isPasscodeSent, setIsPasscodeSent] = useState(false);

  function showPasscodeStep(sentEmail) {
    setEmail(sentEmail);
    setIsPasscodeSent(true);
  }

  if (isPasscodeSent) {
    return (
      <OnboardingLayout
        title="Check your inbox"
        message={`We sent a passcode to ${email}. It works for 10 minutes.`}
      >
        <PasscodeForm email={email} onChangeEmail={() => setIsPasscodeSent(false)} />
      </OnboardingLayout>
    );
  }
  return (
    <OnboardingLayout
      title="Twofoil"
      message="One map, two of you. Countries come to color when you've both scratched them."
    >
      <EmailForm initialEmail={email} onSent={showPasscodeStep} />
    </OnboardingLayout>
  );
}
