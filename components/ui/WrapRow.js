import { StyleSheet, View } from 'react-native';

/** A row of tags or short texts that wraps when they do not fit. */
export default function WrapRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
});
