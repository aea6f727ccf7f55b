import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { CODE_LENGTH } from '../../util/account/signInInput';
import { getRetryDelayMs, verifyCode } from '../../util/api/accountApi';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';
import CodeField from './CodeField';
import FieldError from './FieldError';
import MissingCodeHelp from './MissingCodeHelp';
import ResendButton from './ResendButton';
import SignInFailureNotice from './SignInFailureNotice';
import SignInForm from './SignInForm';
import { useCodeRequest } from './useCodeRequest';
import { useSignInRequest } from './useSignInRequest';

/** The server invalidates the sent codes after this many wrong attempts. */
const MAX_WRONG_ATTEMPT_COUNT = 5;

function getWrongCodeMessage(wrongAttemptCount) {
  return wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT
    ? 'That code is wrong or has expired.'
    : 'Too many wrong tries. Ask for a new code.';
}

export default function CodeStep({ email, initialDelivery, onVerified, onLocked, onChangeEmail }) {
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [wrongAttemptCount, setWrongAttemptCount] = useState(0);
  const [delivery, setDelivery] = useState(initialDelivery);

  const verification = useSignInRequest({
    onSuccess: onVerified,
    onErrorCode: {
      invalid_code: () => rejectCode(),
      too_many_attempts: (error) => onLocked(getRetryDelayMs(error)),
    },
    onRetry: () => submitCode(code),
  });
  const resend = useCodeRequest({
    onDelivery: (newDelivery) => recordDelivery(newDelivery),
    onRetry: () => resendCode(),
  });

  function submitCode(submittedCode) {
    if (submittedCode.length < CODE_LENGTH) setErrorMessage('Enter all six digits.');
    else verification.sendRequest((api) => verifyCode(api, { email, code: submittedCode }));
  }

  function changeCode(newCode) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function rejectCode() {
    setCode('');
    setErrorMessage(getWrongCodeMessage(wrongAttemptCount + 1));
    setWrongAttemptCount(wrongAttemptCount + 1);
  }

  function resendCode() {
    resend.sendCode(email);
  }

  function recordDelivery(newDelivery) {
    setDelivery(newDelivery);
    if (newDelivery.isRateLimited) return;
    setErrorMessage(null);
    setWrongAttemptCount(0);
    showToast('New code sent');
  }

  return (
    <SignInForm
      icon={MailCheck}
      title="Check your email"
      message={
        <>
          {'Enter the six-digit code we sent to\n'}
          <Text variant="bodyStrong" isCentered>
            {email}
          </Text>
        </>
      }
    >
      <CodeField code={code} hasError={errorMessage !== null} onChange={changeCode} />
      <FieldError message={errorMessage} isCentered />
      <Button
        label="Get my badge"
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <SignInFailureNotice hasFailed={verification.hasFailed || resend.hasFailed} />
      {delivery.isRateLimited && (
        <Notice
          icon={Hourglass}
          message="It was too soon for another code. Use the latest one: it works for 10 minutes."
        />
      )}
      <WrapRow style={styles.links}>
        <ResendButton
          key={delivery.resendAtMs}
          resendAtMs={delivery.resendAtMs}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Button label="Use another email" variant="text" onPress={onChangeEmail} />
      </WrapRow>
      <MissingCodeHelp />
    </SignInForm>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', marginVertical: -4 },
});
