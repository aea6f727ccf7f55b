import KeyRound from 'lucide-react-native/icons/key-round';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { selectIsRegistrationMissing, selectNeedsSignIn } from '../../util/state/accountSlice';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import ScrollArea from '../ui/ScrollArea';
import AttendanceRows from './AttendanceRows';
import BadgeFooter from './BadgeFooter';
import ConfirmedBadge from './ConfirmedBadge';
import MissingRegistrationDialog from './MissingRegistrationDialog';
import NarrowColumn from './NarrowColumn';
import RefreshBadgeButton from './RefreshBadgeButton';
import UnconfirmedBadge from './UnconfirmedBadge';
import UnsavedBadgeNotice from './UnsavedBadgeNotice';
import { useCheckInPolling } from './useCheckInPolling';
import { useTabHeader } from './useTabHeader';

/** @param {{ badge: import('../../util/account/accountStorage').Badge, onSignIn: () => void }} props */
export default function BadgeView({ badge, onSignIn }) {
  const needsSignIn = useSelector(selectNeedsSignIn);
  const isRegistrationMissing = useSelector(selectIsRegistrationMissing);
  const headerRight = useCallback(() => <RefreshBadgeButton onSignIn={onSignIn} />, [onSignIn]);

  useTabHeader({ title: 'Badge', headerRight });
  useCheckInPolling(badge);

  return (
    <Screen>
      <ScrollArea>
        <NarrowColumn>
          <UnsavedBadgeNotice />
          {needsSignIn && (
            <Notice
              icon={KeyRound}
              tone="warning"
              message="Your badge is still saved. Sign in again to keep it up to date."
              onPress={onSignIn}
            />
          )}
          {badge.status === 'confirmed' ? (
            <ConfirmedBadge badge={badge} />
          ) : (
            <UnconfirmedBadge badge={badge} />
          )}
          <AttendanceRows badge={badge} />
          <BadgeFooter syncedAt={badge.syncedAt} />
        </NarrowColumn>
      </ScrollArea>
      {isRegistrationMissing && <MissingRegistrationDialog email={badge.email} />}
    </Screen>
  );
}
