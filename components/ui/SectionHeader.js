import { StyleSheet } from 'react-native';

import Text from './Text';
import WrapRow from './WrapRow';

/** A section title. Its children stand at the right edge. */
export default function SectionHeader({ title, style, children }) {
  return (
    <WrapRow style={[styles.row, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {children}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingTop: 8 },
  title: { flexShrink: 1 },
});
