import { StyleSheet, View } from 'react-native';

import Text from '../ui/Text';

/** Returns the absolute position of a layout box, relative to the diagram's centre. */
export function getBoxStyle({ x, y, width, height }) {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

/** Text within a layout `box`, aligned towards its pin. The box is fixed, so the font is too. */
export default function DiagramLabel({ box, color = 'text', style, children }) {
  return (
    <View style={[getBoxStyle(box), styles.box, boxStyles[box.side], style]}>
      <Text
        variant="tag"
        color={color}
        isCentered
        numberOfLines={box.side ? 2 : 1}
        allowFontScaling={false}
        style={[styles.text, textStyles[box.side]]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  text: { fontSize: 11, lineHeight: 14 },
});

const boxStyles = StyleSheet.create({
  above: { justifyContent: 'flex-end' },
  below: { justifyContent: 'flex-start' },
});

const textStyles = StyleSheet.create({
  left: { textAlign: 'right' },
  right: { textAlign: 'left' },
});
