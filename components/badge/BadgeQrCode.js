import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS, useTheme } from '../ui/theme';

/** The coarsest QR code has the widest modules, so its quiet zone suffices for every other. */
const MIN_MODULE_COUNT = 21;
const QUIET_ZONE_MODULE_COUNT = 4;
const TOTAL_MODULE_COUNT = MIN_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT;

const MIN_SIZE = 232;
const MAX_SIZE = 380;
const WINDOW_HEIGHT_FRACTION = 0.36;
/** The padding of the screen, the card and the tile, on both sides. */
const HORIZONTAL_PADDING = 76;

function getQrSize({ width, height }) {
  const preferredSize = Math.max(MIN_SIZE, height * WINDOW_HEIGHT_FRACTION);
  const availableSize = Math.min(preferredSize, MAX_SIZE, width - HORIZONTAL_PADDING);
  // Modules of a whole number of points have no antialiased seams.
  return Math.floor(availableSize / TOTAL_MODULE_COUNT) * TOTAL_MODULE_COUNT;
}

export default function BadgeQrCode({ badgeCode }) {
  const { colors } = useTheme();
  const size = getQrSize(useWindowDimensions());

  return (
    <View
      accessible
      role="img"
      aria-label="Badge QR code"
      style={[styles.tile, { backgroundColor: colors.qrBackground }]}
    >
      <QRCode
        value={badgeCode}
        size={size}
        quietZone={(size / MIN_MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the rounded corners outside the quiet zone.
  tile: { padding: 6, borderRadius: RADIUS.card },
});
