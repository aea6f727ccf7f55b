import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatProduct } from '../../util/account/badge';
import { selectEvent } from '../../util/state/contentSlice';
import Hero from '../ui/Hero';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { PINNED_MAX_FONT_SCALE, SPACING } from '../ui/theme';
import WrapRow from '../ui/WrapRow';
import BadgeQrCode from './BadgeQrCode';
import { useBrightDisplay } from './useBrightDisplay';

export default function ConfirmedBadge({ badge }) {
  const eventName = useSelector(selectEvent)?.name;
  useBrightDisplay();

  return (
    <>
      <Hero watermarkWidth={150} style={styles.card}>
        <Text
          variant="captionStrong"
          color="heroAccent"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        >
          {eventName ?? 'Congress badge'}
        </Text>
        <BadgeQrCode badgeCode={badge.badgeCode} />
        <View style={styles.holder}>
          <Text role="heading" variant="display" color="onHero" isCentered>
            {badge.fullName}
          </Text>
          <WrapRow style={styles.details}>
            <Text color="onHero" isCentered style={styles.detail}>
              {badge.category}
            </Text>
            <Text
              variant="bodyStrong"
              color="heroAccent"
              isCentered
              selectable
              style={styles.detail}
            >
              {badge.registrationId}
            </Text>
          </WrapRow>
        </View>
      </Hero>
      <WrapRow>
        <Tag icon={CircleCheck} tone="success" label="Confirmed" />
        {badge.products.map((kind) => (
          <Tag key={kind} label={formatProduct(kind)} />
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.gap, padding: SPACING.screen },
  holder: { alignSelf: 'stretch', gap: 4 },
  details: { justifyContent: 'center', columnGap: 10, rowGap: 0 },
  detail: { maxWidth: '100%' },
});
