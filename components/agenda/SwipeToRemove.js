import StarOff from 'lucide-react-native/icons/star-off';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Text from '../ui/Text';
import { ANIMATION_MS, PINNED_MAX_FONT_SCALE, RADIUS, useTheme } from '../ui/theme';

const ACTION_WIDTH = 96;

/** A swipe to the left collapses the row and then calls `onRemove`. `children(isSwiping)` is the row. */
export default function SwipeToRemove({ onRemove, children }) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [isSwiping, setIsSwiping] = useState(false);
  const rowHeight = useSharedValue(0);
  const collapseProgress = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: -rowHeight.get() * collapseProgress.get(),
  }));

  function collapseRow() {
    collapseProgress.set(withTiming(1, { duration: ANIMATION_MS }, () => scheduleOnRN(onRemove)));
  }

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <StarOff size={22} color={colors.error} />
      <Text variant="captionStrong" color="error" maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
        Remove
      </Text>
    </View>
  );

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
      style={collapseStyle}
    >
      <ReanimatedSwipeable
        // A drag to the right belongs to the navigator's back gesture.
        dragOffsetFromLeftEdge={windowWidth}
        rightThreshold={ACTION_WIDTH * 0.8}
        renderRightActions={renderAction}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={collapseRow}
        containerStyle={[styles.container, { backgroundColor: colors.errorContainer }]}
      >
        {children(isSwiping)}
      </ReanimatedSwipeable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // One point rounder than the card, so that no red edge shows at its corners.
  container: { borderRadius: RADIUS.card + 1, overflow: 'visible' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
