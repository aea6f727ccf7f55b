import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconTile from '../ui/IconTile';
import Screen from '../ui/Screen';
import ScrollArea from '../ui/ScrollArea';
import Text from '../ui/Text';
import NarrowColumn from './NarrowColumn';

/** In a shorter window the icon would push the field under the keyboard. */
const ICON_MIN_WINDOW_HEIGHT = 740;

/** The layout of the email and code steps. */
export default function SignInForm({ icon, title, message, children }) {
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;

  return (
    <Screen>
      <ScrollArea>
        <NarrowColumn>
          <View style={styles.introduction}>
            {hasIcon && (
              <View style={styles.icon}>
                <IconTile icon={icon} tone="primary" size={88} isRound />
              </View>
            )}
            <Text role="heading" variant="display" isCentered>
              {title}
            </Text>
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          </View>
          {children}
        </NarrowColumn>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  icon: { alignSelf: 'center', marginTop: 24, marginBottom: 10 },
});
