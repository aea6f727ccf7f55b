import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPlausibleEmail, normalizeEmail } from '../../util/account/signInInput';
import Button from '../ui/Button';
import Text from '../ui/Text';
import TextField from '../ui/TextField';
import WrapRow from '../ui/WrapRow';
import FieldError from './FieldError';
import RegistrationButton from './RegistrationButton';
import SignInFailureNotice from './SignInFailureNotice';
import SignInForm from './SignInForm';
import { useCodeRequest } from './useCodeRequest';

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

export default function EmailStep({ initialEmail, onCodeSent }) {
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const email = normalizeEmail(text);
  const { sendCode, isPending, hasFailed } = useCodeRequest({
    onDelivery: (delivery) => onCodeSent(email, delivery),
    onInvalidEmail: () => setIsInvalid(true),
    onRetry: () => submitEmail(),
  });

  function submitEmail() {
    if (isPlausibleEmail(email)) sendCode(email);
    else setIsInvalid(true);
  }

  function changeText(newText) {
    setText(newText);
    setIsInvalid(false);
  }

  return (
    <SignInForm
      icon={QrCode}
      title="Get your badge"
      message="Enter the email you registered with and we'll send you a six-digit code."
    >
      <View style={styles.field}>
        <Text aria-hidden variant="captionStrong">
          Email
        </Text>
        <TextField
          label="Email"
          icon={Mail}
          placeholder="name@example.com"
          value={text}
          hasError={isInvalid}
          readOnly={isPending}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
        />
        <FieldError message={isInvalid && INVALID_EMAIL_MESSAGE} />
      </View>
      <Button label="Send code" isLoading={isPending} onPress={submitEmail} />
      <SignInFailureNotice hasFailed={hasFailed} />
      <WrapRow style={styles.registration}>
        <Text color="textMuted">Not registered yet?</Text>
        <RegistrationButton label="Register" variant="text" />
      </WrapRow>
    </SignInForm>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  registration: { justifyContent: 'center' },
});
