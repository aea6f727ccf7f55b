import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_MS, TOUCH_TARGET, useTheme } from '../ui/theme';
import Touchable from '../ui/Touchable';
import { useStar } from './useStar';

const HALF_ANIMATION = { duration: ANIMATION_MS / 2 };

/** Subscribes to its own star, so that a toggle re-renders nothing else in a list. */
export default function StarButton({ session, offersUndo, style }) {
  const { colors } = useTheme();
  const { isStarred, toggleStar } = useStar(session, { offersUndo });
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(withSequence(withTiming(1.3, HALF_ANIMATION), withTiming(1, HALF_ANIMATION)));
    toggleStar();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Star ${session.title}`}
      aria-checked={isStarred}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <Animated.View style={scaleStyle}>
        <Star
          size={22}
          color={isStarred ? colors.primary : colors.textMuted}
          fill={isStarred ? colors.primary : 'none'}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
