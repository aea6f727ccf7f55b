import { StyleSheet, View } from 'react-native';

import { SPACING } from '../ui/theme';

/** Keeps the badge and the sign-in form at the proportions of a phone on a tablet. */
export default function NarrowColumn({ children }) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 460, gap: SPACING.gap },
});
