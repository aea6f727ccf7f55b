import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import IconButton from './IconButton';
import TextField from './TextField';
import { PINNED_MAX_FONT_SCALE } from './theme';

export default function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextField
      icon={Search}
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="textMuted"
            size={18}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -14, marginVertical: -2 },
});
