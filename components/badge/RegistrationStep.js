import CloudOff from 'lucide-react-native/icons/cloud-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { fetchRegistration } from '../../util/api/accountApi';
import Button from '../ui/Button';
import StatusScreen from '../ui/StatusScreen';
import { useTheme } from '../ui/theme';
import ContactButton from './ContactButton';
import RegistrationButton from './RegistrationButton';
import { useSignInRequest } from './useSignInRequest';

/** Fetches the registration after an accepted code. Each retry reuses `token`. */
export default function RegistrationStep({ email, token, onFetched, onChangeEmail }) {
  const { colors } = useTheme();
  const { showToast } = useToast();
  const [isMissing, setIsMissing] = useState(false);
  const { sendRequest, isPending, hasFailed } = useSignInRequest({
    onSuccess: onFetched,
    onErrorCode: {
      registration_not_found() {
        if (isMissing) showToast('Still no registration for this email');
        setIsMissing(true);
      },
    },
    onRetry: () => loadRegistration(),
  });

  function loadRegistration() {
    sendRequest((api) => fetchRegistration(api, token));
  }

  const handleMount = useEffectEvent(loadRegistration);
  useEffect(() => handleMount(), []);

  if (isMissing) {
    return (
      <StatusScreen
        icon={UserSearch}
        title="No registration found for this email"
        message={`Nothing is booked under ${email}. If you have just registered, it can take a while to appear.`}
      >
        <RegistrationButton />
        <ContactButton />
        <Button
          label="Check again"
          variant="secondary"
          isLoading={isPending}
          onPress={loadRegistration}
        />
        <Button label="Use another email" variant="text" onPress={onChangeEmail} />
      </StatusScreen>
    );
  }
  if (hasFailed) {
    return (
      <StatusScreen
        icon={CloudOff}
        title="Couldn't get your badge"
        message="Your code was accepted. Check your connection and retry from this screen. At the venue, the desk can also find you by name."
      >
        <Button label="Retry" icon={RefreshCw} onPress={loadRegistration} />
      </StatusScreen>
    );
  }
  return (
    <StatusScreen icon={QrCode} title="Getting your badge">
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </StatusScreen>
  );
}
