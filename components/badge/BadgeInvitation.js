import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useOpenTab } from '../../context/useOpenTab';
import { selectAccountStorageStatus, selectBadge } from '../../util/state/accountSlice';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import { SPACING } from '../ui/theme';

/** Invites a guest to sign in while they still have a good connection. */
export default function BadgeInvitation() {
  const openTab = useOpenTab();
  const isLoaded = useSelector(selectAccountStorageStatus) === 'loaded';
  const badge = useSelector(selectBadge);

  if (!isLoaded || badge) return null;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={QrCode} tone="primary" />}
        title="Get your badge before you travel"
        subtitle="Sign in once and it opens at the door without internet."
        onPress={() => openTab('Badge')}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.gap },
});
