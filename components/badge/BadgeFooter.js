import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { selectIsLoggingOut } from '../../util/state/accountSlice';
import { selectTimeZone, selectZoneLabel } from '../../util/state/contentSlice';
import { formatPastInstant } from '../../util/time/format';
import Button from '../ui/Button';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';
import LogOutDialog from './LogOutDialog';

export default function BadgeFooter({ syncedAt }) {
  const nowMs = useNow();
  const timeZone = useSelector(selectTimeZone);
  const zoneLabel = useSelector(selectZoneLabel);
  const isLoggingOut = useSelector(selectIsLoggingOut);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <WrapRow style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.syncTime}>
        Synced {formatPastInstant(syncedAt, nowMs, timeZone)} {zoneLabel}
      </Text>
      <Button
        label="Log out"
        variant="text"
        isLoading={isLoggingOut}
        onPress={() => setIsConfirming(true)}
      />
      <LogOutDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginTop: -6 },
  syncTime: { flexGrow: 1, flexBasis: 160 },
});
