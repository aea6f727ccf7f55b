import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../util/state/deviceSlice';
import IconTile from '../ui/IconTile';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import ScrollArea from '../ui/ScrollArea';
import Text from '../ui/Text';
import NarrowColumn from './NarrowColumn';

/** In a shorter window the icon would push the field under the keyboard. */
const ICON_MIN_WINDOW_HEIGHT = 740;
const DESK_HINT = 'At the venue, the desk can find you by name.';

/** The layout of the email and code steps. `hasFailed` says that the last request failed. */
export default function SignInForm({ icon, title, message, hasFailed, children }) {
  const isOnline = useSelector(selectIsOnline);
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;
  const problem = isOnline ? "Can't sign in?" : 'Signing in needs an internet connection.';

  return (
    <Screen>
      <ScrollArea>
        <NarrowColumn>
          {(!isOnline || hasFailed) && (
            <Notice icon={WifiOff} tone="warning" message={`${problem} ${DESK_HINT}`} />
          )}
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
