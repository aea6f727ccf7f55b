import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import BadgeSkeleton from '../../components/badge/BadgeSkeleton';
import BadgeView from '../../components/badge/BadgeView';
import SignIn from '../../components/badge/SignIn';
import UnreadableBadge from '../../components/badge/UnreadableBadge';
import { completeSignIn, refreshBadgeIfIdle } from '../../util/account/accountThunks';
import {
  selectAccountStorageStatus,
  selectBadge,
  selectIsLoggingOut,
} from '../../util/state/accountSlice';

export default function BadgeScreen() {
  const dispatch = useDispatch();
  const storageStatus = useSelector(selectAccountStorageStatus);
  const badge = useSelector(selectBadge);
  const isLoggingOut = useSelector(selectIsLoggingOut);
  const [isSigningInAgain, setIsSigningInAgain] = useState(false);
  const openSignIn = useCallback(() => setIsSigningInAgain(true), []);
  const closeSignIn = useCallback(() => setIsSigningInAgain(false), []);

  // Unmounting the form drops the replies that it still awaits.
  if (isLoggingOut && isSigningInAgain) setIsSigningInAgain(false);

  useFocusEffect(useCallback(() => dispatch(refreshBadgeIfIdle()), [dispatch]));

  function handleSignIn(token, registration) {
    dispatch(completeSignIn(token, registration));
    closeSignIn();
  }

  if (isSigningInAgain) {
    return (
      <SignIn
        key="again"
        initialEmail={badge?.email}
        onComplete={handleSignIn}
        onCancel={closeSignIn}
      />
    );
  }
  if (storageStatus === 'loading') return <BadgeSkeleton />;
  if (storageStatus === 'unreadable') return <UnreadableBadge onSignIn={openSignIn} />;
  if (badge) return <BadgeView badge={badge} onSignIn={openSignIn} />;
  return <SignIn onComplete={handleSignIn} />;
}
