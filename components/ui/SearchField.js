import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import IconButton from './IconButton';
import TextField from './TextField';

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
