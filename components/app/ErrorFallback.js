import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { clearContent, selectHasContent } from '../../util/state/contentSlice';
import { useSync } from '../content/useSync';
import Button from '../ui/Button';
import ScrollArea from '../ui/ScrollArea';
import StatusView from '../ui/StatusView';
import Text from '../ui/Text';
import { useTheme } from '../ui/theme';

/** May render outside the navigator, so it can use neither Screen nor a navigation hook. */
export default function ErrorFallback({ resetErrorBoundary }) {
  const dispatch = useDispatch();
  const sync = useSync();
  const hasContent = useSelector(selectHasContent);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  // Clearing the content changes its version, which resets the boundary.
  function replaceContent() {
    dispatch(clearContent());
    sync();
  }

  return (
    <ScrollArea
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ paddingTop: top }}
    >
      <StatusView
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Your stars, notes and badge are safe."
      >
        <Button label="Try again" icon={RefreshCw} onPress={() => resetErrorBoundary()} />
        {hasContent && (
          <>
            <Button label="Reload the programme" variant="secondary" onPress={replaceContent} />
            <Text variant="caption" color="textMuted" isCentered style={styles.hint}>
              Reloading removes the saved programme and needs the internet to download it again.
            </Text>
          </>
        )}
      </StatusView>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  hint: { maxWidth: 280, marginTop: 4 },
});
