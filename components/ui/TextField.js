import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FONTS, RADIUS, useTheme } from './theme';

/** A filled input. `label` is its accessible name; other props go to the TextInput. */
export default function TextField({
  label,
  icon: Icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.surfaceVariant;

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surfaceVariant,
          borderColor: hasError ? colors.error : idleBorderColor,
        },
      ]}
    >
      {Icon && (
        <View style={props.multiline && styles.topIcon}>
          <Icon size={20} color={colors.textMuted} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  topIcon: { alignSelf: 'flex-start', paddingTop: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
