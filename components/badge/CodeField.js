import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from '../../util/account/signInInput';
import Text from '../ui/Text';
import { FONTS, RADIUS, useTheme } from '../ui/theme';

const CELL_INDEXES = [...Array(CODE_LENGTH).keys()];

/** One input drawn as six cells, so that paste, autofill and screen readers see a single field. */
export default function CodeField({ code, hasError, onChange }) {
  const { colors } = useTheme();
  const isScreenFocused = useIsFocused();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index) {
    if (hasError) return colors.error;
    return isFocused && index === code.length ? colors.primary : colors.surfaceVariant;
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surfaceVariant, borderColor: getBorderColor(index) },
            ]}
          >
            <Text maxFontSizeMultiplier={1.5} isTabular style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        autoFocus={isScreenFocused}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  digit: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  // iOS sends no touches, and so offers no paste menu, to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
