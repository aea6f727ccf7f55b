import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Screen from '../ui/Screen';
import ScrollArea from '../ui/ScrollArea';
import { RADIUS, useTheme } from '../ui/theme';
import NarrowColumn from './NarrowColumn';

/** Shown until secure storage has been read, while it is unknown whether there is a badge. */
export default function BadgeSkeleton() {
  const { colors } = useTheme();
  return (
    <Screen>
      <ScrollArea>
        <NarrowColumn>
          <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
            <ActivityIndicator aria-label="Opening your badge" color={colors.textMuted} />
          </View>
        </NarrowColumn>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { height: 400, justifyContent: 'center', borderRadius: RADIUS.hero },
});
