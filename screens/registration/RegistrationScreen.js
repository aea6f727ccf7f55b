import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import SyncRefreshControl from '../../components/content/SyncRefreshControl';
import ProductCard from '../../components/registration/ProductCard';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import StatusScreen from '../../components/ui/StatusScreen';
import Text from '../../components/ui/Text';
import { useTheme } from '../../components/ui/theme';
import { useOpenTab } from '../../context/useOpenTab';
import { selectContent } from '../../util/state/contentSlice';

export default function RegistrationScreen() {
  const { products, contactChannels } = useSelector(selectContent);
  const { colors } = useTheme();
  const openTab = useOpenTab();

  if (products.length === 0) {
    return (
      <StatusScreen
        icon={Ticket}
        title="Registration is not open"
        message="It will appear here when the organisers open it."
      >
        {contactChannels.length > 0 && (
          <Button
            label="Contact the team"
            onPress={() => openTab('Visit', { section: 'contact' })}
          />
        )}
      </StatusScreen>
    );
  }

  return (
    <Screen>
      <ScrollArea refreshControl={<SyncRefreshControl />}>
        {products.map((product) => (
          <ProductCard key={product.id} product={product} />
        ))}
        <View style={styles.footnote}>
          <Lock size={14} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" style={styles.footnoteText}>
            You pay on the official registration website
          </Text>
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 },
});
