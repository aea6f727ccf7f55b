import { StyleSheet, View } from 'react-native';

import Lotus from './Lotus';
import { RADIUS, useTheme } from './theme';

/** The brand-coloured panel with the lotus watermark. Its text uses `onHero` and `heroAccent`. */
export default function Hero({ watermarkWidth = 216, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.hero, { backgroundColor: colors.hero }, style]}>
      <View aria-hidden style={[styles.watermark, { right: 23 - watermarkWidth / 2 }]}>
        <Lotus width={watermarkWidth} color={colors.heroAccent} strokeWidth={1.6} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 20, borderRadius: RADIUS.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', bottom: -6, opacity: 0.2 },
});
