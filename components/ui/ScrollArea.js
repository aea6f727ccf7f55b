import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset, useContentPadding } from './layout';
import { SPACING } from './theme';

/** The scrolling text column of a screen, with the standard gap between its children. */
export default function ScrollArea({ contentContainerStyle, ...props }) {
  const paddingHorizontal = useContentPadding();
  const paddingBottom = useBottomInset() + SPACING.screen;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap },
});
