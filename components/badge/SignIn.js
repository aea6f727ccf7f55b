import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import LockedStep from './LockedStep';
import RegistrationStep from './RegistrationStep';
import { useTabHeader } from './useTabHeader';

/**
 * @param {object} props
 * @param {string} [props.initialEmail]
 * @param {(token: string, registration: object) => void} props.onComplete
 * @param {() => void} [props.onCancel] Adds a back button to the first step. Must be memoized.
 */
export default function SignIn({ initialEmail = '', onComplete, onCancel }) {
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState({ name: 'email' });
  const showEmailStep = useCallback(() => setStep({ name: 'email' }), []);

  useTabHeader({ title: 'Sign in', onBack: step.name === 'email' ? onCancel : showEmailStep });

  // The tab stays mounted, so its field would keep the keyboard open over the next screen.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  switch (step.name) {
    case 'code':
      return (
        <CodeStep
          email={email}
          initialDelivery={step.delivery}
          onVerified={(token) => setStep({ name: 'registration', token })}
          onLocked={(retryDelayMs) => setStep({ name: 'locked', retryDelayMs })}
          onChangeEmail={showEmailStep}
        />
      );
    case 'locked':
      return <LockedStep retryDelayMs={step.retryDelayMs} onChangeEmail={showEmailStep} />;
    case 'registration':
      return (
        <RegistrationStep
          email={email}
          token={step.token}
          onFetched={(registration) => onComplete(step.token, registration)}
          onChangeEmail={showEmailStep}
        />
      );
    default:
      return (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient, delivery) => {
            setEmail(recipient);
            setStep({ name: 'code', delivery });
          }}
        />
      );
  }
}
