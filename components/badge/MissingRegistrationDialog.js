import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmDialog from '../ui/ConfirmDialog';
import { useLogOut } from './useLogOut';

/** Tells the user that the server no longer has their registration, then removes the badge. */
export default function MissingRegistrationDialog({ email }) {
  const logOut = useLogOut();
  const isFocused = useIsFocused();
  // After a failed deletion the dialog stays closed, so that it cannot block the whole app.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <ConfirmDialog
      isVisible={isFocused && !isAcknowledged}
      title="Registration not found"
      message={`The organisers no longer have a registration for ${email}, so this badge will be removed. If you think this is a mistake, contact the team from the Visit tab.`}
      confirmLabel="OK"
      onConfirm={() => {
        setIsAcknowledged(true);
        logOut();
      }}
    />
  );
}
